import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/buttons/ChipButton';
import type { MenuEntry } from '@/components/overlays/menu/MenuRow';
import { useMenu } from '@/components/overlays/menu/useMenu';
import type { PlanView } from '@/domain/board/types';
import { isHandedOff } from '@/domain/plans/isHandedOff';
import { LANE_STYLES } from '@/lib/constants/statusStyles';
import { CATEGORY_LABELS, LANE_LABELS } from '@/lib/format/labels';
import { describeChecklistProgress } from '@/lib/format/planText';
import { useCategoryMenu } from '@/screens/editor/useCategoryMenu';

type PlanChipsProps = {
  view: PlanView;
  getLaneEntries: () => MenuEntry[];
  onOpenChecklist: () => void;
};

export const PlanChips = ({
  view,
  getLaneEntries,
  onOpenChecklist,
}: PlanChipsProps): ReactElement => {
  const laneMenuTrigger = useMenu('Move to lane', () => [getLaneEntries()]);
  const categoryMenuTrigger = useCategoryMenu(view.plan);

  const { plan, checklist } = view;
  const isFragile = plan.category === 'fragile';
  const isChecklistComplete = checklist.every((item) => item.done);

  return (
    <View className="-mt-1 flex-row flex-wrap gap-x-1.5">
      <ChipButton
        aria-label={`Lane: ${LANE_LABELS[plan.lane]}`}
        label={LANE_LABELS[plan.lane]}
        icon="select"
        color={LANE_STYLES[plan.lane].color}
        {...laneMenuTrigger}
      />
      <ChipButton
        aria-label={`Category: ${CATEGORY_LABELS[plan.category]}`}
        label={CATEGORY_LABELS[plan.category]}
        icon={isFragile ? 'fragile' : 'category'}
        color={isFragile ? 'orange' : 'textSecondary'}
        disabled={isHandedOff(plan)}
        {...categoryMenuTrigger}
      />
      <ChipButton
        label={describeChecklistProgress(checklist)}
        icon="checklist"
        color={isChecklistComplete ? 'green' : 'textSecondary'}
        onPress={onOpenChecklist}
      />
    </View>
  );
};

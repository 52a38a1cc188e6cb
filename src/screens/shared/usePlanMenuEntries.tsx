import { useSetAtom } from 'jotai';

import { copyPlanAtom, deletePlanAtom, movePlanAtom } from '@/atoms/planActions';
import { Dialog } from '@/components/overlays/Dialog';
import type { MenuEntry } from '@/components/overlays/menu/MenuRow';
import type { PlanView } from '@/domain/board/types';
import { getMoveRefusal } from '@/domain/plans/laneRules';
import type { CopyMode } from '@/domain/plans/planOperations';
import { LANES } from '@/domain/records/enums';
import type { Lane } from '@/domain/records/types';
import { useShowOverlay } from '@/hooks/useOverlay';
import { LANE_STYLES } from '@/lib/constants/statusStyles';
import { formatCount } from '@/lib/format/formatCount';
import { LANE_LABELS } from '@/lib/format/labels';
import type { OpenPlan } from '@/lib/types/OpenPlan';

type PlanMenuEntries = { getLaneEntries: () => MenuEntry[]; getPlanEntries: () => MenuEntry[] };

const describeRefusal = (view: PlanView, lane: Lane): string | undefined => {
  const refusal = getMoveRefusal(view, lane);
  if (refusal === null) return undefined;

  return refusal === 'notPacked'
    ? 'Mark it Packed first'
    : `Clear ${formatCount(view.evaluation.blockers.length, 'blocker')} first`;
};

/** The entries that the menus of a card and of the editor share. */
export const usePlanMenuEntries = (view: PlanView, onOpenPlan: OpenPlan): PlanMenuEntries => {
  const showOverlay = useShowOverlay();

  const movePlan = useSetAtom(movePlanAtom);
  const copyPlan = useSetAtom(copyPlanAtom);
  const deletePlan = useSetAtom(deletePlanAtom);

  const { plan } = view;

  const handleCopy = (mode: CopyMode): void => onOpenPlan(copyPlan(plan.id, mode), { isNew: true });

  const handleDelete = (): void =>
    showOverlay(
      <Dialog
        title={`Delete “${plan.title}”?`}
        message="Its items and checklist are deleted with it. This cannot be undone."
        actions={[
          {
            label: 'Delete',
            tone: 'destructive',
            onPress: () => deletePlan(plan.id),
          },
        ]}
      />,
    );

  return {
    getLaneEntries: () =>
      LANES.map((lane) => ({
        label: LANE_LABELS[lane],
        icon: LANE_STYLES[lane].icon,
        isSelected: lane === plan.lane,
        disabledReason: describeRefusal(view, lane),
        onSelect: () => movePlan(plan.id, lane),
      })),
    getPlanEntries: () => [
      { label: 'Repeat for a new order', icon: 'repeat', onSelect: () => handleCopy('repeat') },
      { label: 'Duplicate', icon: 'duplicate', onSelect: () => handleCopy('duplicate') },
      { label: 'Delete plan', icon: 'delete', isDestructive: true, onSelect: handleDelete },
    ],
  };
};

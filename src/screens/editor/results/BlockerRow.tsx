import type { ReactElement } from 'react';

import { ListRow } from '@/components/form/ListRow';
import { FadeInView } from '@/components/layout/FadeInView';
import type { PlanView } from '@/domain/board/types';
import type { Blocker } from '@/domain/evaluation/types';
import { isHandedOff } from '@/domain/plans/isHandedOff';
import { describeBlocker, describePlanAction } from '@/lib/format/planText';
import type { ActionHandler } from '@/screens/editor/useNextAction';

type BlockerRowProps = { view: PlanView; blocker: Blocker; onAction: ActionHandler };

const getCaption = (view: PlanView, blocker: Blocker): string | undefined => {
  if (isHandedOff(view.plan)) return describePlanAction(view);

  return blocker.kind === 'voidRisk' && view.evaluation.hasFragileItem
    ? 'Padding is not counted, so measure fragile items as wrapped.'
    : undefined;
};

export const BlockerRow = ({ view, blocker, onAction }: BlockerRowProps): ReactElement => (
  <FadeInView>
    <ListRow
      icon="blocker"
      iconColor="red"
      label={describeBlocker(blocker)}
      caption={getCaption(view, blocker)}
      onPress={() => onAction(blocker.kind)}
    />
  </FadeInView>
);

import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatterAtom } from '@/atoms/appData';
import { RoundIcon } from '@/components/buttons/RoundIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { FloatingBar } from '@/components/layout/FloatingBar';
import { GlassSurface } from '@/components/layout/GlassSurface';
import { AppText } from '@/components/text/AppText';
import type { PlanView } from '@/domain/board/types';
import type { NextAction } from '@/domain/evaluation/types';
import { isBlocked } from '@/domain/plans/laneRules';
import type { IconName } from '@/lib/constants/icons';
import { FLOATING_BAR_HEIGHT } from '@/lib/constants/layout';
import { getFitColor } from '@/lib/constants/statusStyles';
import { describeBlockerCount, describeNextAction } from '@/lib/format/planText';

import { isHandedOff } from './isHandedOff';
import type { ActionHandler } from './useNextAction';

const ACTION_ICONS: Partial<Record<NextAction['kind'], IconName>> = {
  markPacked: 'box',
  handOff: 'copy',
  done: 'check',
};

export const MOVE_BACK_LABEL = 'Move back to Planning';

type ActionBarProps = { view: PlanView; onAction: ActionHandler };

export const ActionBar = ({ view, onAction }: ActionBarProps): ReactElement => {
  const formatter = useAtomValue(formatterAtom);

  const { nextAction, blockers, fitPct, voidState, billableWeight } = view.evaluation;
  const mustMoveBack = isHandedOff(view.plan) && isBlocked(view);
  const label = mustMoveBack ? MOVE_BACK_LABEL : describeNextAction(nextAction);
  const icon = mustMoveBack ? 'undo' : (ACTION_ICONS[nextAction.kind] ?? 'next');
  const fit = fitPct === null ? '' : `${formatter.formatFit(fitPct)} · `;
  const weight = formatter.formatBillableWeight(billableWeight);
  const blockerCount = describeBlockerCount(blockers.length);

  return (
    <FloatingBar>
      <GlassSurface radius={FLOATING_BAR_HEIGHT / 2}>
        <Touchable
          aria-label={`Next action: ${label}, ${fit}${weight} · ${blockerCount}`}
          className="min-h-16 flex-row items-center gap-2 py-2 pl-5 pr-2.5"
          onPress={() => onAction(nextAction.kind)}
        >
          <View className="flex-1 flex-col-reverse">
            <AppText variant="cardTitle" numberOfLines={2}>
              {label}
            </AppText>
            <AppText variant="chip" color="textSecondary" numberOfLines={2}>
              <AppText variant="chip" color={getFitColor(voidState)}>
                {fit}
              </AppText>
              {`${weight} · `}
              <AppText variant="chip" color={isBlocked(view) ? 'red' : 'green'}>
                {blockerCount}
              </AppText>
            </AppText>
          </View>
          <RoundIcon icon={icon} color={isBlocked(view) ? 'accent' : 'green'} />
        </Touchable>
      </GlassSurface>
    </FloatingBar>
  );
};

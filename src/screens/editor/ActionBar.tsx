import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatterAtom } from '@/atoms/appData';
import { RoundIcon } from '@/components/buttons/RoundIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { focusInput } from '@/components/form/focusInput';
import { FloatingBar } from '@/components/layout/FloatingBar';
import { GlassSurface } from '@/components/layout/GlassSurface';
import { AppText } from '@/components/text/AppText';
import type { PlanView } from '@/domain/board/types';
import type { NextAction } from '@/domain/evaluation/types';
import { isBlocked } from '@/domain/plans/laneRules';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import type { IconName } from '@/lib/constants/icons';
import { FLOATING_BAR_HEIGHT } from '@/lib/constants/layout';
import { getFitColor } from '@/lib/constants/statusStyles';
import { describeBlockerCount, describePlanAction } from '@/lib/format/planText';
import type { InputRef } from '@/providers/InvalidInputsContext';

import type { ActionHandler } from './useNextAction';

const ACTION_ICONS: Partial<Record<NextAction['kind'], IconName>> = {
  markPacked: 'box',
  handOff: 'copy',
  done: 'check',
};

type ActionBarProps = {
  view: PlanView;
  invalidInputRef: InputRef | undefined;
  onAction: ActionHandler;
};

export const ActionBar = ({ view, invalidInputRef, onAction }: ActionBarProps): ReactElement => {
  const formatter = useAtomValue(formatterAtom);

  const { nextAction, blockers, fitPct, voidState, billableWeight } = view.evaluation;

  // An invalid input prevents a lane move, whose record would silently keep the older value.
  const inputToCorrect = isBlocked(view) ? undefined : invalidInputRef;
  const canAdvance = !isBlocked(view) && !inputToCorrect;
  const label = inputToCorrect ? 'Correct the entry in red' : describePlanAction(view);
  const icon = (canAdvance ? ACTION_ICONS[nextAction.kind] : undefined) ?? 'next';
  const fit = fitPct === null ? '' : `${formatter.formatFit(fitPct)} · `;
  const weight = formatter.formatBillableWeight(billableWeight);
  const blockerCount = describeBlockerCount(blockers.length);

  const pressProps = useDoubleTapGuard(() =>
    inputToCorrect ? focusInput(inputToCorrect.current) : onAction(nextAction.kind),
  );

  return (
    <FloatingBar>
      <GlassSurface radius={FLOATING_BAR_HEIGHT / 2}>
        <Touchable
          aria-label={`Next action: ${label}, ${fit}${weight} · ${blockerCount}`}
          className="min-h-16 flex-row items-center gap-2 py-2 pl-5 pr-2.5"
          {...pressProps}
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
          <RoundIcon icon={icon} color={canAdvance ? 'green' : 'accent'} />
        </Touchable>
      </GlassSurface>
    </FloatingBar>
  );
};

import { useAtomValue, useSetAtom } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatterAtom } from '@/atoms/appData';
import { activeLaneAtom } from '@/atoms/boardControls';
import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { FadeInView } from '@/components/layout/FadeInView';
import { ProgressBar } from '@/components/layout/ProgressBar';
import { useMenu } from '@/components/overlays/menu/useMenu';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import type { PlanView } from '@/domain/board/types';
import { getFitColor, VOID_STATE_STYLES } from '@/lib/constants/statusStyles';
import type { OpenPlan } from '@/lib/types/OpenPlan';
import { usePlanMenuEntries } from '@/screens/shared/usePlanMenuEntries';

import { CardFooter } from './CardFooter';
import { getCardFacts } from './getCardFacts';

type PlanCardProps = { view: PlanView; isSelected: boolean; onOpenPlan: OpenPlan };

export const PlanCard = memo(function PlanCard({
  view,
  isSelected,
  onOpenPlan,
}: PlanCardProps): ReactElement {
  const { getLaneEntries, getPlanEntries } = usePlanMenuEntries(view, onOpenPlan);
  const menuTrigger = useMenu(view.plan.title, () => [getLaneEntries(), getPlanEntries()]);

  const formatter = useAtomValue(formatterAtom);
  const setActiveLane = useSetAtom(activeLaneAtom);

  const { plan, evaluation } = view;
  const facts = getCardFacts(view, formatter);
  const fitColor = getFitColor(evaluation.voidState);

  // Opening the plan can narrow the board from four columns to swiped lanes.
  const handlePress = (): void => {
    setActiveLane(plan.lane);
    onOpenPlan(plan.id);
  };

  return (
    <FadeInView>
      <Touchable
        aria-label={facts.summary}
        accessibilityState={{ selected: isSelected }}
        className={`gap-1.5 rounded-2xl border-2 bg-surface p-2.5 ${isSelected ? 'border-accent' : 'border-surface'}`}
        onPress={handlePress}
      >
        <View>
          <AppText variant="cardTitle" numberOfLines={3} className="pr-7">
            {plan.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {facts.destination}
          </AppText>
        </View>
        <View className="flex-row items-center gap-1.5">
          {/* The key keeps a recycled card from easing out of the previous plan's fit. */}
          <ProgressBar key={plan.id} percentage={evaluation.fitPct ?? 0} color={fitColor} />
          {evaluation.voidState && evaluation.voidState !== 'good' && (
            <Icon name={VOID_STATE_STYLES[evaluation.voidState].icon} size={15} color={fitColor} />
          )}
          <AppText variant="label" color={fitColor} numberOfLines={1} className="shrink">
            {facts.fit}
          </AppText>
        </View>
        <View className="flex-row items-center gap-1">
          <Icon name="box" size={15} color="textSecondary" />
          <AppText
            variant="smallLabel"
            color="textSecondary"
            numberOfLines={1}
            className="min-w-8 flex-1"
          >
            {facts.boxName}
          </AppText>
          <Icon name="weight" size={15} color="textSecondary" />
          <AppText variant="label" numberOfLines={1} className="shrink">
            {facts.weight}
          </AppText>
        </View>
        {facts.warning && (
          <View className="flex-row items-center gap-1">
            <Icon name="warning" size={15} color="orange" />
            <AppText variant="smallLabel" color="orange" className="flex-1">
              {facts.warning}
            </AppText>
          </View>
        )}
        <CardFooter blockerCount={evaluation.blockers.length} nextAction={facts.nextAction} />
      </Touchable>
      <View className="absolute right-0 top-0">
        <IconButton icon="more" label={`Menu for ${plan.title}`} {...menuTrigger} />
      </View>
    </FadeInView>
  );
});

import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatterAtom } from '@/atoms/appData';
import { ChipButton } from '@/components/buttons/ChipButton';
import { FadeInView } from '@/components/layout/FadeInView';
import type { PlanView } from '@/domain/board/types';
import { useBoxRanking } from '@/screens/editor/box/useBoxRanking';
import { useSelectPreset } from '@/screens/editor/box/useSelectPreset';

type BestFitRowProps = { view: PlanView };

/** Offers the best-fit preset, if there is one. */
export const BestFitRow = ({ view }: BestFitRowProps): ReactElement | null => {
  const bestFit = useBoxRanking(view).find(({ fitStatus }) => fitStatus === 'bestFit');
  const selectPreset = useSelectPreset(view.plan.id);

  const { formatFit, formatBillableWeight } = useAtomValue(formatterAtom);

  if (!bestFit) return null;

  const { presetId, box, evaluation } = bestFit;

  return (
    <FadeInView>
      <View className="-mt-1 items-start pb-2 pl-12 pr-4">
        <ChipButton
          label={`Use ${box.name}: ${formatFit(evaluation.fitPct)}, ${formatBillableWeight(evaluation.billableWeight)}`}
          icon="bestFit"
          color="accent"
          isLarge
          onPress={() => selectPreset(presetId)}
        />
      </View>
    </FadeInView>
  );
};

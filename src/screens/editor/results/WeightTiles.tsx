import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatterAtom } from '@/atoms/appData';
import { AppText } from '@/components/text/AppText';
import type { Evaluation } from '@/domain/evaluation/types';

import { WeightTile } from './WeightTile';

type WeightTilesProps = { evaluation: Evaluation };

export const WeightTiles = ({ evaluation }: WeightTilesProps): ReactElement => {
  const { formatNumber, formatTenths, units } = useAtomValue(formatterAtom);

  const { actualWeight, dimWeight, billableWeight } = evaluation;
  const billedWeightName =
    dimWeight !== null && dimWeight > actualWeight ? 'dimensional' : 'actual';

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-1.5">
        <WeightTile label="Actual" valueText={formatNumber(actualWeight)} unit={units.weight} />
        <WeightTile
          label="Dimensional"
          valueText={formatNumber(dimWeight)}
          unit={dimWeight === null ? '' : units.weight}
        />
        <WeightTile
          label="Billable"
          valueText={formatTenths(billableWeight)}
          unit={units.weight}
          isEmphasized
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        Billed on {billedWeightName} weight, rounded up
      </AppText>
    </View>
  );
};

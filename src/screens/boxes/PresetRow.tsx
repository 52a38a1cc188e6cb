import { atom, useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { formatterAtom, planCountByPresetAtom } from '@/atoms/appData';
import { Touchable } from '@/components/buttons/Touchable';
import { BoxThumbnail } from '@/components/diagram/BoxThumbnail';
import { AppText } from '@/components/text/AppText';
import { getPresetBox } from '@/domain/boxes/presetOperations';
import type { BoxPreset, Dimensions } from '@/domain/records/types';
import { useShowOverlay } from '@/hooks/useOverlay';
import { formatCount } from '@/lib/format/formatCount';
import { keepUnitsTogether } from '@/lib/format/keepUnitsTogether';
import { describeBoxSize } from '@/lib/format/planText';

import { EditPresetSheet } from './EditPresetSheet';

type PresetRowProps = { preset: BoxPreset; largestBox: Dimensions | undefined };

export const PresetRow = ({ preset, largestBox }: PresetRowProps): ReactElement => {
  const showOverlay = useShowOverlay();

  const formatter = useAtomValue(formatterAtom);
  const planCount = useAtomValue(
    useMemo(() => atom((get) => get(planCountByPresetAtom).get(preset.id) ?? 0), [preset.id]),
  );

  const box = getPresetBox(preset);
  const size = describeBoxSize(box, formatter);
  const usage = planCount === 0 ? 'No plans' : formatCount(planCount, 'plan');

  return (
    <Touchable
      aria-label={`${box.name}, ${size}, ${usage}`}
      className="flex-row items-center gap-3 py-2.5 pl-3"
      onPress={() => showOverlay(<EditPresetSheet preset={preset} planCount={planCount} />)}
    >
      <BoxThumbnail box={box} size={56} referenceBox={largestBox} />
      <View className="flex-1">
        <AppText variant="cardTitle">{box.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {keepUnitsTogether(size)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {usage}
        </AppText>
      </View>
    </Touchable>
  );
};

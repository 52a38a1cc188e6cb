import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FieldMessage } from '@/components/form/FieldMessage';
import { NumberInput } from '@/components/form/NumberInput';
import { AppText } from '@/components/text/AppText';
import type { Dimensions } from '@/domain/records/types';
import type { FieldBinding } from '@/lib/types/FieldBinding';

import { applyFraction } from './applyFraction';
import { FractionKeys } from './FractionKeys';

const SIDES = ['l', 'w', 'h'] as const;
const SIDE_LABELS = { l: 'Length', w: 'Width', h: 'Height' };

type DimensionsRowProps = {
  bindings: Record<keyof Dimensions, FieldBinding<number>>;
  unit: string;
  hasFractionKeys: boolean;
  autoFocus?: boolean;
};

export const DimensionsRow = ({
  bindings,
  unit,
  hasFractionKeys,
  autoFocus = false,
}: DimensionsRowProps): ReactElement => {
  // The fraction keys complete the side that had the focus last.
  const [activeSide, setActiveSide] = useState<keyof Dimensions>('l');
  const [hasFocus, setHasFocus] = useState(false);

  const error = [...new Set(SIDES.map((side) => bindings[side].error))]
    .filter((message) => message !== undefined)
    .map((message) => {
      const sides = SIDES.filter((side) => bindings[side].error === message);

      return `${sides.map((side) => SIDE_LABELS[side]).join(', ')}: ${message}`;
    })
    .join('\n');

  const getBorderClass = (side: keyof Dimensions): string => {
    if (bindings[side].error) return 'border-red';

    return hasFocus && side === activeSide ? 'border-accent' : 'border-fill';
  };

  const handleFraction = (fraction: string): void => {
    const { draft, onChange } = bindings[activeSide];
    onChange({ text: applyFraction(draft.text, fraction) });
  };

  return (
    <View className="pb-1 pt-2">
      <View className="mx-4 flex-row flex-wrap items-end gap-2 pb-2">
        {SIDES.map((side) => (
          <View key={side} className="min-w-20 max-w-full grow gap-1">
            <AppText aria-hidden variant="caption" color="textSecondary">
              {SIDE_LABELS[side]}, {unit}
            </AppText>
            <NumberInput
              aria-label={SIDE_LABELS[side]}
              binding={{
                ...bindings[side],
                onFocus: () => {
                  setActiveSide(side);
                  setHasFocus(true);
                },
                onBlur: () => {
                  if (side === activeSide) setHasFocus(false);
                },
              }}
              alignment="center"
              autoFocus={autoFocus && side === 'l'}
              className={`rounded-xl border bg-fill ${getBorderClass(side)}`}
            />
          </View>
        ))}
      </View>
      {error !== '' && (
        <View className="px-4">
          <FieldMessage error={error} />
        </View>
      )}
      {hasFractionKeys && <FractionKeys onSelect={handleFraction} />}
    </View>
  );
};

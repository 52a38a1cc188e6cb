import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;

  /** Sized to its labels instead of its parent. */
  isCompact?: boolean;
  onChange: (value: Value) => void;
};

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  isCompact = false,
  onChange,
}: SegmentedControlProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} className="flex-row px-0.5">
    <View className="absolute inset-x-0 inset-y-1 rounded-full bg-fill" />
    {options.map((option) => {
      const isSelected = option.value === value;

      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          className={`min-h-touch py-1.5 ${isCompact ? 'min-w-touch' : 'flex-1'}`}
          onPress={() => !isSelected && onChange(option.value)}
        >
          <View
            className={`grow justify-center rounded-full px-2 ${isSelected ? 'bg-accent' : ''}`}
          >
            <AppText
              variant="label"
              color={isSelected ? 'textOnColor' : 'textPrimary'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </View>
);

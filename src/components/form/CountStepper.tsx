import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { ITEM_COUNT_RANGE } from '@/domain/records/limits';
import { createDraft, type Field, parseDraft } from '@/lib/fields/draft';
import type { FieldBinding } from '@/lib/types/FieldBinding';

import { NumberInput } from './NumberInput';

type CountStepperProps = {
  /** Names the input; the buttons are named after it. */
  label: string;
  field: Field<number>;
  binding: FieldBinding<number>;
};

/** A count that can be typed as well as stepped. Invalid text cannot be stepped. */
export const CountStepper = ({ label, field, binding }: CountStepperProps): ReactElement => {
  const result = parseDraft(field, binding.draft);

  const getStepProps = (step: number): { disabled: boolean; onPress: () => void } => {
    const count = result.ok ? result.value + step : NaN;

    return {
      disabled: !(count >= ITEM_COUNT_RANGE.min && count <= ITEM_COUNT_RANGE.max),
      onPress: () => binding.onChange(createDraft(field, count)),
    };
  };

  return (
    <View className="flex-row items-center">
      <View className="absolute inset-1 rounded-full bg-fill" />
      <IconButton
        icon="subtract"
        label={`${label}, decrease`}
        color="textPrimary"
        {...getStepProps(-1)}
      />
      <NumberInput
        aria-label={label}
        binding={binding}
        inputMode="numeric"
        variant="cardTitle"
        alignment="center"
        className="z-10 -mx-1.5"
      />
      <IconButton
        icon="add"
        label={`${label}, increase`}
        color="textPrimary"
        {...getStepProps(1)}
      />
    </View>
  );
};

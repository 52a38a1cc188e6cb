import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

import { DraftInput, type DraftInputProps } from './DraftInput';

type NumberInputProps<Value> = DraftInputProps<Value> & { alignment?: 'right' | 'center' };

/**
 * At least as wide as its text at any text size, because a clipped number reads as another number.
 * An invisible copy of the text sets the size, and `className` styles the frame.
 */
export const NumberInput = <Value,>({
  alignment = 'right',
  className = '',
  ...inputProps
}: NumberInputProps<Value>): ReactElement => (
  <View className={`min-h-touch min-w-touch max-w-full shrink ${className}`}>
    <AppText
      aria-hidden
      variant={inputProps.variant}
      numberOfLines={1}
      className="px-1 py-1 opacity-0"
    >
      {inputProps.binding.draft.text || '0'}
    </AppText>
    <DraftInput
      inputMode="decimal"
      autoCorrect={false}
      selectTextOnFocus
      className={`absolute inset-0 size-full p-0 ${alignment === 'right' ? 'text-right' : 'text-center'}`}
      {...inputProps}
    />
  </View>
);

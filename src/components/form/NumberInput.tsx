import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useInputRef } from '@/hooks/useInputRef';

import { DraftInput, type DraftInputProps } from './DraftInput';

// Android applies `selectTextOnFocus` at the next layout, which here comes in the middle of typing.
const SELECTS_TEXT_MANUALLY = Platform.OS === 'android';

type NumberInputProps<Value> = DraftInputProps<Value> & {
  alignment?: 'right' | 'center';
  isFilled?: boolean;
};

/**
 * At least as wide as its text at any text size, because a clipped number reads as another number.
 * An invisible copy of the text sets the size, and `className` styles the frame.
 */
export const NumberInput = <Value,>({
  binding,
  alignment = 'right',
  isFilled = false,
  className = '',
  ...inputProps
}: NumberInputProps<Value>): ReactElement => {
  const inputRef = useInputRef(binding.inputRef);

  const { text } = binding.draft;

  const handleFocus = (): void => {
    if (SELECTS_TEXT_MANUALLY) inputRef.current?.setSelection(0, text.length);
    binding.onFocus?.();
  };

  return (
    <View className={`min-h-touch min-w-touch max-w-full shrink ${className}`}>
      {isFilled && <View className="absolute inset-x-0 inset-y-1 rounded-xl bg-fill" />}
      <AppText
        aria-hidden
        variant={inputProps.variant}
        numberOfLines={1}
        className={`py-1 opacity-0 ${isFilled ? 'min-w-14 px-2' : 'px-1'}`}
      >
        {text || '0'}
      </AppText>
      <View className="absolute inset-0">
        <DraftInput
          binding={{ ...binding, inputRef, onFocus: handleFocus }}
          inputMode="decimal"
          autoCorrect={false}
          selectTextOnFocus={!SELECTS_TEXT_MANUALLY}
          className={`flex-1 p-0 ${alignment === 'right' ? 'text-right' : 'text-center'}`}
          {...inputProps}
        />
      </View>
    </View>
  );
};

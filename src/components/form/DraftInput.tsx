import { type ReactElement, use, useEffect } from 'react';

import { useInputRef } from '@/hooks/useInputRef';
import type { FieldBinding } from '@/lib/types/FieldBinding';
import { InvalidInputsContext } from '@/providers/InvalidInputsContext';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';

export type DraftInputProps<Value> = Omit<AppTextInputProps, 'ref' | 'value' | 'onChangeText'> & {
  binding: FieldBinding<Value>;
};

export const DraftInput = <Value,>({
  binding: { draft, error, inputRef, onChange, onFocus, onBlur, onNext },
  color,
  ...inputProps
}: DraftInputProps<Value>): ReactElement => {
  const localRef = useInputRef(inputRef);
  const registerInvalidInput = use(InvalidInputsContext);

  const isInvalid = error !== undefined;

  useEffect(
    () => (isInvalid ? registerInvalidInput?.(localRef) : undefined),
    [isInvalid, localRef, registerInvalidInput],
  );

  return (
    <AppTextInput
      ref={localRef}
      value={draft.text}
      color={error ? 'red' : color}
      accessibilityHint={error}
      returnKeyType={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onChangeText={(text) =>
        onChange({
          text: inputProps.submitBehavior === 'newline' ? text : text.replaceAll('\n', ' '),
        })
      }
      onFocus={onFocus}
      onBlur={onBlur}
      onSubmitEditing={onNext}
      {...inputProps}
    />
  );
};

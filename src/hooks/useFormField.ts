import type { Ref } from 'react';
import {
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

type FormField<Draft> = {
  draft: Draft;
  error: string | undefined;
  inputRef: Ref<TextInput>;
  onChange: (draft: Draft) => void;
  onNext: (() => void) | undefined;
};

/** Binds an input to the field `name` of `form`. Its return key moves to `nextName`. */
export const useFormField = <Drafts extends FieldValues, Values, Name extends FieldPath<Drafts>>(
  form: UseFormReturn<Drafts, unknown, Values>,
  name: Name,
  nextName?: FieldPath<Drafts>,
): FormField<FieldPathValue<Drafts, Name>> => {
  const { field, fieldState } = useController({ control: form.control, name });

  return {
    draft: field.value,
    error: fieldState.error?.message,
    inputRef: field.ref,
    onChange: field.onChange,
    onNext: nextName === undefined ? undefined : () => form.setFocus(nextName),
  };
};

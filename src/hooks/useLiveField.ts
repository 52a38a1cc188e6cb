import { useRef, useState } from 'react';

import { createDraft, type Draft, type Field, parseDraft } from '@/lib/fields/draft';
import type { FieldBinding } from '@/lib/types/FieldBinding';

type Edit<Value, Text> = {
  draft: Draft<Value, Text>;
  error: string | undefined;

  /** The field and the stored value that `draft` belongs to. */
  field: Field<Value, Text>;
  value: Value;
};

// A value can be an object, such as the pair of thresholds.
const isSameValue = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

/**
 * Binds an input that saves as the packer types. While the text is invalid, the input keeps it and
 * the record holds the value that it had when the input gained focus. The text is dropped when
 * something else changes `value` or `field`, such as a change of units.
 */
export const useLiveField = <Value, Text>(
  field: Field<Value, Text>,
  value: Value,
  onChangeValue: (value: Value) => void,
): FieldBinding<Value, Text> => {
  const initialValueRef = useRef<{ value: Value } | null>(null);

  const [lastEdit, setLastEdit] = useState<Edit<Value, Text> | null>(null);

  const edit = lastEdit?.field === field && isSameValue(lastEdit.value, value) ? lastEdit : null;

  const handleChange = (draft: Draft<Value, Text>): void => {
    const isStillTyping = edit !== null && !edit.draft.source;
    const initial = (isStillTyping ? initialValueRef.current : null) ?? { value };
    initialValueRef.current = initial;

    const result = parseDraft(field, draft);
    const nextValue = result.ok ? result.value : initial.value;
    setLastEdit({ draft, error: result.ok ? undefined : result.message, field, value: nextValue });
    if (!isSameValue(nextValue, value)) onChangeValue(nextValue);
  };

  const handleFocus = (): void => {
    initialValueRef.current = null;
  };

  return {
    draft: edit?.draft ?? createDraft(field, value),
    error: edit?.error,
    onChange: handleChange,
    onFocus: handleFocus,
    onBlur: () => setLastEdit((current) => (current?.error ? current : null)),
  };
};

import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useInputRef } from '@/hooks/useInputRef';
import { parseDraft } from '@/lib/fields/draft';
import type { WeightField, WeightText } from '@/lib/fields/weightField';
import type { FieldBinding } from '@/lib/types/FieldBinding';

import { FieldRow } from './FieldRow';
import { NumberInput } from './NumberInput';
import { SegmentedControl } from './SegmentedControl';

const METRIC_OPTIONS = [
  { value: 'kg', label: 'kg' },
  { value: 'g', label: 'g' },
] as const;

type WeightRowProps = {
  label: string;
  field: WeightField;
  binding: FieldBinding<number, WeightText>;
  placeholder?: string;
  readOnly?: boolean;
};

/** Pounds and ounces in two inputs, or one input with a switch between kg and g. */
export const WeightRow = ({
  label,
  field,
  binding,
  placeholder = '0',
  readOnly,
}: WeightRowProps): ReactElement => {
  const amountInputRef = useInputRef(binding.inputRef);
  const ouncesInputRef = useRef<TextInput>(null);

  const { text } = binding.draft;
  const inputProps = readOnly
    ? { placeholder, readOnly }
    : ({ placeholder, alignment: 'center', isFilled: true } as const);

  // Once the input is left, its text stands for a weight, which the switch converts and never changes.
  const handleBlur = (): void => {
    const result = parseDraft(field, binding.draft);
    if (result.ok && !binding.draft.source)
      binding.onChange({ text, source: { value: result.value } });
  };

  const bindPart = (part: 'amount' | 'ounces'): FieldBinding<number> => ({
    draft: { text: text[part] },
    error: binding.error,
    onChange: (draft) => binding.onChange({ text: { ...text, [part]: draft.text } }),
    onFocus: binding.onFocus,
    onBlur: handleBlur,
    onNext: binding.onNext,
  });

  const renderUnit = (unit: string): ReactElement => (
    <AppText variant="subtitle" color="textSecondary">
      {unit}
    </AppText>
  );

  return (
    <FieldRow label={label} error={binding.error} inputRef={amountInputRef}>
      <NumberInput
        aria-label={text.unit === 'lb' ? `${label}, pounds` : label}
        binding={{
          ...bindPart('amount'),
          inputRef: amountInputRef,
          onNext: text.unit === 'lb' ? () => ouncesInputRef.current?.focus() : binding.onNext,
        }}
        {...inputProps}
      />
      {text.unit === 'lb' || readOnly ? (
        renderUnit(text.unit)
      ) : (
        <SegmentedControl
          label={`${label} unit`}
          options={METRIC_OPTIONS}
          value={text.unit}
          isCompact
          onChange={(unit) => binding.onChange(field.changeUnit(binding.draft, unit))}
        />
      )}
      {text.unit === 'lb' && (
        <>
          <NumberInput
            aria-label={`${label}, ounces`}
            binding={{ ...bindPart('ounces'), inputRef: ouncesInputRef }}
            {...inputProps}
          />
          {renderUnit('oz')}
        </>
      )}
    </FieldRow>
  );
};

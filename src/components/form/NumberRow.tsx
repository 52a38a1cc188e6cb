import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { useInputRef } from '@/hooks/useInputRef';

import type { DraftInputProps } from './DraftInput';
import { FieldRow } from './FieldRow';
import { NumberInput } from './NumberInput';

type NumberRowProps<Value> = DraftInputProps<Value> & {
  label: string;
  unit: string;
  hint?: string;
};

export const NumberRow = <Value,>({
  label,
  unit,
  hint,
  binding,
  ...inputProps
}: NumberRowProps<Value>): ReactElement => {
  const inputRef = useInputRef(binding.inputRef);

  return (
    <FieldRow label={label} error={binding.error} hint={hint} inputRef={inputRef}>
      <NumberInput aria-label={label} binding={{ ...binding, inputRef }} {...inputProps} />
      <AppText variant="subtitle" color="textSecondary">
        {unit}
      </AppText>
    </FieldRow>
  );
};

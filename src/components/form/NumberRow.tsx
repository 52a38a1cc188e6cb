import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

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
  ...inputProps
}: NumberRowProps<Value>): ReactElement => (
  <FieldRow label={label} error={inputProps.binding.error} hint={hint}>
    <NumberInput aria-label={label} className="grow" {...inputProps} />
    <AppText variant="subtitle" color="textSecondary">
      {unit}
    </AppText>
  </FieldRow>
);

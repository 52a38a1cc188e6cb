import type { ReactElement } from 'react';

import { DraftInput, type DraftInputProps } from './DraftInput';

export const NumberInput = <Value,>(props: DraftInputProps<Value>): ReactElement => (
  <DraftInput inputMode="decimal" autoCorrect={false} selectTextOnFocus {...props} />
);

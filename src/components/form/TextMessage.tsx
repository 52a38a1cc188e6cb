import type { ReactElement } from 'react';

import type { Draft } from '@/lib/fields/draft';

import { FieldMessage } from './FieldMessage';

type TextMessageProps = { draft: Draft<string>; error: string | undefined; maxLength: number };

/** An input stops at `maxLength`, which also cuts pasted text, so typing up to it is reported. */
export const TextMessage = ({ draft, error, maxLength }: TextMessageProps): ReactElement => {
  const isAtLimit = !draft.source && draft.text.length >= maxLength;

  return (
    <FieldMessage
      error={error}
      hint={isAtLimit ? `Limit of ${maxLength} characters reached` : undefined}
    />
  );
};

import {
  type DecimalSeparator,
  type NumberInputError,
  parseNumberInput,
} from '@/domain/numbers/parseNumberInput';
import { MAX_TYPED_NUMBER } from '@/domain/records/limits';

import type { ParseResult } from './draft';

/** Parses a typed number. `example` is a valid input, for the messages. */
export const parseNumberText = (
  text: string,
  decimalSeparator: DecimalSeparator,
  example: string,
): ParseResult<number> => {
  const result = parseNumberInput(text, decimalSeparator);
  if (result.ok) return result;

  const typedText = text.trim();
  const messages: Record<NumberInputError, string> = {
    blank: 'Cannot be blank',
    notANumber: `Enter a number, like ${example}`,
    negative: 'Cannot be negative',
    tooLarge: `Cannot be more than ${MAX_TYPED_NUMBER}`,
    ambiguous: `${typedText} is ambiguous. Type ${typedText.replace(/[.,]/, '')} or ${typedText.replace(/[.,]/, decimalSeparator)}`,
  };

  return { ok: false, message: messages[result.reason] };
};

import { numericQuantity } from 'numeric-quantity';

import { MAX_TYPED_NUMBER } from '@/domain/records/limits';

const MINUS_SIGN = /^[-−]\s*/;
const PLAIN_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SLASH_FRACTION = /^(\d+(\s+|-))?\d+[/⁄]0*[1-9]\d*$/;
const GLYPH_FRACTION = /^(\d+[\s-]?)?[¼-¾⅐-⅞]$/;

// 1,250.50 or 1.250,50: with both separators present, the last one is the decimal separator.
const GROUPED_DECIMAL = /^[1-9]\d{0,2}((,\d{3})+\.|(\.\d{3})+,)\d*$/;

// 1,250 or 1.250: the separator could group thousands.
const POSSIBLY_GROUPED = /^[1-9]\d{0,2}[.,]\d{3}$/;

export type DecimalSeparator = '.' | ',';
export type NumberInputError = 'blank' | 'notANumber' | 'ambiguous' | 'negative' | 'tooLarge';
export type NumberInputResult =
  { ok: true; value: number } | { ok: false; reason: NumberInputError };

/** Returns `NaN` if `text` has none of the accepted forms. */
const parseUnsignedNumber = (text: string): number => {
  if (PLAIN_DECIMAL.test(text)) return Number(text.replace(',', '.'));
  if (GROUPED_DECIMAL.test(text)) return parseUnsignedNumber(text.replace(/[.,](?=.*[.,])/g, ''));
  if (SLASH_FRACTION.test(text) || GLYPH_FRACTION.test(text)) {
    return numericQuantity(text.replace(/[\s-]+/, ' '), { round: false });
  }

  return NaN;
};

export const parseNumberInput = (
  text: string,
  decimalSeparator: DecimalSeparator,
): NumberInputResult => {
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: false, reason: 'blank' };

  const value = parseUnsignedNumber(trimmedText.replace(MINUS_SIGN, ''));
  if (Number.isNaN(value)) return { ok: false, reason: 'notANumber' };
  if (MINUS_SIGN.test(trimmedText)) return { ok: false, reason: 'negative' };
  if (POSSIBLY_GROUPED.test(trimmedText) && !trimmedText.includes(decimalSeparator)) {
    return { ok: false, reason: 'ambiguous' };
  }
  if (value > MAX_TYPED_NUMBER) return { ok: false, reason: 'tooLarge' };

  return { ok: true, value };
};

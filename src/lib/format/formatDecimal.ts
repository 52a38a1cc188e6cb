import { roundHalfUp } from '@/domain/numbers/decimalArithmetic';
import type { DecimalSeparator } from '@/domain/numbers/parseNumberInput';

const MAX_EXTENDED_DECIMAL_COUNT = 20;

// From this value on, `toFixed` returns exponential notation.
const MIN_EXPONENTIAL_VALUE = 1e21;

export type DecimalRange = { min: number; max: number };

/**
 * Formats `value` without grouping, with `min` to `max` decimals, and with more only where a
 * non-zero value would read 0.
 */
export const formatDecimal = (
  value: number,
  { min, max }: DecimalRange,
  decimalSeparator: DecimalSeparator,
): string => {
  if (value >= MIN_EXPONENTIAL_VALUE) return value.toLocaleString('en-US', { useGrouping: false });

  let decimalCount = max;
  while (
    value !== 0 &&
    roundHalfUp(value, decimalCount) === 0 &&
    decimalCount < MAX_EXTENDED_DECIMAL_COUNT
  ) {
    decimalCount += 1;
  }

  const [whole = '', decimals = ''] = roundHalfUp(value, decimalCount)
    .toFixed(decimalCount)
    .split('.');
  const shownDecimals = decimals.replace(/0+$/, '').padEnd(min, '0');

  return shownDecimals === '' ? whole : whole + decimalSeparator + shownDecimals;
};

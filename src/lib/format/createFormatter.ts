import { code as findCurrency } from 'currency-codes';

import type { DecimalSeparator } from '@/domain/numbers/parseNumberInput';
import type { Dimensions, UnitSystem } from '@/domain/records/types';

import { formatDecimal } from './formatDecimal';
import { BLANK_VALUE, UNIT_LABELS, type UnitLabels } from './labels';

const MAX_MONEY_DECIMAL_COUNT = 6;

type FormatOptions = {
  unitSystem: UnitSystem;
  currency: string;
  decimalSeparator: DecimalSeparator;
};

/** Each function that accepts `null` formats it as a dash. */
export type Formatter = FormatOptions & {
  units: UnitLabels;

  /** Up to three decimals: "2.99". */
  formatNumber: (value: number | null) => string;

  /** Up to two decimals: "166.08". */
  formatDivisor: (value: number) => string;

  /** Exactly one decimal: "3.0". */
  formatTenths: (value: number | null) => string;

  /** At least the currency's minor digits, without its code: "9.50". */
  formatAmount: (value: number | null) => string;
  formatMoney: (value: number | null) => string;
  formatLength: (value: number) => string;
  formatVolume: (value: number | null) => string;
  formatWeight: (value: number | null) => string;
  formatBillableWeight: (value: number) => string;
  formatFit: (value: number | null) => string;
  formatDimensions: (dimensions: Dimensions, separator?: string) => string;
};

export const createFormatter = (options: FormatOptions): Formatter => {
  const { unitSystem, currency, decimalSeparator } = options;
  const units = UNIT_LABELS[unitSystem];
  const minorDigitCount = findCurrency(currency)?.digits ?? 0;

  const createNumberFormat = (min: number, max: number) => (value: number | null) =>
    value === null ? BLANK_VALUE : formatDecimal(value, { min, max }, decimalSeparator);
  const appendUnit = (format: (value: number) => string, unit: string) => (value: number | null) =>
    value === null ? BLANK_VALUE : `${format(value)} ${unit}`;

  const formatNumber = createNumberFormat(0, 3);
  const formatTenths = createNumberFormat(1, 1);
  const formatAmount = createNumberFormat(minorDigitCount, MAX_MONEY_DECIMAL_COUNT);

  return {
    ...options,
    units,
    formatNumber,
    formatDivisor: createNumberFormat(0, 2),
    formatTenths,
    formatAmount,
    formatMoney: appendUnit(formatAmount, currency),
    formatLength: appendUnit(formatNumber, units.length),
    formatVolume: appendUnit(formatNumber, units.volume),
    formatWeight: appendUnit(formatNumber, units.weight),
    formatBillableWeight: appendUnit(formatTenths, units.weight),
    formatFit: appendUnit(formatTenths, '%'),
    formatDimensions: ({ l, w, h }, separator = ' × ') =>
      `${[l, w, h].map(formatNumber).join(separator)} ${units.length}`,
  };
};

import { removeFloatError, roundHalfUp } from '@/domain/numbers/decimalArithmetic';
import { GRAMS_PER_KILOGRAM, OUNCES_PER_POUND } from '@/domain/units/conversionFactors';
import type { Formatter } from '@/lib/format/createFormatter';

import type { Draft, Field, ParseResult } from './draft';
import { parseNumberText } from './parseNumberText';

// The decimals that `formatNumber` shows.
const SHOWN_DECIMAL_COUNT = 3;

type MetricWeightUnit = 'kg' | 'g';

/** `amount` is in `unit`. `ounces` is blank unless `unit` is `lb`. */
export type WeightText = { unit: MetricWeightUnit | 'lb'; amount: string; ounces: string };

export type WeightDraft = Draft<number, WeightText>;

export type WeightField = Field<number, WeightText> & {
  /** A draft with a `source` is shown in `unit`; digits that are still being typed are read in `unit`. */
  changeUnit: (draft: WeightDraft, unit: MetricWeightUnit) => WeightDraft;
};

/** A weight in kg or lb. A blank weight is 0, or the error `blankMessage` if that is given. */
export const createWeightField = (formatter: Formatter, blankMessage?: string): WeightField => {
  const { decimalSeparator, formatNumber, unitSystem } = formatter;

  // A required weight of 0 must not look blank.
  const zeroText = blankMessage ? formatNumber(0) : '';

  const formatMetric = (kilograms: number, unit: MetricWeightUnit): WeightText => ({
    unit,
    amount:
      kilograms === 0
        ? zeroText
        : formatNumber(kilograms * (unit === 'g' ? GRAMS_PER_KILOGRAM : 1)),
    ounces: '',
  });

  const formatImperial = (pounds: number): WeightText => {
    if (pounds === 0) return { unit: 'lb', amount: zeroText, ounces: '' };

    const totalOunces = pounds * OUNCES_PER_POUND;
    const wholePounds = Math.floor(
      roundHalfUp(totalOunces, SHOWN_DECIMAL_COUNT) / OUNCES_PER_POUND,
    );
    const ounces =
      wholePounds === 0
        ? totalOunces
        : roundHalfUp(totalOunces - wholePounds * OUNCES_PER_POUND, SHOWN_DECIMAL_COUNT);

    return {
      unit: 'lb',
      amount: wholePounds === 0 ? '' : formatNumber(wholePounds),
      ounces: ounces > 0 ? formatNumber(ounces) : '',
    };
  };

  const parsePart = (text: string): ParseResult<number> =>
    text.trim() === ''
      ? { ok: true, value: 0 }
      : parseNumberText(text, decimalSeparator, formatNumber(0.5));

  return {
    format: (weight) => {
      if (unitSystem === 'imperial') return formatImperial(weight);

      const isWholeGrams = Number.isInteger(removeFloatError(weight * GRAMS_PER_KILOGRAM));

      return formatMetric(weight, isWholeGrams || weight >= 1 ? 'kg' : 'g');
    },
    parse: (text) => {
      if (blankMessage && (text.amount + text.ounces).trim() === '') {
        return { ok: false, message: blankMessage };
      }

      const amount = parsePart(text.amount);
      const ounces = parsePart(text.ounces);
      if (!amount.ok) return amount;
      if (!ounces.ok) return ounces;

      const weight =
        text.unit === 'g'
          ? amount.value / GRAMS_PER_KILOGRAM
          : amount.value + ounces.value / OUNCES_PER_POUND;

      return { ok: true, value: removeFloatError(weight) };
    },
    changeUnit: (draft, unit) => ({
      ...draft,
      text: draft.source ? formatMetric(draft.source.value, unit) : { ...draft.text, unit },
    }),
  };
};

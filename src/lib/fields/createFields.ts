import type { z } from 'zod';

import { DEFAULT_DIVISORS } from '@/domain/records/defaults';
import { createIntegerSchema, positiveNumberSchema } from '@/domain/records/fieldSchemas';
import {
  ITEM_COUNT_RANGE,
  TIGHT_THRESHOLD_RANGE,
  VOID_THRESHOLD_RANGE,
} from '@/domain/records/limits';
import { areThresholdsOrdered, type Thresholds } from '@/domain/records/thresholds';
import type { Formatter } from '@/lib/format/createFormatter';

import type { Field } from './draft';
import { parseNumberText } from './parseNumberText';
import { createWeightField, type WeightField } from './weightField';

type ThresholdTexts = Record<keyof Thresholds, string>;

export type Fields = {
  length: Field<number>;
  divisor: Field<number>;
  count: Field<number>;
  money: Field<number | null>;
  unitWeight: WeightField;
  optionalWeight: WeightField;
  voidThreshold: Field<number>;
  tightThreshold: Field<number>;
  thresholds: Field<Thresholds, ThresholdTexts>;
};

/** Returns the numeric fields, for the units and the decimal separator of `formatter`. */
export const createFields = (formatter: Formatter): Fields => {
  const { decimalSeparator, formatAmount, formatNumber } = formatter;

  const createNumberField = (
    schema: z.ZodType,
    example: number,
    message: string,
  ): Field<number> => ({
    format: formatNumber,
    parse: (text) => {
      const result = parseNumberText(text, decimalSeparator, formatNumber(example));

      return !result.ok || schema.safeParse(result.value).success ? result : { ok: false, message };
    },
  });
  const createPositiveField = (example: number): Field<number> =>
    createNumberField(positiveNumberSchema, example, 'Must be more than 0');
  const createIntegerField = (
    range: { min: number; max: number },
    example: number,
  ): Field<number> =>
    createNumberField(
      createIntegerSchema(range),
      example,
      `Enter a whole number from ${range.min} to ${range.max}`,
    );

  const voidThreshold = createIntegerField(VOID_THRESHOLD_RANGE, 60);
  const tightThreshold = createIntegerField(TIGHT_THRESHOLD_RANGE, 95);

  return {
    length: createPositiveField(12.5),
    divisor: {
      ...createPositiveField(DEFAULT_DIVISORS[formatter.unitSystem]),
      format: formatter.formatDivisor,
    },
    count: createIntegerField(ITEM_COUNT_RANGE, 4),
    money: {
      format: (value) => (value === null ? '' : formatAmount(value)),
      parse: (text) =>
        text.trim() === ''
          ? { ok: true, value: null }
          : parseNumberText(text, decimalSeparator, formatAmount(9.5)),
    },
    unitWeight: createWeightField(formatter, 'Enter the weight of one item'),
    optionalWeight: createWeightField(formatter),
    voidThreshold,
    tightThreshold,
    thresholds: {
      format: (value) => ({
        voidThreshold: voidThreshold.format(value.voidThreshold),
        tightThreshold: tightThreshold.format(value.tightThreshold),
      }),
      parse: (texts) => {
        const lower = voidThreshold.parse(texts.voidThreshold);
        const upper = tightThreshold.parse(texts.tightThreshold);
        if (!lower.ok) return lower;
        if (!upper.ok) return upper;

        const value = { voidThreshold: lower.value, tightThreshold: upper.value };

        return areThresholdsOrdered(value)
          ? { ok: true, value }
          : { ok: false, message: '“Tight above” must be higher than “Void risk below”' };
      },
    },
  };
};

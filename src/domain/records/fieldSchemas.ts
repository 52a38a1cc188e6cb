import { codes as getCurrencyCodes } from 'currency-codes';
import { z } from 'zod';

import { removeFloatError } from '@/domain/numbers/decimalArithmetic';
import {
  CENTIMETERS_PER_INCH,
  KILOGRAMS_PER_POUND,
  METRIC_PER_IMPERIAL_DIVISOR,
} from '@/domain/units/conversionFactors';

import { MAX_TYPED_NUMBER } from './limits';

// The length of `Date.prototype.toISOString()`, the form in which timestamps sort as strings.
const UTC_TIMESTAMP_LENGTH = 24;

// Admits the floating-point error of repeated conversions at the limit.
const LIMIT_TOLERANCE = 1e-9;

const getConvertedLimit = (factor: number): number =>
  removeFloatError(MAX_TYPED_NUMBER * factor * (1 + LIMIT_TOLERANCE));

const convertToUtc = (timestamp: string): string =>
  timestamp.length === UTC_TIMESTAMP_LENGTH && timestamp.endsWith('Z')
    ? timestamp
    : new Date(timestamp).toISOString();

export const createTextSchema = (maxLength: number): z.ZodString =>
  z.string().normalize('NFC').max(maxLength);

export const createRequiredTextSchema = (maxLength: number): z.ZodString =>
  createTextSchema(maxLength).regex(/\S/);

export const createIntegerSchema = (range: { min: number; max: number }): z.ZodInt =>
  z.int().min(range.min).max(range.max);

export const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime({ offset: true }).overwrite(convertToUtc);
export const lengthSchema = z.number().positive().max(getConvertedLimit(CENTIMETERS_PER_INCH));
export const weightSchema = z
  .number()
  .nonnegative()
  .max(getConvertedLimit(1 / KILOGRAMS_PER_POUND));
export const divisorSchema = z
  .number()
  .positive()
  .max(getConvertedLimit(METRIC_PER_IMPERIAL_DIVISOR));
export const moneySchema = z.number().nonnegative().max(MAX_TYPED_NUMBER).nullable();
export const currencySchema = z.enum(getCurrencyCodes());

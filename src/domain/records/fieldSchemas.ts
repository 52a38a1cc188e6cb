import { codes as getCurrencyCodes } from 'currency-codes';
import { z } from 'zod';

import { MAX_TYPED_NUMBER } from './limits';

// The length of `Date.prototype.toISOString()`, the form in which timestamps sort as strings.
const UTC_TIMESTAMP_LENGTH = 24;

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
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(convertToUtc)
  // An offset can move the UTC year out of 0000 to 9999, a form that the next launch would reject.
  .refine((timestamp) => timestamp.length === UTC_TIMESTAMP_LENGTH);
export const positiveNumberSchema = z.number().positive();
export const moneySchema = z.number().nonnegative().max(MAX_TYPED_NUMBER).nullable();
export const currencySchema = z.enum(getCurrencyCodes());

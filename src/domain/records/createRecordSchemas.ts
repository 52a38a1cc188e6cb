import { z } from 'zod';

import type { Quantity } from '@/domain/units/conversionFactors';
import { convertQuantity } from '@/domain/units/convertQuantity';

import { CATEGORIES, LANES, UNIT_SYSTEMS } from './enums';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  moneySchema,
  positiveNumberSchema,
  timestampSchema,
} from './fieldSchemas';
import {
  ITEM_COUNT_RANGE,
  MAX_TEXT_LENGTH,
  MAX_TYPED_NUMBER,
  TIGHT_THRESHOLD_RANGE,
  VOID_THRESHOLD_RANGE,
} from './limits';
import { areThresholdsOrdered } from './thresholds';
import type { UnitSystem } from './types';

// Admits the floating-point error of repeated conversions of a value at the limit.
const LIMIT_TOLERANCE = 1e-9;

/** A stored value can be the equivalent of `MAX_TYPED_NUMBER` in either unit system. */
const getStoredLimit = (quantity: Quantity, unitSystem: UnitSystem): number =>
  Math.max(MAX_TYPED_NUMBER, convertQuantity(MAX_TYPED_NUMBER, quantity, unitSystem)) *
  (1 + LIMIT_TOLERANCE);

/** Returns the schema of one record of each collection, with the limits of `unitSystem`. */
export const createRecordSchemas = (unitSystem: UnitSystem) => {
  const length = positiveNumberSchema.max(getStoredLimit('length', unitSystem));
  const weight = z.number().nonnegative().max(getStoredLimit('weight', unitSystem));
  const checklistLabel = createRequiredTextSchema(MAX_TEXT_LENGTH.checklistLabel);

  return {
    boxes: z.object({
      id: idSchema,
      name: createRequiredTextSchema(MAX_TEXT_LENGTH.boxName),
      innerL: length,
      innerW: length,
      innerH: length,
      tareWeight: weight,
      sortIndex: z.int(),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    }),
    plans: z
      .object({
        id: idSchema,
        title: createRequiredTextSchema(MAX_TEXT_LENGTH.title),
        orderRef: createTextSchema(MAX_TEXT_LENGTH.orderRef),
        category: z.enum(CATEGORIES),
        destinationNote: createTextSchema(MAX_TEXT_LENGTH.destinationNote),
        packNotes: createTextSchema(MAX_TEXT_LENGTH.packNotes),
        boxPresetId: idSchema.nullable(),
        customBox: z.object({ l: length, w: length, h: length, tare: weight }).nullable(),
        fillerWeight: weight,
        saleValue: moneySchema,
        postageBudget: moneySchema,
        postageEstimate: moneySchema,
        lane: z.enum(LANES),
        dimNote: createTextSchema(MAX_TEXT_LENGTH.dimNote),
        createdAt: timestampSchema,
        updatedAt: timestampSchema,
        handedOffAt: timestampSchema.nullable(),
      })
      .refine((plan) => plan.boxPresetId === null || plan.customBox === null, {
        path: ['customBox'],
        error: 'customBox must be null when boxPresetId is set',
      })
      .refine((plan) => (plan.lane === 'handedOff') === (plan.handedOffAt !== null), {
        path: ['handedOffAt'],
        error: 'handedOffAt must be set exactly when lane is handedOff',
      }),
    items: z.object({
      id: idSchema,
      planId: idSchema,
      name: createRequiredTextSchema(MAX_TEXT_LENGTH.itemName),
      l: length,
      w: length,
      h: length,
      unitWeight: weight,
      count: createIntegerSchema(ITEM_COUNT_RANGE),
      fragile: z.boolean(),
      sortIndex: z.int(),
    }),
    checklist: z.object({
      id: idSchema,
      planId: idSchema,
      label: checklistLabel,
      done: z.boolean(),
      sortIndex: z.int(),
    }),
    settings: z
      .object({
        unitSystem: z.enum(UNIT_SYSTEMS),
        dimDivisor: positiveNumberSchema.max(getStoredLimit('divisor', unitSystem)),
        voidThreshold: createIntegerSchema(VOID_THRESHOLD_RANGE),
        tightThreshold: createIntegerSchema(TIGHT_THRESHOLD_RANGE),
        defaultChecklist: z.array(checklistLabel),
        currency: currencySchema,
      })
      .refine(areThresholdsOrdered, {
        path: ['tightThreshold'],
        error: 'tightThreshold must be greater than voidThreshold',
      }),
  };
};

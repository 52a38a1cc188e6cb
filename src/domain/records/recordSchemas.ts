import { z } from 'zod';

import { CATEGORIES, LANES, UNIT_SYSTEMS } from './enums';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  currencySchema,
  divisorSchema,
  idSchema,
  lengthSchema,
  moneySchema,
  timestampSchema,
  weightSchema,
} from './fieldSchemas';
import {
  ITEM_COUNT_RANGE,
  MAX_TEXT_LENGTH,
  TIGHT_THRESHOLD_RANGE,
  VOID_THRESHOLD_RANGE,
} from './limits';

export const checklistLabelSchema = createRequiredTextSchema(MAX_TEXT_LENGTH.checklistLabel);

export const customBoxSchema = z.object({
  l: lengthSchema,
  w: lengthSchema,
  h: lengthSchema,
  tare: weightSchema,
});

export const boxPresetSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_TEXT_LENGTH.boxName),
  innerL: lengthSchema,
  innerW: lengthSchema,
  innerH: lengthSchema,
  tareWeight: weightSchema,
  sortIndex: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const packPlanSchema = z
  .object({
    id: idSchema,
    title: createRequiredTextSchema(MAX_TEXT_LENGTH.title),
    orderRef: createTextSchema(MAX_TEXT_LENGTH.orderRef),
    category: z.enum(CATEGORIES),
    destinationNote: createTextSchema(MAX_TEXT_LENGTH.destinationNote),
    packNotes: createTextSchema(MAX_TEXT_LENGTH.packNotes),
    boxPresetId: idSchema.nullable(),
    customBox: customBoxSchema.nullable(),
    fillerWeight: weightSchema,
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
  });

export const packItemSchema = z.object({
  id: idSchema,
  planId: idSchema,
  name: createRequiredTextSchema(MAX_TEXT_LENGTH.itemName),
  l: lengthSchema,
  w: lengthSchema,
  h: lengthSchema,
  unitWeight: weightSchema,
  count: createIntegerSchema(ITEM_COUNT_RANGE),
  fragile: z.boolean(),
  sortIndex: z.int(),
});

export const checklistItemSchema = z.object({
  id: idSchema,
  planId: idSchema,
  label: checklistLabelSchema,
  done: z.boolean(),
  sortIndex: z.int(),
});

export const settingsSchema = z
  .object({
    unitSystem: z.enum(UNIT_SYSTEMS),
    dimDivisor: divisorSchema,
    voidThreshold: createIntegerSchema(VOID_THRESHOLD_RANGE),
    tightThreshold: createIntegerSchema(TIGHT_THRESHOLD_RANGE),
    defaultChecklist: z.array(checklistLabelSchema),
    currency: currencySchema,
  })
  .refine((settings) => settings.tightThreshold > settings.voidThreshold, {
    path: ['tightThreshold'],
    error: 'tightThreshold must be greater than voidThreshold',
  });

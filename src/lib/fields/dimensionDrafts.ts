import type { z } from 'zod';

import type { Dimensions } from '@/domain/records/types';

import type { Fields } from './createFields';
import { createDraft, createDraftSchema, type Draft } from './draft';

type PerSide<T> = Record<keyof Dimensions, T>;

export const createDimensionSchemas = (
  fields: Fields,
): PerSide<z.ZodType<number, Draft<number>>> => {
  const schema = createDraftSchema(fields.length);

  return { l: schema, w: schema, h: schema };
};

/** A missing side gives a blank draft. */
export const createDimensionDrafts = (
  fields: Fields,
  { l, w, h }: Partial<Dimensions>,
): PerSide<Draft<number>> => {
  const createSideDraft = (side: number | undefined): Draft<number> =>
    side === undefined ? { text: '' } : createDraft(fields.length, side);

  return { l: createSideDraft(l), w: createSideDraft(w), h: createSideDraft(h) };
};

import { z } from 'zod';

import type { ItemValues } from '@/domain/plans/rowOperations';
import type { Fields } from '@/lib/fields/createFields';
import { createDimensionDrafts, createDimensionSchemas } from '@/lib/fields/dimensionDrafts';
import { createDraft, createDraftSchema, type Draft } from '@/lib/fields/draft';
import { TEXT_FIELDS } from '@/lib/fields/textFields';
import type { WeightDraft } from '@/lib/fields/weightField';

export type ItemDrafts = Record<'l' | 'w' | 'h' | 'count', Draft<number>> & {
  name: Draft<string>;
  unitWeight: WeightDraft;
  fragile: boolean;
};

export const createItemFormSchema = (fields: Fields): z.ZodType<ItemValues, ItemDrafts> =>
  z.object({
    name: createDraftSchema(TEXT_FIELDS.itemName),
    ...createDimensionSchemas(fields),
    unitWeight: createDraftSchema(fields.unitWeight),
    count: createDraftSchema(fields.count),
    fragile: z.boolean(),
  });

/** Without `item`, the drafts are blank, with a count of 1. */
export const createItemDrafts = (fields: Fields, item?: ItemValues): ItemDrafts => ({
  name: item ? createDraft(TEXT_FIELDS.itemName, item.name) : { text: '' },
  ...createDimensionDrafts(fields, item ?? {}),
  unitWeight: item
    ? createDraft(fields.unitWeight, item.unitWeight)
    : { text: { ...fields.unitWeight.format(0), amount: '' } },
  count: createDraft(fields.count, item?.count ?? 1),
  fragile: item?.fragile ?? false,
});

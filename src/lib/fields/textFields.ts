import { createRequiredTextSchema, createTextSchema } from '@/domain/records/fieldSchemas';
import { MAX_TEXT_LENGTH } from '@/domain/records/limits';

import type { Field } from './draft';

export type TextField = Field<string> & { maxLength: number };

/** The field is required if `blankMessage` is given. */
const createTextField = (maxLength: number, blankMessage?: string): TextField => {
  const schema = blankMessage ? createRequiredTextSchema(maxLength) : createTextSchema(maxLength);

  return {
    maxLength,
    format: (value) => value,
    parse: (text) => {
      const trimmedText = text.trim();
      const result = schema.safeParse(trimmedText);
      if (result.success) return { ok: true, value: result.data };
      if (blankMessage && trimmedText === '') return { ok: false, message: blankMessage };

      return { ok: false, message: `Use ${maxLength} characters or fewer` };
    },
  };
};

export const TEXT_FIELDS = {
  title: createTextField(MAX_TEXT_LENGTH.title, 'Enter a title'),
  boxName: createTextField(MAX_TEXT_LENGTH.boxName, 'Enter a name'),
  itemName: createTextField(MAX_TEXT_LENGTH.itemName, 'Enter a name'),
  checklistLabel: createTextField(MAX_TEXT_LENGTH.checklistLabel, 'Enter a label'),
  orderRef: createTextField(MAX_TEXT_LENGTH.orderRef),
  destinationNote: createTextField(MAX_TEXT_LENGTH.destinationNote),
  packNotes: createTextField(MAX_TEXT_LENGTH.packNotes),
  dimNote: createTextField(MAX_TEXT_LENGTH.dimNote),
};

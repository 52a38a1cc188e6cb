import { z } from 'zod';

export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

/** Converts between a stored value and the text of its input. */
export type Field<Value, Text = string> = {
  format: (value: Value) => Text;
  parse: (text: Text) => ParseResult<Value>;
};

/**
 * The content of an input. `source` is the stored value, present until the packer types, so that
 * an untouched input is neither validated nor written back from its rounded text.
 */
export type Draft<Value, Text = string> = { text: Text; source?: { value: Value } };

export const createDraft = <Value, Text>(
  field: Field<Value, Text>,
  value: Value,
): Draft<Value, Text> => ({ text: field.format(value), source: { value } });

export const parseDraft = <Value, Text>(
  field: Field<Value, Text>,
  draft: Draft<Value, Text>,
): ParseResult<Value> =>
  draft.source ? { ok: true, value: draft.source.value } : field.parse(draft.text);

/** Adapts `field` to a form resolver. */
export const createDraftSchema = <Value, Text>(
  field: Field<Value, Text>,
): z.ZodType<Value, Draft<Value, Text>> =>
  z.custom<Draft<Value, Text>>().transform((draft, context) => {
    const result = parseDraft(field, draft);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: result.message });

    return z.NEVER;
  });

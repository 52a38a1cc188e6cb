import { z } from 'zod';

import type { RawCollections } from '@/domain/records/validateCollections';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** More than fit in an export of `MAX_BACKUP_BYTE_COUNT`, whose smallest record has 130 bytes. */
export const MAX_BACKUP_RECORD_COUNT = 500_000;

const defaultChecklistHolderSchema = z.object({
  defaultChecklist: z.custom<unknown[]>(Array.isArray),
});

/**
 * Counts opening brackets, so that deep nesting or millions of tiny objects are refused before
 * `JSON.parse` spends seconds and gigabytes on them.
 */
export const hasTooManyBrackets = (text: string): boolean => {
  const openingBracket = /[[{]/g;
  let bracketCount = 0;
  while (bracketCount <= MAX_BACKUP_RECORD_COUNT && openingBracket.test(text)) bracketCount += 1;

  return bracketCount > MAX_BACKUP_RECORD_COUNT;
};

/** Counts list elements, which need no bracket if they are numbers or strings. */
export const hasTooManyRecords = ({
  boxes,
  plans,
  items,
  checklist,
  settings,
}: RawCollections): boolean => {
  const labels = defaultChecklistHolderSchema.safeParse(settings).data?.defaultChecklist ?? [];
  const lists = [boxes, plans, items, checklist, labels];

  return lists.reduce((count, list) => count + list.length, 0) > MAX_BACKUP_RECORD_COUNT;
};

import { z } from 'zod';

import { DEFAULT_SETTINGS } from './defaults';
import { UNIT_SYSTEMS } from './enums';
import { getCompiledSchemas } from './getCompiledSchemas';
import type { AppData, CollectionName, UnitSystem } from './types';

const MAX_EXAMPLE_COUNT = 3;

const unitSystemHolderSchema = z.object({ unitSystem: z.enum(UNIT_SYSTEMS) });

type ListName = Exclude<CollectionName, 'settings'>;

export type RawCollections = Record<ListName, unknown[]> & { settings: unknown };

export type InvalidRecord = {
  collection: CollectionName;
  index: number;
  record: unknown;
  cause: z.core.$ZodIssue | { code: 'duplicateId' | 'missingReference'; path: [string] };
};

export type ValidationResult = {
  /** The records that match their schema, with default settings in place of invalid ones. */
  data: AppData;
  invalidRecordCount: number;

  /** The first few invalid records. */
  examples: InvalidRecord[];
};

const getRawId = (record: unknown): unknown =>
  typeof record === 'object' && record !== null && 'id' in record ? record.id : undefined;

export const readUnitSystem = (rawSettings: unknown): UnitSystem | null =>
  unitSystemHolderSchema.safeParse(rawSettings).data?.unitSystem ?? null;

/**
 * Checks each record against its schema, and the ids and references between the records.
 * A record counts once, and does not count for a reference to an invalid record.
 */
export const validateCollections = (
  collections: RawCollections,
  unitSystem = readUnitSystem(collections.settings) ?? DEFAULT_SETTINGS.unitSystem,
): ValidationResult => {
  const schemas = getCompiledSchemas(unitSystem);
  const examples: InvalidRecord[] = [];
  let invalidRecordCount = 0;

  const reportRecord = (
    collection: CollectionName,
    index: number,
    record: unknown,
    cause: InvalidRecord['cause'] | undefined,
  ): void => {
    invalidRecordCount += 1;
    if (cause && examples.length < MAX_EXAMPLE_COUNT)
      examples.push({ collection, index, record, cause });
  };

  const validateList = <T extends { id: string }>(
    name: ListName,
    schema: z.ZodType<T>,
    reference?: { field: keyof T & string; ids: Set<unknown> },
  ): { records: T[]; ids: Set<unknown> } => {
    const records: T[] = [];
    const ids = new Set<unknown>();

    collections[name].forEach((record, index) => {
      // Listing the issues of a record is slow, so it is skipped once no example is needed.
      const isOnlyCounted = invalidRecordCount >= MAX_EXAMPLE_COUNT && !schema.validate(record);
      const result = isOnlyCounted ? undefined : schema.safeParse(record);

      if (!result?.success) {
        ids.add(getRawId(record));
        reportRecord(name, index, record, result?.error.issues[0]);
      } else if (ids.has(result.data.id)) {
        reportRecord(name, index, record, { code: 'duplicateId', path: ['id'] });
      } else {
        ids.add(result.data.id);
        records.push(result.data);

        const referencedId = reference && result.data[reference.field];
        if (referencedId && !reference.ids.has(referencedId)) {
          reportRecord(name, index, record, { code: 'missingReference', path: [reference.field] });
        }
      }
    });

    return { records, ids };
  };

  const boxes = validateList('boxes', schemas.boxes);
  const plans = validateList('plans', schemas.plans, { field: 'boxPresetId', ids: boxes.ids });
  const items = validateList('items', schemas.items, { field: 'planId', ids: plans.ids });
  const checklist = validateList('checklist', schemas.checklist, {
    field: 'planId',
    ids: plans.ids,
  });
  const settings = schemas.settings.safeParse(collections.settings);
  if (!settings.success) {
    reportRecord('settings', 0, collections.settings, settings.error.issues[0]);
  }

  return {
    data: {
      boxes: boxes.records,
      plans: plans.records,
      items: items.records,
      checklist: checklist.records,
      settings: settings.data ?? DEFAULT_SETTINGS,
    },
    invalidRecordCount,
    examples,
  };
};

import { z } from 'zod';

import { EMPTY_APP_DATA } from '@/domain/records/defaults';
import { SCHEMA_VERSION } from '@/domain/records/enums';
import type { AppData } from '@/domain/records/types';
import { type RawCollections, validateCollections } from '@/domain/records/validateCollections';
import { parseJson } from '@/domain/text/parseJson';
import type { KeyValueStorage } from '@/lib/types/DeviceServices';

import { DATA_KEYS, type DataKey, PENDING_COMMIT_KEY, SCHEMA_VERSION_KEY } from './storageKeys';

// An unknown key is damage: ignoring it would mix the old and the new collections.
const pendingCommitSchema = z.partialRecord(z.enum(DATA_KEYS), z.unknown());

export type LoadFailure =
  { status: 'unavailable' | 'newerVersion' } | { status: 'damaged'; collections: RawCollections };

export type LoadResult =
  { status: 'loaded'; data: AppData; uncommittedKeys: readonly DataKey[] } | LoadFailure;

const readStore = (storage: KeyValueStorage): Map<string, string> | null => {
  try {
    return new Map(
      [...DATA_KEYS, PENDING_COMMIT_KEY].flatMap((key) => {
        const text = storage.getString(key);

        return text === undefined ? [] : [[key, text]];
      }),
    );
  } catch {
    return null;
  }
};

/** Reads and validates the store, with `pendingCommit` over the other keys. Writes nothing. */
export const loadAppData = (storage: KeyValueStorage): LoadResult => {
  const texts = readStore(storage);
  if (!texts) return { status: 'unavailable' };

  const pendingCommit = pendingCommitSchema.safeParse(
    parseJson(texts.get(PENDING_COMMIT_KEY) ?? '{}'),
  );
  const readValue = (key: DataKey): unknown =>
    pendingCommit.data?.[key] ?? parseJson(texts.get(key) ?? '');

  const schemaVersion = readValue(SCHEMA_VERSION_KEY);
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
    return { status: 'newerVersion' };
  }

  const isFirstLaunch = [...texts.keys()].every((key) => key === SCHEMA_VERSION_KEY);
  if (isFirstLaunch) return { status: 'loaded', data: EMPTY_APP_DATA, uncommittedKeys: DATA_KEYS };

  let isDamaged = !pendingCommit.success || schemaVersion !== SCHEMA_VERSION;
  const readList = (key: DataKey): unknown[] => {
    const value = readValue(key);
    if (Array.isArray(value)) return value;
    isDamaged = true;

    return [];
  };
  const collections = {
    boxes: readList('boxes'),
    plans: readList('plans'),
    items: readList('items'),
    checklist: readList('checklist'),
    settings: readValue('settings'),
  };

  const { data, invalidRecordCount } = validateCollections(collections);
  if (isDamaged || invalidRecordCount > 0) return { status: 'damaged', collections };

  return {
    status: 'loaded',
    data,
    uncommittedKeys: texts.has(PENDING_COMMIT_KEY) ? DATA_KEYS : [],
  };
};

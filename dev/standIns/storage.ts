import { SCHEMA_VERSION } from '@/domain/records/enums';
import type { AppData } from '@/domain/records/types';
import type { KeyValueStorage } from '@/lib/types/DeviceServices';

export const createMemoryStorage = (): KeyValueStorage => {
  const values = new Map<string, string>();

  return {
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    erase: () => values.clear(),
  };
};

/** Keeps each scenario's keys apart in `localStorage`, under `namespace`. */
export const createBrowserStorage = (namespace: string): KeyValueStorage => {
  const prefix = `boxwright/${namespace}/`;
  const getAllKeys = (): string[] =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  const remove = (key: string): void => localStorage.removeItem(prefix + key);

  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    getAllKeys,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove,
    erase: () => getAllKeys().forEach(remove),
  };
};

/** Writes the result of `createData` to `storage`, unless that has been used before. */
export const seedStorage = (
  storage: KeyValueStorage,
  createData: () => AppData,
  rawValues: Record<string, string> = {},
): KeyValueStorage => {
  if (storage.getAllKeys().length > 0) return storage;

  for (const [key, value] of Object.entries({ schemaVersion: SCHEMA_VERSION, ...createData() })) {
    storage.set(key, rawValues[key] ?? JSON.stringify(value));
  }

  return storage;
};

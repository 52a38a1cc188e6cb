import { DateTime } from 'luxon';

import { SCHEMA_VERSION } from '@/domain/records/enums';

let lastId = 0;

/** An in-memory store that holds `data`, or nothing. Set `isFailing` to make writes throw. */
export const createFakeStorage = (data?) => {
  const entries = data ? Object.entries({ schemaVersion: SCHEMA_VERSION, ...data }) : [];
  const values = new Map(entries.map(([key, value]) => [key, JSON.stringify(value)]));

  const runWrite = (write) => {
    if (storage.isFailing) throw new Error('The write failed because isFailing is true.');
    write();
  };
  const storage = {
    values,
    isFailing: false,
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: (key, value) => runWrite(() => values.set(key, value)),
    remove: (key) => runWrite(() => values.delete(key)),
    erase: () => runWrite(() => values.clear()),
  };

  return storage;
};

/** Records the copied text. Set `isFailing` to make a copy reject. */
const createFakeClipboard = () => {
  const clipboard = {
    text: null,
    isFailing: false,
    copyText: async (text) => {
      if (clipboard.isFailing) throw new Error('The copy failed because isFailing is true.');
      clipboard.text = text;
    },
  };

  return clipboard;
};

/** The picker returns `pickedText`, or cancels while that is `null`. */
const createFakeFiles = () => {
  const files = {
    pickedText: null,
    shareFile: jest.fn(async () => {}),
    clearCache: jest.fn(),
    pickFile: jest.fn(async () => {
      if (files.pickedText === null) return null;
      const bytes = new TextEncoder().encode(files.pickedText);

      return { byteCount: bytes.length, readBytes: async () => bytes };
    }),
  };

  return files;
};

export const createFakeServices = (overrides = {}) => ({
  storage: createFakeStorage(),
  clipboard: createFakeClipboard(),
  files: createFakeFiles(),
  haptics: { playLightImpact: jest.fn() },
  generateId: () => `id-${++lastId}`,
  getCurrentTime: () => DateTime.fromISO('2027-01-10T14:05:00-08:00', { setZone: true }),
  decimalSeparator: '.',
  appVersion: '1.0.0',
  ...overrides,
});

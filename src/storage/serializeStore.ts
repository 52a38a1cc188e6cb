import { parseJson } from '@/domain/text/parseJson';
import type { KeyValueStorage } from '@/lib/types/DeviceServices';

import { joinJsonEntries } from './joinJsonEntries';

/** Returns every key as stored, in one JSON object. A value that is not JSON becomes a string. */
export const serializeStore = (storage: KeyValueStorage): string =>
  joinJsonEntries(
    storage.getAllKeys().map((key) => {
      const text = storage.getString(key) ?? '';

      return [key, parseJson(text) === undefined ? JSON.stringify(text) : text];
    }),
  );

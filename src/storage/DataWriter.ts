import { COLLECTION_NAMES, SCHEMA_VERSION } from '@/domain/records/enums';
import type { AppData } from '@/domain/records/types';
import type { KeyValueStorage } from '@/lib/types/DeviceServices';

import { joinJsonEntries, type JsonEntry } from './joinJsonEntries';
import { DATA_KEYS, type DataKey, PENDING_COMMIT_KEY, SCHEMA_VERSION_KEY } from './storageKeys';

/**
 * - `rejected`: the store still holds the old data.
 * - `staged`: `pendingCommit` holds the new data, and a later write threw.
 * - `complete`: every key holds the new data.
 */
export type CommitStatus = 'rejected' | 'staged' | 'complete';

/** Writes `AppData` so that a crash between any two writes leaves it wholly old or wholly new. */
export class DataWriter {
  private readonly storage: KeyValueStorage;
  private readonly uncommittedKeys: Set<DataKey>;
  private lastData: AppData;

  /** `uncommittedKeys` are the keys whose stored value may differ from `data`. */
  constructor(storage: KeyValueStorage, data: AppData, uncommittedKeys: readonly DataKey[]) {
    this.storage = storage;
    this.lastData = data;
    this.uncommittedKeys = new Set(uncommittedKeys);
  }

  /** Writes the collections that changed since the last complete commit. Never throws. */
  commit(data: AppData): CommitStatus {
    for (const name of COLLECTION_NAMES) {
      if (data[name] !== this.lastData[name]) this.uncommittedKeys.add(name);
    }
    this.lastData = data;
    if (this.uncommittedKeys.size === 0) return 'complete';

    const values = { ...data, [SCHEMA_VERSION_KEY]: SCHEMA_VERSION };
    const status = this.writeEntries(
      DATA_KEYS.filter((key) => this.uncommittedKeys.has(key)).map((key) => [
        key,
        JSON.stringify(values[key]),
      ]),
    );
    if (status === 'complete') this.uncommittedKeys.clear();

    return status;
  }

  private writeEntries(entries: readonly JsonEntry[]): CommitStatus {
    // While `pendingCommit` exists its keys stay uncommitted, so it is always written again.
    const needsPendingCommit = entries.length > 1;
    let status: CommitStatus = 'rejected';

    try {
      // MMKV overwrites the only key of a store in place, so this key exists before any other.
      if (this.storage.getString(SCHEMA_VERSION_KEY) === undefined) {
        this.storage.set(SCHEMA_VERSION_KEY, JSON.stringify(SCHEMA_VERSION));
      }
      if (needsPendingCommit) {
        this.storage.set(PENDING_COMMIT_KEY, joinJsonEntries(entries));
        status = 'staged';
      }
      for (const [key, json] of entries) this.storage.set(key, json);
      if (needsPendingCommit) this.storage.remove(PENDING_COMMIT_KEY);

      return 'complete';
    } catch {
      return status;
    }
  }
}

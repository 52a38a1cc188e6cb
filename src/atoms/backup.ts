import { atom } from 'jotai';

import { serializeBackup } from '@/domain/backup/serializeBackup';
import { serializeStore } from '@/storage/serializeStore';

import { appDataAtom } from './appData';
import { commitAtom } from './commit';
import { loadFailureAtom } from './lifecycle';
import { createOperationContext, servicesAtom } from './services';

/** Shares the data in memory, or the store as it is if it did not load. Rejects on failure. */
export const exportDataAtom = atom(null, async (get, set): Promise<void> => {
  const services = get(servicesAtom);
  const date = services.getCurrentTime().toISODate();

  if (get(loadFailureAtom)) {
    const text = serializeStore(services.storage);
    await services.files.shareFile(`boxwright-stored-${date}.json`, text);
  } else {
    set(commitAtom);
    const text = serializeBackup(get(appDataAtom), createOperationContext(services).timestamp);
    await services.files.shareFile(`boxwright-${date}.json`, text);
  }
});

import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/lib/types/DeviceServices';

const STORE_ID = 'boxwright';
const PADDING_KEY = 'padding';
const MAX_MEMORY_PAGE_BYTE_COUNT = 64 * 1024;

/** `clearAll` truncates the file to one memory page but keeps that page's old text. */
const clearAndOverwrite = (store: MMKV): void => {
  store.clearAll();
  store.set(PADDING_KEY, ' '.repeat(MAX_MEMORY_PAGE_BYTE_COUNT));
  store.clearAll();
};

/** Opens MMKV on first use, so that a failure to open reaches the caller of a storage method. */
export const createDeviceStorage = (): KeyValueStorage => {
  let store: MMKV | undefined;

  // The default strategy discards the whole store when one byte is damaged.
  const openStore = (): MMKV =>
    (store ??= createMMKV({ id: STORE_ID, recoveryStrategy: 'recover-on-error' }));

  return {
    getAllKeys: () => openStore().getAllKeys(),
    getString: (key) => openStore().getString(key),
    set: (key, value) => openStore().set(key, value),
    remove: (key) => {
      openStore().remove(key);
    },
    erase: () => {
      // deleteMMKV frees an open store while the library's AppState listeners still refer to it,
      // which crashes on the next return to the foreground:
      // https://github.com/margelo/react-native-mmkv/issues/1082
      if (store) clearAndOverwrite(store);
      else deleteMMKV(STORE_ID);
    },
  };
};

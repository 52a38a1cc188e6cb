import { createFakeServices, createFakeStorage } from '@test/fakes';

import { appDataAtom } from '@/atoms/appData';
import { createAppStore } from '@/atoms/createAppStore';
import { loadFailureAtom } from '@/atoms/lifecycle';
import { toastsAtom } from '@/atoms/toasts';

export const launchOnStorage = (storage) => {
  const services = createFakeServices({ storage });
  const store = createAppStore(services);

  return {
    ...services,
    store,
    getData: () => store.get(appDataAtom),
    getToastMessages: () => store.get(toastsAtom).map((toast) => toast.message),
  };
};

/** Launches the app's state on a store that holds `data`, or on an empty store. */
export const launchStore = (data?) => launchOnStorage(createFakeStorage(data));

export const copyStorage = (storage) => {
  const copy = createFakeStorage();
  storage.values.forEach((value, key) => copy.values.set(key, value));

  return copy;
};

/** Returns the data that a relaunch would show now, and leaves `storage` as it is. */
export const readAfterRelaunch = (storage) => {
  const { store, getData } = launchOnStorage(copyStorage(storage));
  const failure = store.get(loadFailureAtom);
  if (failure) throw new Error(`The relaunch failed with status ${failure.status}.`);

  return getData();
};

import { createStore } from 'jotai';

import type { DeviceServices } from '@/lib/types/DeviceServices';

import { loadDataAtom } from './lifecycle';
import { providedServicesAtom } from './services';

/** Launches the app's state: loads and validates the stored data, and deletes cached backups. */
export const createAppStore = (services: DeviceServices): ReturnType<typeof createStore> => {
  const store = createStore();
  store.set(providedServicesAtom, services);
  store.set(loadDataAtom);

  try {
    services.files.clearCache();
  } catch {
    // The next export, launch or erase deletes the cached files.
  }

  return store;
};

import { atom } from 'jotai';

import { buildBoard } from '@/domain/board/buildBoard';
import { applyLaneFallback, findFallbackPlans } from '@/domain/plans/laneRules';
import type { AppData, UnitSystem } from '@/domain/records/types';
import { convertUnitSystem } from '@/domain/units/convertUnitSystem';
import { describeFallback } from '@/lib/format/planText';
import { DataWriter } from '@/storage/DataWriter';
import { loadAppData, type LoadFailure } from '@/storage/loadAppData';
import { DATA_KEYS } from '@/storage/storageKeys';

import { appDataAtom } from './appData';
import { commitAtom, dataWriterAtom, hasSaveErrorAtom, updateDataAtom } from './commit';
import { createOperationContext, servicesAtom } from './services';
import { dismissUndoToastsAtom, showToastAtom, toastsAtom } from './toasts';

export const loadFailureAtom = atom<LoadFailure | null>(null);

/** Counts how often all data was replaced. Screens are keyed by it, so no draft outlives its record. */
export const dataGenerationAtom = atom(0);

const installDataAtom = atom(null, (_get, set, data: AppData, dataWriter: DataWriter) => {
  set(appDataAtom, data);
  set(dataWriterAtom, dataWriter);
  set(loadFailureAtom, null);
  set(toastsAtom, []);
  set(dataGenerationAtom, (generation) => generation + 1);
});

export const loadDataAtom = atom(null, (get, set) => {
  const { storage } = get(servicesAtom);
  const result = loadAppData(storage);

  if (result.status === 'loaded') {
    set(installDataAtom, result.data, new DataWriter(storage, result.data, result.uncommittedKeys));
    set(commitAtom);
  } else {
    set(dataWriterAtom, null);
    set(hasSaveErrorAtom, false);
    set(loadFailureAtom, result);
  }
});

/** Replaces all data. Returns `false`, with nothing changed, if the store rejects the commit. */
export const replaceDataAtom = atom(null, (get, set, newData: AppData): boolean => {
  const services = get(servicesAtom);
  const fallbackPlans = findFallbackPlans(buildBoard(newData));
  const data = applyLaneFallback(newData, fallbackPlans, createOperationContext(services));

  const dataWriter = new DataWriter(services.storage, data, DATA_KEYS);
  const status = dataWriter.commit(data);
  if (status === 'rejected') return false;

  set(installDataAtom, data, dataWriter);
  set(hasSaveErrorAtom, status !== 'complete');
  if (fallbackPlans.length > 0) {
    set(showToastAtom, { message: describeFallback(fallbackPlans), tone: 'warning' });
  }

  return true;
});

/** Returns `false`, with the records unchanged, if the files cannot be deleted. */
export const eraseDataAtom = atom(null, (get, set): boolean => {
  const { files, storage } = get(servicesAtom);

  try {
    files.clearCache();
    storage.erase();
  } catch {
    return false;
  }
  set(loadDataAtom);

  return true;
});

export const changeUnitSystemAtom = atom(null, (_get, set, unitSystem: UnitSystem) => {
  // An Undo toast holds a record in the old units.
  set(dismissUndoToastsAtom);
  set(commitAtom);
  set(updateDataAtom, (data) => convertUnitSystem(data, unitSystem));
});

import { atom } from 'jotai';
import debounce from 'lodash.debounce';

import { applyLaneFallback, findFallbackPlans } from '@/domain/plans/laneRules';
import type { AppData, OperationContext } from '@/domain/records/types';
import { describeFallback } from '@/lib/format/planText';
import type { DataWriter } from '@/storage/DataWriter';

import { appDataAtom } from './appData';
import { boardAtom } from './board';
import { createOperationContext, servicesAtom } from './services';
import { showToastAtom } from './toasts';

const SAVE_DELAY_MS = 400;

// An atom, so that each store has its own timer.
const debouncedCallAtom = atom(() => debounce((callback: () => void) => callback(), SAVE_DELAY_MS));

export type Operation = (data: AppData, context: OperationContext) => AppData;

/** `null` while the stored data is not loaded, so that nothing overwrites it. */
export const dataWriterAtom = atom<DataWriter | null>(null);

export const hasSaveErrorAtom = atom(false);

const applyOperationAtom = atom(null, (get, set, operation: Operation) => {
  set(appDataAtom, operation(get(appDataAtom), createOperationContext(get(servicesAtom))));
});

/**
 * The one commit path: applies the lane fallback and writes what is in memory now. It is also
 * the flush of a pending save, and Retry.
 */
export const commitAtom = atom(null, (get, set) => {
  get(debouncedCallAtom).cancel();

  const dataWriter = get(dataWriterAtom);
  if (!dataWriter) return;

  const fallbackPlans = findFallbackPlans(get(boardAtom));
  if (fallbackPlans.length > 0) {
    set(applyOperationAtom, (data, context) => applyLaneFallback(data, fallbackPlans, context));
    set(showToastAtom, { message: describeFallback(fallbackPlans), tone: 'warning' });
  }

  set(hasSaveErrorAtom, dataWriter.commit(get(appDataAtom)) !== 'complete');
});

/** Applies a field change now, and commits `SAVE_DELAY_MS` after the last one. */
export const editDataAtom = atom(null, (get, set, operation: Operation) => {
  set(applyOperationAtom, operation);
  get(debouncedCallAtom)(() => set(commitAtom));
});

/** Applies an action and commits at once. */
export const updateDataAtom = atom(null, (_get, set, operation: Operation) => {
  set(applyOperationAtom, operation);
  set(commitAtom);
});

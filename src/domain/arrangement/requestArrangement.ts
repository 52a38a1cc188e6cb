import type { Dimensions } from '@/domain/records/types';

import { cacheArrangement, getArrangementKey, getCachedArrangement } from './arrangementCache';
import { findArrangementInSteps } from './findArrangementInSteps';
import { enqueueTask } from './taskQueue';
import type { Arrangement, ArrangementItem, Steps } from './types';

type ResultListener = (arrangement: Arrangement) => void;

function* resolveRequest(
  box: Dimensions,
  items: readonly ArrangementItem[],
  onResult: ResultListener,
): Steps<void> {
  const key = getArrangementKey(box, items);
  yield;
  const arrangement = getCachedArrangement(key) ?? (yield* findArrangementInSteps(box, items));
  cacheArrangement(key, arrangement);
  onResult(arrangement);
}

/**
 * Runs `findArrangement` in slices and caches its result. Returns a function that cancels the
 * request. `onResult` is called at most once: never synchronously, and never after cancellation.
 */
export const requestArrangement = (
  box: Dimensions,
  items: readonly ArrangementItem[],
  onResult: ResultListener,
): (() => void) => enqueueTask(resolveRequest(box, items, onResult));

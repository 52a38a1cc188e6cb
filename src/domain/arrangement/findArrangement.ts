import type { Dimensions } from '@/domain/records/types';

import { findArrangementInSteps } from './findArrangementInSteps';
import type { Arrangement, ArrangementItem, SearchOptions } from './types';

/** Runs the whole search synchronously. On the UI thread, use `requestArrangement`. */
export const findArrangement = (
  box: Dimensions,
  items: readonly ArrangementItem[],
  options?: SearchOptions,
): Arrangement => {
  const steps = findArrangementInSteps(box, items, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
};

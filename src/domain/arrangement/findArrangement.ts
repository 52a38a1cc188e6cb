import type { Dimensions } from '@/domain/records/types';

import { findArrangementInSteps } from './findArrangementInSteps';
import { runSteps } from './runSteps';
import type { Arrangement, ArrangementItem, SearchOptions } from './types';

/** Runs the whole search synchronously. On the UI thread, use `requestArrangement`. */
export const findArrangement = (
  box: Dimensions,
  items: readonly ArrangementItem[],
  options?: SearchOptions,
): Arrangement => runSteps(findArrangementInSteps(box, items, options));

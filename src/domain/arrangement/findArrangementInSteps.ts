import type { Dimensions } from '@/domain/records/types';

import { compactBlocks } from './compaction/compactBlocks';
import { createArrangement } from './problem/createArrangement';
import { createProblem } from './problem/createProblem';
import { hasCapacityProof } from './proofs/hasCapacityProof';
import { searchBlocks } from './search/searchBlocks';
import type { Arrangement, ArrangementItem, SearchOptions, Steps } from './types';

const DEFAULT_OPTIONS: SearchOptions = { maxIterations: 50_000 };

export function* findArrangementInSteps(
  box: Dimensions,
  items: readonly ArrangementItem[],
  { maxIterations } = DEFAULT_OPTIONS,
): Steps<Arrangement> {
  const problem = createProblem(box, items);
  yield;
  const isOverCapacity = hasCapacityProof(problem);
  yield;
  const foundBlocks = yield* searchBlocks(problem, maxIterations);
  const blocks = yield* compactBlocks(foundBlocks);
  yield;
  const hasProof = problem.hasOversizedItem || isOverCapacity;
  return createArrangement(items, blocks, problem.scale, hasProof);
}

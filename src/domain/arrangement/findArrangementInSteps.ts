import type { Dimensions } from '@/domain/records/types';

import { compactBlocks } from './compaction/compactBlocks';
import { createArrangement } from './problem/createArrangement';
import { createProblem } from './problem/createProblem';
import type { Problem, ScaledBlock } from './problem/types';
import { hasCapacityProof } from './proofs/hasCapacityProof';
import { reduceExtent } from './search/reduceExtent';
import { searchBlocks } from './search/searchBlocks';
import { ALL_STRATEGIES, TIGHT_STRATEGIES } from './search/strategies';
import type { Arrangement, ArrangementItem, SearchOptions, Steps } from './types';

const DEFAULT_OPTIONS: SearchOptions = { maxIterations: 1500 };

// The iterations for an infeasible plan, divided by its number of items: further passes improve a
// plan of one or two items the most.
const PROVEN_ITERATION_BUDGET = 48;

function* searchForAllUnits(
  problem: Problem,
  maxIterations: number,
): Steps<readonly ScaledBlock[]> {
  const { blocks, isComplete, iterationCount } = yield* searchBlocks(problem, ALL_STRATEGIES, {
    maxIterations,
    softMaxIterations: maxIterations,
    targetSkippedVolume: 0,
  });
  return isComplete ? yield* reduceExtent(problem, blocks, maxIterations - iterationCount) : blocks;
}

/** With a proof, the best possible result leaves out one unit of the smallest item. */
function* searchForFullestPartial(problem: Problem, maxIterations: number): Steps<ScaledBlock[]> {
  const { blocks } = yield* searchBlocks(problem, TIGHT_STRATEGIES, {
    maxIterations,
    softMaxIterations: PROVEN_ITERATION_BUDGET / problem.items.length,
    targetSkippedVolume: problem.items.at(-1)?.unitVolume ?? 0,
  });
  return blocks;
}

export function* findArrangementInSteps(
  box: Dimensions,
  items: readonly ArrangementItem[],
  { maxIterations } = DEFAULT_OPTIONS,
): Steps<Arrangement> {
  const problem = createProblem(box, items);
  yield;
  const isOverCapacity = hasCapacityProof(problem);
  yield;
  const search = isOverCapacity ? searchForFullestPartial : searchForAllUnits;
  const blocks = yield* compactBlocks(yield* search(problem, maxIterations));
  const hasProof = problem.hasOversizedItem || isOverCapacity;
  return yield* createArrangement(items, blocks, problem.scale, hasProof);
}

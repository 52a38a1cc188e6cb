import type { Dimensions } from '@/domain/records/types';

import { compactBlocks, MAX_BLOCK_COUNT } from './compaction/compactBlocks';
import { createArrangement } from './problem/createArrangement';
import { createProblem } from './problem/createProblem';
import type { Problem, ScaledBlock } from './problem/types';
import { hasCapacityProof } from './proofs/hasCapacityProof';
import { reduceExtent } from './search/reduceExtent';
import { runFirstStage, runSecondStage } from './search/stages';
import type { SearchResult } from './search/types';
import type { Arrangement, ArrangementItem, SearchOptions, Steps } from './types';

const DEFAULT_OPTIONS: SearchOptions = { maxIterations: 1500 };

/** Returns the blocks of `result` in packing order, each on its support. */
function* finishBlocks(
  problem: Problem,
  result: SearchResult,
  maxIterations: number,
): Steps<ScaledBlock[]> {
  const { blocks, anchor } =
    result.skippedVolume === 0 ? yield* reduceExtent(problem, result, maxIterations) : result;
  return yield* compactBlocks(blocks, anchor);
}

export function* findArrangementInSteps(
  box: Dimensions,
  items: readonly ArrangementItem[],
  { maxIterations } = DEFAULT_OPTIONS,
): Steps<Arrangement> {
  const problem = createProblem(box, items);
  const first = yield* runFirstStage(problem, maxIterations);
  if (first.skippedVolume === 0) {
    const blocks = yield* finishBlocks(problem, first, maxIterations);
    return createArrangement(items, blocks, problem.scale, problem.hasOversizedItem);
  }

  const isOverCapacity = hasCapacityProof(problem);
  const second = yield* runSecondStage(problem, first, isOverCapacity, maxIterations);
  let blocks = yield* finishBlocks(problem, second, maxIterations);

  // Splitting overhangs reached the limit and lost units. The first stage of a bulk plan has none.
  if (blocks.length === MAX_BLOCK_COUNT) blocks = yield* compactBlocks(first.blocks, first.anchor);
  const hasProof = problem.hasOversizedItem || isOverCapacity;
  return createArrangement(items, blocks, problem.scale, hasProof);
}

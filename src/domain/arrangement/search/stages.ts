import { getTotalVolume } from '../problem/geometry';
import type { Problem } from '../problem/types';
import { hasLinearTimeProof } from '../proofs/hasCapacityProof';
import type { Steps } from '../types';
import { EMPTY_RESULT, searchBlocks } from './searchBlocks';
import { FLOOR_STRATEGY, listBulkStrategies, TIGHT_STRATEGIES } from './strategies';
import type { SearchResult, StopCondition } from './types';

// A greedy pass over a bulk plan takes two or three iterations per item.
const BULK_ITERATIONS_PER_ITEM = 5;

// The iterations for an infeasible plan, divided by its number of items: further passes improve a
// plan of one or two items the most.
const PROVEN_ITERATION_BUDGET = 24;

// A search that still leaves out more than this fraction of the volume after its initial
// iterations rarely succeeds later, so it stops before `maxIterations`.
const MAX_SKIPPED_FRACTION = 0.07;
const MIN_INITIAL_ITERATIONS = 80;
const INITIAL_ITERATIONS_PER_ITEM = 10;

/** With a proof, the best possible result leaves out one unit of the smallest item. */
const createProvenStopCondition = ({ items }: Problem): StopCondition => {
  const iterationLimit = PROVEN_ITERATION_BUDGET / items.length;
  const leastSkippedVolume = items.at(-1)?.unitVolume ?? 0;
  return (iterationCount, skippedVolume) =>
    iterationCount >= iterationLimit || skippedVolume <= leastSkippedVolume;
};

const createUnprovenStopCondition = ({ items }: Problem): StopCondition => {
  const iterationLimit = Math.max(
    MIN_INITIAL_ITERATIONS,
    INITIAL_ITERATIONS_PER_ITEM * items.length,
  );
  const maxSkippedVolume = MAX_SKIPPED_FRACTION * getTotalVolume(items);
  return (iterationCount, skippedVolume) =>
    iterationCount >= iterationLimit && skippedVolume > maxSkippedVolume;
};

/**
 * A short search that completes most feasible plans, which then need no proofs. A bulk plan is
 * searched without overhangs, because compaction would split each one into many blocks.
 */
export function* runFirstStage(problem: Problem, maxIterations: number): Steps<SearchResult> {
  if (problem.isBulk) {
    const iterationLimit = BULK_ITERATIONS_PER_ITEM * problem.items.length;
    return yield* searchBlocks(problem, listBulkStrategies(problem), EMPTY_RESULT, {
      maxIterations,
      shouldStopEarly: (iterationCount) => iterationCount >= iterationLimit,
    });
  }

  if (hasLinearTimeProof(problem)) return EMPTY_RESULT;
  return yield* searchBlocks(problem, [FLOOR_STRATEGY], EMPTY_RESULT, {
    maxIterations,
    shouldStopEarly: () => true,
  });
}

/** Tries to improve on `firstResult`: with a proof, only to find a fuller partial arrangement. */
export const runSecondStage = (
  problem: Problem,
  firstResult: SearchResult,
  hasProof: boolean,
  maxIterations: number,
): Steps<SearchResult> =>
  searchBlocks(problem, TIGHT_STRATEGIES, firstResult, {
    maxIterations,
    shouldStopEarly: hasProof
      ? createProvenStopCondition(problem)
      : createUnprovenStopCondition(problem),
  });

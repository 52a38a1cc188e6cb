import { AXES, getBlockEnd, getTotalVolume, getVolume } from '../problem/geometry';
import type { Axis, Problem, ScaledBlock, Triple } from '../problem/types';
import type { Steps } from '../types';
import { EMPTY_RESULT, searchBlocks } from './searchBlocks';
import { FLOOR_STRATEGY, listBulkStrategies, TIGHT_STRATEGIES } from './strategies';
import type { SearchResult } from './types';

// An arrangement that fills less of its bounding cuboid than this is worth another attempt.
const MIN_EXTENT_FILL = 0.5;

// With more blocks than this, the attempts take far longer than the search that they refine.
const MAX_REDUCIBLE_BLOCK_COUNT = 50;

// Each attempt shortens one side of the bounding cuboid to this fraction.
const REDUCTION_FACTOR = 0.7;

// Each attempt gets the iterations of about this many greedy passes.
const PASS_COUNT = 3;

const OVERHANG_STRATEGIES = [FLOOR_STRATEGY, ...TIGHT_STRATEGIES];

const getExtent = (blocks: readonly ScaledBlock[]): Triple => {
  const getEnd = (axis: Axis): number =>
    blocks.reduce((end, block) => Math.max(end, getBlockEnd(block, axis)), 0);
  return { x: getEnd('x'), y: getEnd('y'), z: getEnd('z') };
};

/** Returns `problem` with a smaller box, or `null` if an item does not fit in it. */
const resizeProblem = (problem: Problem, boxSize: Triple): Problem | null => {
  const items = problem.items.map((item) => ({
    ...item,
    rotations: item.rotations.filter(
      ({ x, y, z }) => x <= boxSize.x && y <= boxSize.y && z <= boxSize.z,
    ),
  }));
  return items.every((item) => item.rotations.length > 0) ? { ...problem, boxSize, items } : null;
};

/**
 * In a box with much spare room, the first arrangement found spreads over the floor, so the space
 * that it takes up says little about how small a box would do. This searches again in ever smaller
 * boxes, shortening the longest side first. `result` must hold every unit of `problem`.
 */
export function* reduceExtent(
  problem: Problem,
  result: SearchResult,
  maxIterations: number,
): Steps<SearchResult> {
  if (result.blocks.length > MAX_REDUCIBLE_BLOCK_COUNT) return result;

  const strategies = problem.isBulk ? listBulkStrategies(problem) : OVERHANG_STRATEGIES;
  const attemptIterations = PASS_COUNT * result.blocks.length;
  const maxExtentVolume = getTotalVolume(problem.items) / MIN_EXTENT_FILL;
  let bestResult = result;
  let remainingIterations = maxIterations - result.iterationCount;
  let reducibleAxes = AXES;
  let extent = getExtent(result.blocks);

  while (getVolume(extent) > maxExtentVolume && reducibleAxes.length > 0) {
    const axis = reducibleAxes.reduce((a, b) => (extent[b] > extent[a] ? b : a));
    const boxSize = { ...extent, [axis]: Math.floor(extent[axis] * REDUCTION_FACTOR) };
    const smallerProblem = resizeProblem(problem, boxSize);
    const attempt = smallerProblem
      ? yield* searchBlocks(smallerProblem, strategies, EMPTY_RESULT, {
          maxIterations: remainingIterations,
          shouldStopEarly: (iterationCount) => iterationCount >= attemptIterations,
        })
      : EMPTY_RESULT;

    remainingIterations -= attempt.iterationCount;
    if (attempt.skippedVolume === 0) {
      bestResult = attempt;
      extent = getExtent(attempt.blocks);
    } else {
      reducibleAxes = reducibleAxes.filter((other) => other !== axis);
    }
  }
  return bestResult;
}

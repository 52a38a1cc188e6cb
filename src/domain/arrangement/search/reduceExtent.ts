import { AXES, getBlockEnd, getTotalVolume, getVolume } from '../problem/geometry';
import type { Axis, Problem, ScaledBlock, Triple } from '../problem/types';
import type { Steps } from '../types';
import { searchBlocks } from './searchBlocks';
import { ALL_STRATEGIES } from './strategies';

// An arrangement that fills less of its bounding cuboid than this is worth another attempt.
const MIN_EXTENT_FILL = 0.5;

// With more blocks than this, the attempts take far longer than the search that they refine.
const MAX_BLOCK_COUNT = 50;

// Each attempt shortens one side of the bounding cuboid to this fraction.
const REDUCTION_FACTOR = 0.7;

// Each attempt gets the iterations of about this many greedy passes.
const PASS_COUNT = 3;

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
 * boxes, shortening the longest side first. `blocks` must hold every unit of `problem`.
 */
export function* reduceExtent(
  problem: Problem,
  blocks: readonly ScaledBlock[],
  maxIterations: number,
): Steps<readonly ScaledBlock[]> {
  if (blocks.length > MAX_BLOCK_COUNT) return blocks;

  const maxExtentVolume = getTotalVolume(problem.items) / MIN_EXTENT_FILL;
  let bestBlocks = blocks;
  let remainingIterations = maxIterations;
  let reducibleAxes = AXES;
  let extent = getExtent(blocks);

  while (getVolume(extent) > maxExtentVolume && reducibleAxes.length > 0) {
    const axis = reducibleAxes.reduce((a, b) => (extent[b] > extent[a] ? b : a));
    const boxSize = { ...extent, [axis]: Math.floor(extent[axis] * REDUCTION_FACTOR) };
    const smallerProblem = remainingIterations > 0 ? resizeProblem(problem, boxSize) : null;
    const limits = {
      maxIterations: remainingIterations,
      softMaxIterations: PASS_COUNT * blocks.length,
      targetSkippedVolume: 0,
    };
    const result = smallerProblem && (yield* searchBlocks(smallerProblem, ALL_STRATEGIES, limits));

    remainingIterations -= result?.iterationCount ?? 0;
    if (result?.isComplete) {
      bestBlocks = result.blocks;
      extent = getExtent(bestBlocks);
    } else {
      reducibleAxes = reducibleAxes.filter((other) => other !== axis);
    }
  }
  return bestBlocks;
}

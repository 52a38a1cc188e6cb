import { getBlockEnd } from '../problem/geometry';
import type { Axis, ScaledBlock } from '../problem/types';
import type { Steps } from '../types';
import { moveBlock } from './moveBlock';
import { findNearestObstacle, listObstacles, type Projection } from './projections';

type BlockPair = readonly [near: ScaledBlock, far: ScaledBlock];

const resizeBlock = (block: ScaledBlock, axis: Axis, unitCount: number): ScaledBlock => ({
  ...block,
  unitCounts: { ...block.unitCounts, [axis]: unitCount },
});

const splitBlock = (block: ScaledBlock, axis: Axis, unitIndex: number): BlockPair => {
  const near = resizeBlock(block, axis, unitIndex);
  const far = resizeBlock(block, axis, block.unitCounts[axis] - unitIndex);
  return [near, moveBlock(far, axis, getBlockEnd(near, axis))];
};

/** Splits off units that lie wholly outside `start` to `end` on `axis`, if there are any. */
const splitOverhang = (
  block: ScaledBlock,
  axis: Axis,
  start: number,
  end: number,
): BlockPair | null => {
  const startIndex = Math.floor((start - block.position[axis]) / block.unitSize[axis]);
  if (startIndex > 0) return splitBlock(block, axis, startIndex);
  const endIndex = Math.ceil((end - block.position[axis]) / block.unitSize[axis]);
  return endIndex < block.unitCounts[axis] ? splitBlock(block, axis, endIndex) : null;
};

/**
 * Lowers each column of units in `block` onto the floor or onto `lowerBlocks`, which are projected
 * along z. Columns that overhang their support fall further than the rest, which splits the block.
 */
export function* dropBlock(
  block: ScaledBlock,
  lowerBlocks: readonly Projection[],
): Steps<ScaledBlock[]> {
  yield;
  const obstacles = listObstacles(block, lowerBlocks, 'z');
  const support = findNearestObstacle(obstacles);
  if (!support) return [moveBlock(block, 'z', 0)];

  const pair =
    splitOverhang(block, 'x', support.firstStart, support.firstEnd) ??
    splitOverhang(block, 'y', support.secondStart, support.secondEnd);
  if (!pair) return [moveBlock(block, 'z', support.end)];

  const nearParts = yield* dropBlock(pair[0], obstacles);
  const parts = nearParts.concat(yield* dropBlock(pair[1], obstacles));
  const isLevel = parts.every((part) => part.position.z === support.end);
  return isLevel ? [moveBlock(block, 'z', support.end)] : parts;
}

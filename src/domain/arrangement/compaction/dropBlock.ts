import { getBlockEnd } from '../problem/geometry';
import type { Axis, ScaledBlock } from '../problem/types';
import { findObstacle } from './findObstacle';
import { moveBlock } from './moveBlock';

const resizeBlock = (block: ScaledBlock, axis: Axis, unitCount: number): ScaledBlock => ({
  ...block,
  unitCounts: { ...block.unitCounts, [axis]: unitCount },
});

/** The unit index on `axis` at which `block` passes an edge of `support`, if it does. */
const findSplitIndex = (
  block: ScaledBlock,
  support: ScaledBlock,
  axis: Axis,
): number | undefined => {
  const start = block.position[axis];
  const firstIndex = Math.floor((support.position[axis] - start) / block.unitSize[axis]);
  if (firstIndex > 0) return firstIndex;
  const endIndex = Math.ceil((getBlockEnd(support, axis) - start) / block.unitSize[axis]);
  return endIndex < block.unitCounts[axis] ? endIndex : undefined;
};

const dropParts = (
  block: ScaledBlock,
  lowerBlocks: readonly ScaledBlock[],
  axis: Axis,
  splitIndex: number,
): ScaledBlock[] => {
  const nearPart = resizeBlock(block, axis, splitIndex);
  const farPart = moveBlock(
    resizeBlock(block, axis, block.unitCounts[axis] - splitIndex),
    axis,
    getBlockEnd(nearPart, axis),
  );
  const parts = [...dropBlock(nearPart, lowerBlocks), ...dropBlock(farPart, lowerBlocks)];
  const lowestZ = Math.min(...parts.map((part) => part.position.z));
  const isLevel = parts.every((part) => part.position.z === lowestZ);
  return isLevel ? [moveBlock(block, 'z', lowestZ)] : parts;
};

/**
 * Lowers each column of units in `block` onto `lowerBlocks` or the floor. Columns that overhang
 * their support fall further than the rest, which splits the block.
 */
export const dropBlock = (
  block: ScaledBlock,
  lowerBlocks: readonly ScaledBlock[],
): ScaledBlock[] => {
  const support = block.position.z > 0 ? findObstacle(block, lowerBlocks, 'z') : undefined;
  if (!support) return [moveBlock(block, 'z', 0)];

  const xIndex = findSplitIndex(block, support, 'x');
  if (xIndex !== undefined) return dropParts(block, lowerBlocks, 'x', xIndex);
  const yIndex = findSplitIndex(block, support, 'y');
  if (yIndex !== undefined) return dropParts(block, lowerBlocks, 'y', yIndex);
  return [moveBlock(block, 'z', getBlockEnd(support, 'z'))];
};

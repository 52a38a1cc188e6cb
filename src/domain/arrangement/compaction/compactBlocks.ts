import { getBlockEnd } from '../problem/geometry';
import type { Axis, ScaledBlock } from '../problem/types';
import type { Steps } from '../types';
import { dropBlock } from './dropBlock';
import { findObstacle } from './findObstacle';
import { moveBlock } from './moveBlock';

const sortBlocks = (blocks: readonly ScaledBlock[], axis: Axis): ScaledBlock[] =>
  blocks.slice().sort((a, b) => a.position[axis] - b.position[axis]);

function* slideBlocks(blocks: readonly ScaledBlock[], axis: Axis): Steps<ScaledBlock[]> {
  const movedBlocks: ScaledBlock[] = [];
  for (const block of sortBlocks(blocks, axis)) {
    const obstacle = block.position[axis] > 0 ? findObstacle(block, movedBlocks, axis) : undefined;
    movedBlocks.push(moveBlock(block, axis, obstacle ? getBlockEnd(obstacle, axis) : 0));
    yield;
  }
  return movedBlocks;
}

function* dropBlocks(blocks: readonly ScaledBlock[]): Steps<ScaledBlock[]> {
  const droppedBlocks: ScaledBlock[] = [];
  for (const block of sortBlocks(blocks, 'z')) {
    droppedBlocks.push(...dropBlock(block, droppedBlocks));
    yield;
  }
  return droppedBlocks;
}

/**
 * Moves non-overlapping blocks toward the origin until every unit rests on the floor or on another
 * unit. Returns them from the bottom up, which is a packing order: nothing is above a unit when it
 * is lowered.
 */
export function* compactBlocks(blocks: readonly ScaledBlock[]): Steps<ScaledBlock[]> {
  const blocksAfterX = yield* slideBlocks(blocks, 'x');
  const blocksAfterY = yield* slideBlocks(blocksAfterX, 'y');
  return sortBlocks(yield* dropBlocks(blocksAfterY), 'z');
}

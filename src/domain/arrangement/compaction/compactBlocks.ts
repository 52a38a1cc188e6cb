import { insertSorted } from '../insertSorted';
import type { Axis, ScaledBlock } from '../problem/types';
import type { Steps } from '../types';
import { dropBlock } from './dropBlock';
import { moveBlock } from './moveBlock';
import {
  findNearestObstacle,
  listObstacles,
  projectBlock,
  type Projection,
  projectSupport,
} from './projections';

const getBottom = (block: ScaledBlock): number => block.position.z;

const sortBlocks = (blocks: readonly ScaledBlock[], axis: Axis): ScaledBlock[] =>
  blocks.slice().sort((a, b) => a.position[axis] - b.position[axis]);

function* slideBlocks(blocks: readonly ScaledBlock[], axis: Axis): Steps<ScaledBlock[]> {
  const movedBlocks: ScaledBlock[] = [];
  const projections: Projection[] = [];
  for (const block of sortBlocks(blocks, axis)) {
    const obstacle = findNearestObstacle(listObstacles(block, projections, axis));
    const movedBlock = moveBlock(block, axis, obstacle?.end ?? 0);
    movedBlocks.push(movedBlock);
    projections.push(projectBlock(movedBlock, axis));
    yield;
  }
  return movedBlocks;
}

function* dropBlocks(blocks: readonly ScaledBlock[]): Steps<ScaledBlock[]> {
  const droppedBlocks: ScaledBlock[] = [];
  const projections: Projection[] = [];
  for (const block of sortBlocks(blocks, 'z')) {
    for (const part of yield* dropBlock(block, projections)) {
      // Splitting can leave thousands of blocks, too many to sort in one step.
      insertSorted(droppedBlocks, part, getBottom);
      projections.push(projectSupport(part));
      yield;
    }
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
  return yield* dropBlocks(blocksAfterY);
}

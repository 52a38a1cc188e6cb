import type { Anchor, Axis, ScaledBlock } from '../problem/types';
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

/** Bounds the steps of the guide and the cost of the diagram. 200 items of any count need about 400. */
export const MAX_BLOCK_COUNT = 450;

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
    if (droppedBlocks.length >= MAX_BLOCK_COUNT) break;
    for (const part of yield* dropBlock(block, projections)) {
      droppedBlocks.push(part);
      projections.push(projectSupport(part));
    }
  }
  return sortBlocks(droppedBlocks, 'z').slice(0, MAX_BLOCK_COUNT);
}

/**
 * Moves non-overlapping blocks toward the origin until every unit rests on the floor or on another
 * unit. Returns them from the bottom up, which is a packing order: nothing is above a unit when it
 * is lowered. Blocks beyond `MAX_BLOCK_COUNT` are left out.
 */
export function* compactBlocks(
  blocks: readonly ScaledBlock[],
  anchor: Anchor,
): Steps<ScaledBlock[]> {
  // These blocks are already adjacent, and sliding would move them off their supports.
  if (anchor === 'origin') return yield* dropBlocks(blocks);

  const blocksAfterX = yield* slideBlocks(blocks, 'x');
  const blocksAfterY = yield* slideBlocks(blocksAfterX, 'y');
  return yield* dropBlocks(blocksAfterY);
}

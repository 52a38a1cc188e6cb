import type { Problem, ScaledBlock } from '../problem/types';
import type { Steps } from '../types';
import { canHold, createBoxSpace, subtractBlock } from './emptySpaces';

const ANY_SIDES = { shortSide: 1, middleSide: 1, longSide: 1 };

/** Places the items from largest to smallest, each as the largest block that a space can hold. */
export function* searchBlocks(problem: Problem, maxIterations: number): Steps<ScaledBlock[]> {
  const blocks: ScaledBlock[] = [];
  let spaces = [createBoxSpace(problem.boxSize)];
  let iterationCount = 0;
  for (const item of problem.items) {
    let remainingCount = item.count;
    while (remainingCount > 0 && iterationCount < maxIterations) {
      let bestBlock: ScaledBlock | undefined;
      let bestCount = 0;
      for (const space of spaces.filter((candidate) => canHold(candidate, item))) {
        for (const unitSize of item.rotations) {
          const x = Math.min(remainingCount, Math.floor((space.maxX - space.minX) / unitSize.x));
          const y = Math.floor(
            Math.min(remainingCount / x, (space.maxY - space.minY) / unitSize.y),
          );
          const z = Math.floor(
            Math.min(remainingCount / (x * y), (space.maxZ - space.minZ) / unitSize.z),
          );
          if (x * y * z <= bestCount) continue;
          bestCount = x * y * z;
          const position = { x: space.minX, y: space.minY, z: space.minZ };
          bestBlock = { item, position, unitSize, unitCounts: { x, y, z } };
        }
      }
      iterationCount += spaces.length;
      yield;
      if (!bestBlock) break;
      blocks.push(bestBlock);
      spaces = subtractBlock(spaces, bestBlock, ANY_SIDES);
      remainingCount -= bestCount;
    }
  }
  return blocks;
}

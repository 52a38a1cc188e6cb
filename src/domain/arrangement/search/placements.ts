import type { Anchor, ScaledBlock, ScaledItem, Triple } from '../problem/types';
import { canHold, getSpaceSize, type Space } from './emptySpaces';
import { listGridPatterns } from './gridPatterns';
import { createPinwheelBlocks, listPinwheelPatterns } from './pinwheelPatterns';
import type { Pattern, Strategy } from './types';

export type Placement = { pattern: Pattern; space: Space; score: number };

// Bounds the branching of the search.
const MAX_PLACEMENT_COUNT = 10;

/** Keeps `placements` in descending order of score, and within `MAX_PLACEMENT_COUNT`. */
const insertPlacement = (placements: Placement[], placement: Placement): void => {
  const lowestKept = placements[MAX_PLACEMENT_COUNT - 1];
  if (lowestKept && placement.score <= lowestKept.score) return;
  if (lowestKept) placements.pop();
  const index = placements.findIndex(({ score }) => score < placement.score);
  placements.splice(index === -1 ? placements.length : index, 0, placement);
};

/** Lists the best ways to place up to `unitCount` units of `item`, by descending score. */
export const listPlacements = (
  item: ScaledItem,
  unitCount: number,
  spaces: readonly Space[],
  strategy: Strategy,
): Placement[] => {
  const smallestSpaces = spaces
    .filter((space) => canHold(space, item))
    .sort((a, b) => a.volume - b.volume)
    .slice(0, strategy.comparedSpaceCount);

  const placements: Placement[] = [];
  for (const space of smallestSpaces) {
    const spaceSize = getSpaceSize(space);
    for (const unitSize of item.rotations) {
      const patterns = listGridPatterns(unitSize, unitCount, spaceSize);
      if (strategy.hasPinwheels) {
        patterns.push(...listPinwheelPatterns(unitSize, unitCount, spaceSize));
      }
      for (const pattern of patterns) {
        const score = strategy.getScore(pattern, spaceSize);
        insertPlacement(placements, { pattern, space, score });
      }
    }
  }
  return placements;
};

/** Filling the box from its corners inward leaves the empty space in one piece. */
const getNearestCornerPosition = (space: Space, size: Triple, boxSize: Triple): Triple => ({
  x: boxSize.x - space.maxX < space.minX ? space.maxX - size.x : space.minX,
  y: boxSize.y - space.maxY < space.minY ? space.maxY - size.y : space.minY,
  z: boxSize.z - space.maxZ < space.minZ ? space.maxZ - size.z : space.minZ,
});

export const createBlocks = (
  item: ScaledItem,
  { pattern, space }: Placement,
  anchor: Anchor,
  boxSize: Triple,
): ScaledBlock[] => {
  const position =
    anchor === 'origin'
      ? { x: space.minX, y: space.minY, z: space.minZ }
      : getNearestCornerPosition(space, pattern.size, boxSize);
  const block = { item, position, unitSize: pattern.unitSize, unitCounts: pattern.unitCounts };
  return pattern.pinwheelAxis ? createPinwheelBlocks(block, pattern.pinwheelAxis) : [block];
};

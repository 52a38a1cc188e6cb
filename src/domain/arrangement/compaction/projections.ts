import { getBlockEnd, OTHER_AXES } from '../problem/geometry';
import { getMaxRoundingError } from '../problem/integerScale';
import type { Axis, ScaledBlock } from '../problem/types';

/** A block seen along one axis: its range on the two other axes, and its far end on that axis. */
export type Projection = {
  firstStart: number;
  firstEnd: number;
  secondStart: number;
  secondEnd: number;
  end: number;
};

export const projectBlock = (block: ScaledBlock, axis: Axis): Projection => {
  const firstAxis = OTHER_AXES[axis][0];
  const secondAxis = OTHER_AXES[axis][1];
  return {
    firstStart: block.position[firstAxis],
    firstEnd: getBlockEnd(block, firstAxis),
    secondStart: block.position[secondAxis],
    secondEnd: getBlockEnd(block, secondAxis),
    end: getBlockEnd(block, axis),
  };
};

/** Projects `block` along z, less a margin: an overlap due to rounding alone supports nothing. */
export const projectSupport = (block: ScaledBlock): Projection => {
  const { firstStart, firstEnd, secondStart, secondEnd, end } = projectBlock(block, 'z');
  return {
    firstStart: firstStart + getMaxRoundingError(firstStart),
    firstEnd: firstEnd - getMaxRoundingError(firstEnd),
    secondStart: secondStart + getMaxRoundingError(secondStart),
    secondEnd: secondEnd - getMaxRoundingError(secondEnd),
    end,
  };
};

/** Returns those of `others`, all projected along `axis`, that are in the path of `block`. */
export const listObstacles = (
  block: ScaledBlock,
  others: readonly Projection[],
  axis: Axis,
): Projection[] => {
  if (block.position[axis] === 0) return [];
  const { firstStart, firstEnd, secondStart, secondEnd } = projectBlock(block, axis);
  return others.filter(
    (other) =>
      other.firstStart < firstEnd &&
      other.firstEnd > firstStart &&
      other.secondStart < secondEnd &&
      other.secondEnd > secondStart,
  );
};

/** Returns the obstacle that a block hits first as it moves toward 0. */
export const findNearestObstacle = (obstacles: readonly Projection[]): Projection | undefined =>
  obstacles.length > 0 ? obstacles.reduce((a, b) => (b.end > a.end ? b : a)) : undefined;

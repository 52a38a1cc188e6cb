import { getBlockEnd, OTHER_AXES } from '../problem/geometry';
import type { Axis, ScaledBlock } from '../problem/types';

/** Returns the first of `others` that `block` would hit as it moves along `axis` toward 0. */
export const findObstacle = (
  block: ScaledBlock,
  others: readonly ScaledBlock[],
  axis: Axis,
): ScaledBlock | undefined => {
  const firstAxis = OTHER_AXES[axis][0];
  const secondAxis = OTHER_AXES[axis][1];
  const firstEnd = getBlockEnd(block, firstAxis);
  const secondEnd = getBlockEnd(block, secondAxis);
  let obstacle: ScaledBlock | undefined;
  for (const other of others) {
    const isInPath =
      other.position[firstAxis] < firstEnd &&
      other.position[secondAxis] < secondEnd &&
      getBlockEnd(other, firstAxis) > block.position[firstAxis] &&
      getBlockEnd(other, secondAxis) > block.position[secondAxis];
    if (isInPath && (!obstacle || getBlockEnd(other, axis) > getBlockEnd(obstacle, axis))) {
      obstacle = other;
    }
  }
  return obstacle;
};

import { AXES, OTHER_AXES } from '../problem/geometry';
import type { Axis, Problem, ScaledItem, Triple } from '../problem/types';

/** The least length that a unit adds to the stack: 0 if some rotation avoids the center line. */
const getStackedLength = (item: ScaledItem, boxSize: Triple, axis: Axis): number => {
  const firstAxis = OTHER_AXES[axis][0];
  const secondAxis = OTHER_AXES[axis][1];
  let length = Infinity;
  for (const size of item.rotations) {
    if (2 * size[firstAxis] <= boxSize[firstAxis]) return 0;
    if (2 * size[secondAxis] <= boxSize[secondAxis]) return 0;
    length = Math.min(length, size[axis]);
  }
  return length;
};

/**
 * A unit that is longer than half the box on two axes crosses the box's center line along the
 * third, wherever it is. No two such units can be side by side, so their lengths on the third axis
 * cannot sum to more than that side of the box.
 */
export const hasStackingProof = ({ boxSize, items }: Problem): boolean =>
  AXES.some(
    (axis) =>
      items.reduce((sum, item) => sum + item.count * getStackedLength(item, boxSize, axis), 0) >
      boxSize[axis],
  );

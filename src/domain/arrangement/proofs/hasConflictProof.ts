import { AXES, getLeastSize, OTHER_AXES } from '../problem/geometry';
import type { Axis, Problem, Triple } from '../problem/types';

type Candidate = { leastSize: Triple; count: number };

// A proof for some of the items holds for all of them. This limit bounds its cost.
const MAX_ITEM_COUNT = 12;

const canBeSideBySide = (a: Triple, b: Triple, boxSize: Triple, stackAxis: Axis): boolean =>
  OTHER_AXES[stackAxis].some((axis) => a[axis] + b[axis] <= boxSize[axis]);

/** Stacks units of `first`, then of each other item that conflicts with all items in the stack. */
const getStackLength = (
  first: Candidate,
  candidates: readonly Candidate[],
  boxSize: Triple,
  axis: Axis,
): number => {
  const stackedSizes: Triple[] = [];
  let length = 0;
  for (const { leastSize, count } of [first, ...candidates.filter((other) => other !== first)]) {
    if (stackedSizes.some((size) => canBeSideBySide(size, leastSize, boxSize, axis))) continue;
    stackedSizes.push(leastSize);
    length += leastSize[axis] * (canBeSideBySide(leastSize, leastSize, boxSize, axis) ? 1 : count);
  }
  return length;
};

/**
 * Two units conflict if, in every rotation, they are too long to be side by side on two axes. They
 * must then be apart on the third. So the lengths on that axis of units that all conflict with each
 * other cannot sum to more than that side of the box.
 *
 * Unlike `hasStackingProof`, this counts a narrow unit that has no room beside the wide ones.
 */
export const hasConflictProof = ({ boxSize, items }: Problem): boolean => {
  const candidates = items
    .slice(0, MAX_ITEM_COUNT)
    .map((item) => ({ leastSize: getLeastSize(item), count: item.count }));
  return AXES.some((axis) =>
    candidates.some((first) => getStackLength(first, candidates, boxSize, axis) > boxSize[axis]),
  );
};

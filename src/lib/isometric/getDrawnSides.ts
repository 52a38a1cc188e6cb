import type { Vector } from '@/domain/arrangement/types';
import type { Dimensions } from '@/domain/records/types';

const MIN_SIDE_RATIO = 1 / 25;

/** Returns the sides of `box`, with any side that would be too short to see lengthened. */
export const getDrawnSides = ({ l, w, h }: Dimensions): Vector => {
  const minSide = Math.max(l, w, h) * MIN_SIDE_RATIO;

  return [Math.max(l, minSide), Math.max(w, minSide), Math.max(h, minSide)];
};

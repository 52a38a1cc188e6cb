import type { Dimensions } from '@/domain/records/types';

const getSideSum = ({ l, w, h }: Dimensions): number => l + w + h;

/** Returns the box that sets the scale of a list's thumbnails. */
export const findLargestBox = (boxes: readonly Dimensions[]): Dimensions | undefined =>
  [...boxes].sort((first, second) => getSideSum(second) - getSideSum(first))[0];

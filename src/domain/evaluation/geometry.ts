import { isGreater } from '@/domain/numbers/decimalArithmetic';
import type { Dimensions } from '@/domain/records/types';

const getMiddleSide = ({ l, w, h }: Dimensions): number =>
  Math.max(Math.min(l, w), Math.min(Math.max(l, w), h));

export const getVolume = ({ l, w, h }: Dimensions): number => l * w * h;

/** Compares the longest, the middle and the shortest sides of `item` and `box`. */
const fitsWhenRotated = (item: Dimensions, box: Dimensions): boolean =>
  !isGreater(Math.max(item.l, item.w, item.h), Math.max(box.l, box.w, box.h)) &&
  !isGreater(getMiddleSide(item), getMiddleSide(box)) &&
  !isGreater(Math.min(item.l, item.w, item.h), Math.min(box.l, box.w, box.h));

export const fitsInAnyOrientation = (item: Dimensions, box: Dimensions): boolean =>
  (item.l <= box.l && item.w <= box.w && item.h <= box.h) || fitsWhenRotated(item, box);

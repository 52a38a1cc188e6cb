import { fitsInAnyOrientation } from '@/domain/evaluation/geometry';
import type { Dimensions } from '@/domain/records/types';

import type { ArrangementItem, Vector } from '../types';
import { getMedian } from './geometry';
import { findIntegerScale, scaleBoxSide, scaleUnitSide } from './integerScale';
import type { Problem, ScaledItem, Triple } from './types';

const MIN_BULK_UNIT_COUNT = 100;

type SortedItem = { itemIndex: number; count: number; sides: Vector };

const sortSides = ({ l, w, h }: Dimensions): Vector => [
  Math.min(l, w, h),
  getMedian(l, w, h),
  Math.max(l, w, h),
];

const listRotations = (short: number, middle: number, long: number, box: Triple): Triple[] => {
  const rotations: Triple[] = [];
  const addRotations = (longer: number, shorter: number, z: number): void => {
    if (z > box.z) return;
    if (longer <= box.x && shorter <= box.y) rotations.push({ x: longer, y: shorter, z });
    if (longer === shorter) return;
    if (shorter <= box.x && longer <= box.y) rotations.push({ x: shorter, y: longer, z });
  };

  addRotations(long, middle, short);
  if (middle !== short) addRotations(long, short, middle);
  if (long !== middle) addRotations(middle, short, long);
  return rotations;
};

const scaleItem = (item: SortedItem, scale: number, boxSize: Triple): ScaledItem => {
  const shortSide = scaleUnitSide(item.sides[0], scale);
  const middleSide = scaleUnitSide(item.sides[1], scale);
  const longSide = scaleUnitSide(item.sides[2], scale);
  return {
    itemIndex: item.itemIndex,
    count: item.count,
    unitVolume: shortSide * middleSide * longSide,
    shortSide,
    middleSide,
    longSide,
    originalSides: item.sides,
    rotations: listRotations(shortSide, middleSide, longSide, boxSize),
  };
};

export const createProblem = (box: Dimensions, items: readonly ArrangementItem[]): Problem => {
  const fittingItems: SortedItem[] = [];
  const unitSides: number[] = [];
  let unitCount = 0;
  items.forEach((item, itemIndex) => {
    if (!fitsInAnyOrientation(item, box)) return;
    fittingItems.push({ itemIndex, count: item.count, sides: sortSides(item) });
    unitSides.push(item.l, item.w, item.h);
    unitCount += item.count;
  });

  const scale = findIntegerScale(unitSides, Math.max(box.l, box.w, box.h));
  const boxSize = {
    x: scaleBoxSide(box.l, scale),
    y: scaleBoxSide(box.w, scale),
    z: scaleBoxSide(box.h, scale),
  };
  return {
    scale,
    boxSize,
    items: fittingItems
      .map((item) => scaleItem(item, scale, boxSize))
      .sort((a, b) => b.unitVolume - a.unitVolume || a.itemIndex - b.itemIndex),
    hasOversizedItem: fittingItems.length < items.length,
    isBulk: unitCount >= MIN_BULK_UNIT_COUNT,
  };
};

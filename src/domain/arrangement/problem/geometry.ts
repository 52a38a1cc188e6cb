import type { Axis, ScaledBlock, ScaledItem, Triple } from './types';

export const AXES: readonly Axis[] = ['x', 'y', 'z'];

export const OTHER_AXES: Record<Axis, readonly [Axis, Axis]> = {
  x: ['y', 'z'],
  y: ['x', 'z'],
  z: ['x', 'y'],
};

export const getVolume = (size: Triple): number => size.x * size.y * size.z;

export const getTotalVolume = (items: readonly ScaledItem[]): number =>
  items.reduce((sum, item) => sum + item.unitVolume * item.count, 0);

export const getBlockEnd = (block: ScaledBlock, axis: Axis): number =>
  block.position[axis] + block.unitSize[axis] * block.unitCounts[axis];

const getLeastLength = ({ rotations }: ScaledItem, axis: Axis): number => {
  let length = Infinity;
  for (const size of rotations) length = Math.min(length, size[axis]);
  return length;
};

/** The shortest that a unit can be on each axis, over all of its rotations. */
export const getLeastSize = (item: ScaledItem): Triple => ({
  x: getLeastLength(item, 'x'),
  y: getLeastLength(item, 'y'),
  z: getLeastLength(item, 'z'),
});

export const getMedian = (first: number, second: number, third: number): number =>
  first < second
    ? Math.max(first, Math.min(second, third))
    : Math.max(second, Math.min(first, third));

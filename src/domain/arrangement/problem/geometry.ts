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

export const getMedian = (first: number, second: number, third: number): number =>
  first < second
    ? Math.max(first, Math.min(second, third))
    : Math.max(second, Math.min(first, third));

import { getBlockEnd, getMedian } from '../problem/geometry';
import type { ScaledBlock, SortedSides, Triple } from '../problem/types';

type Bounds = {
  minX: number;
  minY: number;
  minZ: number;
  maxX: number;
  maxY: number;
  maxZ: number;
};

/** An empty cuboid that cannot grow in any direction. Spaces overlap each other. */
export type Space = Bounds & SortedSides & { volume: number };

// Bounds the cost of one placement. Only plans of dozens of items reach it.
const MAX_SPACE_COUNT = 48;

const createSpace = (
  minX: number,
  minY: number,
  minZ: number,
  maxX: number,
  maxY: number,
  maxZ: number,
): Space => {
  const x = maxX - minX;
  const y = maxY - minY;
  const z = maxZ - minZ;
  const shortSide = Math.min(x, y, z);
  const longSide = Math.max(x, y, z);
  const middleSide = getMedian(x, y, z);
  return { minX, minY, minZ, maxX, maxY, maxZ, shortSide, middleSide, longSide, volume: x * y * z };
};

export const createBoxSpace = ({ x, y, z }: Triple): Space => createSpace(0, 0, 0, x, y, z);

export const getSpaceSize = (space: Space): Triple => ({
  x: space.maxX - space.minX,
  y: space.maxY - space.minY,
  z: space.maxZ - space.minZ,
});

export const canHold = (space: SortedSides, unit: SortedSides): boolean =>
  unit.shortSide <= space.shortSide &&
  unit.middleSide <= space.middleSide &&
  unit.longSide <= space.longSide;

const compareByDescendingVolume = (a: Space, b: Space): number => b.volume - a.volume;

const hasOverlap = (a: Bounds, b: Bounds): boolean =>
  a.minX < b.maxX &&
  b.minX < a.maxX &&
  a.minY < b.maxY &&
  b.minY < a.maxY &&
  a.minZ < b.maxZ &&
  b.minZ < a.maxZ;

const isInsideAny = (inner: Bounds, spaces: readonly Space[]): boolean =>
  spaces.some(
    (outer) =>
      outer.minX <= inner.minX &&
      outer.maxX >= inner.maxX &&
      outer.minY <= inner.minY &&
      outer.maxY >= inner.maxY &&
      outer.minZ <= inner.minZ &&
      outer.maxZ >= inner.maxZ,
  );

/**
 * Adds the part of `space` on each of the six sides of `used`, if it is `minSide` thick. Without
 * `hasOverhangs`, the part above `used` is limited to its footprint.
 */
const addRemainders = (
  parts: Space[],
  space: Space,
  used: Bounds,
  minSide: number,
  hasOverhangs: boolean,
): void => {
  const { minX, minY, minZ, maxX, maxY, maxZ } = space;
  if (used.minX - minX >= minSide) parts.push(createSpace(minX, minY, minZ, used.minX, maxY, maxZ));
  if (maxX - used.maxX >= minSide) parts.push(createSpace(used.maxX, minY, minZ, maxX, maxY, maxZ));
  if (used.minY - minY >= minSide) parts.push(createSpace(minX, minY, minZ, maxX, used.minY, maxZ));
  if (maxY - used.maxY >= minSide) parts.push(createSpace(minX, used.maxY, minZ, maxX, maxY, maxZ));
  if (used.minZ - minZ >= minSide) parts.push(createSpace(minX, minY, minZ, maxX, maxY, used.minZ));
  if (maxZ - used.maxZ >= minSide) {
    const base = hasOverhangs ? space : used;
    parts.push(createSpace(base.minX, base.minY, used.maxZ, base.maxX, base.maxY, maxZ));
  }
};

/** Returns the spaces left around `block`, without those too small for `smallestSides`. */
export const subtractBlock = (
  spaces: readonly Space[],
  block: ScaledBlock,
  smallestSides: SortedSides,
  hasOverhangs: boolean,
): Space[] => {
  const used = {
    minX: block.position.x,
    minY: block.position.y,
    minZ: block.position.z,
    maxX: getBlockEnd(block, 'x'),
    maxY: getBlockEnd(block, 'y'),
    maxZ: getBlockEnd(block, 'z'),
  };
  const result: Space[] = [];
  const parts: Space[] = [];
  for (const space of spaces) {
    if (hasOverlap(space, used)) {
      addRemainders(parts, space, used, smallestSides.shortSide, hasOverhangs);
    } else if (canHold(space, smallestSides)) {
      result.push(space);
    }
  }

  // A part can only be inside a larger space, so the larger parts are added first.
  for (const part of parts.sort(compareByDescendingVolume)) {
    if (canHold(part, smallestSides) && !isInsideAny(part, result)) result.push(part);
  }
  return result.length > MAX_SPACE_COUNT
    ? result.sort(compareByDescendingVolume).slice(0, MAX_SPACE_COUNT)
    : result;
};

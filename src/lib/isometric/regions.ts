import type { Vector } from '@/domain/arrangement/types';

import { AXES, type Axis, type Cuboid, replaceComponent, TOLERANCE } from './cuboids';

/**
 * A convex area or a line segment of the picture, as a range of each of the three isometric
 * coordinates x - y, y - z and z - x. They are constant along a line of sight and sum to 0.
 * Every projected edge lies at a constant value of one of them, so clipping only narrows ranges.
 */
export type Region = { min: Vector; max: Vector };

export const projectCuboid = ({ min, max }: Cuboid): Region => ({
  min: [min[0] - max[1], min[1] - max[2], min[2] - max[0]],
  max: [max[0] - min[1], max[1] - min[2], max[2] - min[0]],
});

/** Narrows each range to the values that the other two ranges allow. */
const tightenRegion = ({ min, max }: Region): Region => ({
  min: [
    Math.max(min[0], -max[1] - max[2]),
    Math.max(min[1], -max[0] - max[2]),
    Math.max(min[2], -max[0] - max[1]),
  ],
  max: [
    Math.min(max[0], -min[1] - min[2]),
    Math.min(max[1], -min[0] - min[2]),
    Math.min(max[2], -min[0] - min[1]),
  ],
});

const splitRegion = (region: Region, axis: Axis, coordinate: number): [Region, Region] => [
  tightenRegion({ min: region.min, max: replaceComponent(region.max, axis, coordinate) }),
  tightenRegion({ min: replaceComponent(region.min, axis, coordinate), max: region.max }),
];

/** Regions that only touch do not overlap. */
export const isOverlapping = (region: Region, other: Region): boolean =>
  region.min[0] < other.max[0] - TOLERANCE &&
  region.max[0] > other.min[0] + TOLERANCE &&
  region.min[1] < other.max[1] - TOLERANCE &&
  region.max[1] > other.min[1] + TOLERANCE &&
  region.min[2] < other.max[2] - TOLERANCE &&
  region.max[2] > other.min[2] + TOLERANCE;

const subtractRegion = (region: Region, occluder: Region): Region[] => {
  if (!isOverlapping(region, occluder)) return [region];

  const fragments: Region[] = [];
  let remainder = region;

  for (const axis of AXES) {
    if (remainder.min[axis] < occluder.min[axis] - TOLERANCE) {
      const [lower, upper] = splitRegion(remainder, axis, occluder.min[axis]);
      fragments.push(lower);
      remainder = upper;
    }
    if (remainder.max[axis] > occluder.max[axis] + TOLERANCE) {
      const [lower, upper] = splitRegion(remainder, axis, occluder.max[axis]);
      fragments.push(upper);
      remainder = lower;
    }
  }

  return fragments;
};

/** Returns the disjoint fragments of `region` that none of `occluders` covers. */
export const subtractRegions = (region: Region, occluders: readonly Region[]): Region[] => {
  let fragments = [region];

  for (const occluder of occluders) {
    fragments = fragments.flatMap((fragment) => subtractRegion(fragment, occluder));
    if (fragments.length === 0) break;
  }

  return fragments;
};

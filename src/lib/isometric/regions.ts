import { type Cuboid, TOLERANCE } from './cuboids';

/**
 * A convex area or a line segment of the picture, as a range of each of the three isometric
 * coordinates a = x - y, b = y - z and c = z - x. They are constant along a line of sight and sum
 * to 0. Every projected edge lies at a constant value of one of them, so clipping only narrows ranges.
 */
export type Region = {
  minA: number;
  maxA: number;
  minB: number;
  maxB: number;
  minC: number;
  maxC: number;
};

// Below `TOLERANCE`, so that the intersection of overlapping regions always has edges.
const MIN_EDGE_LENGTH = TOLERANCE / 10;

export const projectCuboid = ({ min, max }: Cuboid): Region => ({
  minA: min[0] - max[1],
  maxA: max[0] - min[1],
  minB: min[1] - max[2],
  maxB: max[1] - min[2],
  minC: min[2] - max[0],
  maxC: max[2] - min[0],
});

/** Narrows each range to the values that the other two ranges allow. */
export const createRegion = (
  minA: number,
  maxA: number,
  minB: number,
  maxB: number,
  minC: number,
  maxC: number,
): Region => ({
  minA: Math.max(minA, -maxB - maxC),
  maxA: Math.min(maxA, -minB - minC),
  minB: Math.max(minB, -maxA - maxC),
  maxB: Math.min(maxB, -minA - minC),
  minC: Math.max(minC, -maxA - maxB),
  maxC: Math.min(maxC, -minA - minB),
});

/**
 * Whether a region has an edge at `bound`, and not only a vertex. The other two parameters are the
 * opposite bounds of the other coordinates: `maxB` and `maxC` for `minA`.
 */
export const isEdge = (bound: number, firstOpposite: number, secondOpposite: number): boolean =>
  Math.abs(bound + firstOpposite + secondOpposite) > MIN_EDGE_LENGTH;

/** Regions that only touch do not overlap. */
export const isOverlapping = (region: Region, other: Region): boolean =>
  other.maxA - region.minA > TOLERANCE &&
  region.maxA - other.minA > TOLERANCE &&
  other.maxB - region.minB > TOLERANCE &&
  region.maxB - other.minB > TOLERANCE &&
  other.maxC - region.minC > TOLERANCE &&
  region.maxC - other.minC > TOLERANCE;

/** `region` and `other` must overlap. */
const intersectRegions = (region: Region, other: Region): Region =>
  createRegion(
    Math.max(region.minA, other.minA),
    Math.min(region.maxA, other.maxA),
    Math.max(region.minB, other.minB),
    Math.min(region.maxB, other.maxB),
    Math.max(region.minC, other.minC),
    Math.min(region.maxC, other.maxC),
  );

/** Returns the parts of `region` that lie in `areas`. */
export const clipRegion = (region: Region, areas: readonly Region[]): Region[] =>
  areas.filter((area) => isOverlapping(region, area)).map((area) => intersectRegions(region, area));

/**
 * Adds the part of `region` beyond each edge of its intersection with `occluder`. A cut at a bound
 * that is only a vertex would divide the region without need.
 */
const addUncoveredParts = (parts: Region[], region: Region, occluder: Region): void => {
  const { minA, maxA, minB, maxB, minC, maxC } = intersectRegions(region, occluder);
  let rest = region;
  if (minA - rest.minA > TOLERANCE && isEdge(minA, maxB, maxC)) {
    parts.push(createRegion(rest.minA, minA, rest.minB, rest.maxB, rest.minC, rest.maxC));
    rest = createRegion(minA, rest.maxA, rest.minB, rest.maxB, rest.minC, rest.maxC);
  }
  if (rest.maxA - maxA > TOLERANCE && isEdge(maxA, minB, minC)) {
    parts.push(createRegion(maxA, rest.maxA, rest.minB, rest.maxB, rest.minC, rest.maxC));
    rest = createRegion(rest.minA, maxA, rest.minB, rest.maxB, rest.minC, rest.maxC);
  }
  if (minB - rest.minB > TOLERANCE && isEdge(minB, maxA, maxC)) {
    parts.push(createRegion(rest.minA, rest.maxA, rest.minB, minB, rest.minC, rest.maxC));
    rest = createRegion(rest.minA, rest.maxA, minB, rest.maxB, rest.minC, rest.maxC);
  }
  if (rest.maxB - maxB > TOLERANCE && isEdge(maxB, minA, minC)) {
    parts.push(createRegion(rest.minA, rest.maxA, maxB, rest.maxB, rest.minC, rest.maxC));
    rest = createRegion(rest.minA, rest.maxA, rest.minB, maxB, rest.minC, rest.maxC);
  }
  if (minC - rest.minC > TOLERANCE) {
    parts.push(createRegion(rest.minA, rest.maxA, rest.minB, rest.maxB, rest.minC, minC));
  }
  if (rest.maxC - maxC > TOLERANCE) {
    parts.push(createRegion(rest.minA, rest.maxA, rest.minB, rest.maxB, maxC, rest.maxC));
  }
};

/** Returns the disjoint parts of `regions` that `occluder` does not cover. */
export const subtractRegion = (regions: readonly Region[], occluder: Region): Region[] => {
  const parts: Region[] = [];
  for (const region of regions) {
    if (isOverlapping(region, occluder)) addUncoveredParts(parts, region, occluder);
    else parts.push(region);
  }

  return parts;
};

export const getBoundingRegion = (regions: readonly Region[]): Region => ({
  minA: Math.min(...regions.map((region) => region.minA)),
  maxA: Math.max(...regions.map((region) => region.maxA)),
  minB: Math.min(...regions.map((region) => region.minB)),
  maxB: Math.max(...regions.map((region) => region.maxB)),
  minC: Math.min(...regions.map((region) => region.minC)),
  maxC: Math.max(...regions.map((region) => region.maxC)),
});

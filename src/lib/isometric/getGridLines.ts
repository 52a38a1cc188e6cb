import type { Vector } from '@/domain/arrangement/types';

import { type Axis, type FaceName, TOLERANCE } from './cuboids';
import { createRegion, type Region } from './regions';

/** In view units. Denser lines would merge into a dark area. */
const MIN_LINE_SPACING = 4;

/** One of the three isometric coordinates. It is constant along one family of parallel lines. */
type Coordinate = {
  getMin: (region: Region) => number;
  getMax: (region: Region) => number;
  sliceRegion: (region: Region, value: number) => Region;
};

const A: Coordinate = {
  getMin: (region) => region.minA,
  getMax: (region) => region.maxA,
  sliceRegion: ({ minB, maxB, minC, maxC }, a) => createRegion(a, a, minB, maxB, minC, maxC),
};

const B: Coordinate = {
  getMin: (region) => region.minB,
  getMax: (region) => region.maxB,
  sliceRegion: ({ minA, maxA, minC, maxC }, b) => createRegion(minA, maxA, b, b, minC, maxC),
};

const C: Coordinate = {
  getMin: (region) => region.minC,
  getMax: (region) => region.maxC,
  sliceRegion: ({ minA, maxA, minB, maxB }, c) => createRegion(minA, maxA, minB, maxB, c, c),
};

/** The two axes of each face, with the isometric coordinate that depends on only that axis there. */
const FACE_COORDINATES: Record<FaceName, { axis: Axis; coordinate: Coordinate }[]> = {
  right: [
    { axis: 1, coordinate: A },
    { axis: 2, coordinate: C },
  ],
  left: [
    { axis: 0, coordinate: A },
    { axis: 2, coordinate: B },
  ],
  top: [
    { axis: 0, coordinate: C },
    { axis: 1, coordinate: B },
  ],
};

/** Returns the unit boundaries: both ends, and every nth one between if the units are thin. */
const listBoundaries = (min: number, max: number, unitCount: number): number[] => {
  const unitLength = (max - min) / unitCount;
  const stride = Math.ceil(MIN_LINE_SPACING / unitLength);
  const intervalCount = Math.floor(unitCount / stride);
  const boundaries = [min, max];
  for (let index = 1; index < intervalCount; index++) {
    boundaries.push(min + Math.round((index * unitCount) / intervalCount) * unitLength);
  }

  return boundaries;
};

const hasLength = (line: Region): boolean =>
  line.maxA - line.minA > TOLERANCE || line.maxB - line.minB > TOLERANCE;

/** Returns the outline of `face` and the lines between its units, within `visibleAreas`. */
export const getGridLines = (
  name: FaceName,
  face: Region,
  unitCounts: Vector,
  visibleAreas: readonly Region[],
): Region[] => {
  const lines: Region[] = [];
  for (const { axis, coordinate } of FACE_COORDINATES[name]) {
    const { getMin, getMax, sliceRegion } = coordinate;
    const boundaries = listBoundaries(getMin(face), getMax(face), unitCounts[axis]);
    for (const area of visibleAreas) {
      const min = getMin(area) - TOLERANCE;
      const max = getMax(area) + TOLERANCE;
      for (const boundary of boundaries) {
        if (boundary >= min && boundary <= max) lines.push(sliceRegion(area, boundary));
      }
    }
  }

  return lines.filter(hasLength);
};

import type { Vector } from '@/domain/arrangement/types';

import type { Cuboid } from './cuboids';
import { projectCuboid, type Region } from './regions';

const COS_30_DEGREES = Math.sqrt(3) / 2;

type Bounds = { x: number; y: number; width: number; height: number };

const roundCoordinate = (value: number): number => Math.round(value * 100) / 100;

/** `a` is the isometric coordinate x - y, and `b` is y - z. */
const formatPoint = (a: number, b: number): string =>
  `${roundCoordinate(a * COS_30_DEGREES)} ${roundCoordinate(b + a / 2)}`;

const formatRegion = ({ min, max }: Region): string => {
  // A region with fewer than six vertices repeats some of these.
  const vertices = new Set([
    formatPoint(max[0], min[1]),
    formatPoint(max[0], -max[0] - min[2]),
    formatPoint(-max[1] - min[2], max[1]),
    formatPoint(min[0], max[1]),
    formatPoint(min[0], -min[0] - max[2]),
    formatPoint(-min[1] - max[2], min[1]),
  ]);

  // Closing a line segment would trace it twice and fill the gaps of a dashed stroke.
  return `M${[...vertices].join('L')}${vertices.size > 2 ? 'Z' : ''}`;
};

export const formatRegionPath = (regions: readonly Region[]): string =>
  regions.map(formatRegion).join('');

export const formatCuboidPath = (...cuboids: Cuboid[]): string =>
  formatRegionPath(cuboids.map(projectCuboid));

/** Returns the picture's bounding rectangle for a cuboid from the origin to `size`. */
export const getProjectedBounds = ([l, w, h]: Vector): Bounds => ({
  x: -w * COS_30_DEGREES,
  y: -h,
  width: (l + w) * COS_30_DEGREES,
  height: (l + w) / 2 + h,
});

/** Returns an SVG `viewBox` of `width` × `height` with `bounds` at its center. */
export const formatViewBox = (bounds: Bounds, width: number, height: number): string =>
  [bounds.x + (bounds.width - width) / 2, bounds.y + (bounds.height - height) / 2, width, height]
    .map(roundCoordinate)
    .join(' ');

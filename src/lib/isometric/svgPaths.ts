import type { Vector } from '@/domain/arrangement/types';

import { type Cuboid, TOLERANCE } from './cuboids';
import { isEdge, projectCuboid, type Region } from './regions';

const COS_30_DEGREES = Math.sqrt(3) / 2;

type Bounds = { x: number; y: number; width: number; height: number };

const roundCoordinate = (value: number): number => Math.round(value * 100) / 100;

/** `a` is the isometric coordinate x - y, and `b` is y - z. */
const formatPoint = (a: number, b: number): string =>
  `${roundCoordinate(a * COS_30_DEGREES)} ${roundCoordinate(b + a / 2)}`;

/** Along a line, `a` and `b` change in opposite directions only if `c` is constant. */
const formatLine = ({ minA, maxA, minB, maxB, minC, maxC }: Region): string =>
  maxC - minC > TOLERANCE
    ? `M${formatPoint(minA, minB)}L${formatPoint(maxA, maxB)}`
    : `M${formatPoint(minA, maxB)}L${formatPoint(maxA, minB)}`;

/** Visits the six edges in turn, and omits those that have no length. */
const formatArea = ({ minA, maxA, minB, maxB, minC, maxC }: Region): string => {
  let path = `M${formatPoint(maxA, minB)}`;
  if (isEdge(maxA, minB, minC)) path += `L${formatPoint(maxA, -maxA - minC)}`;
  if (isEdge(minC, maxA, maxB)) path += `L${formatPoint(-maxB - minC, maxB)}`;
  if (isEdge(maxB, minA, minC)) path += `L${formatPoint(minA, maxB)}`;
  if (isEdge(minA, maxB, maxC)) path += `L${formatPoint(minA, -minA - maxC)}`;
  if (isEdge(maxC, minA, minB)) path += `L${formatPoint(-minB - maxC, minB)}`;

  return `${path}Z`;
};

export const formatLinePath = (lines: readonly Region[]): string => lines.map(formatLine).join('');

export const formatAreaPath = (areas: readonly Region[]): string => areas.map(formatArea).join('');

export const formatCuboidPath = (...cuboids: Cuboid[]): string =>
  formatAreaPath(cuboids.map(projectCuboid));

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

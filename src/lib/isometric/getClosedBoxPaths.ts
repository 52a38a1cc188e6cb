import type { Dimensions } from '@/domain/records/types';

import { createVector, type Cuboid, FACE_AXES, type FaceName, getNearFace } from './cuboids';
import { getDrawnSides } from './getDrawnSides';
import { projectCuboid } from './regions';
import { formatCuboidPath, formatLinePath, formatViewBox, getProjectedBounds } from './svgPaths';

const TAPE_WIDTH_RATIO = 0.2;
const TAPE_END_RATIO = 0.35;

type ClosedBoxPaths = Record<FaceName | 'edges' | 'tape' | 'seam' | 'viewBox', string>;

/** Returns the side of the smallest square that holds the picture of `box`, in the box's unit. */
export const getProjectedExtent = (box: Dimensions): number => {
  const { width, height } = getProjectedBounds(getDrawnSides(box));

  return Math.max(width, height);
};

/** Returns SVG paths of a taped box, `extent` across, centered in a square of `viewSize`. */
export const getClosedBoxPaths = (
  box: Dimensions,
  extent: number,
  viewSize: number,
): ClosedBoxPaths => {
  const sides = getDrawnSides(box);
  const scale = extent / getProjectedExtent(box);
  const size = createVector((axis) => sides[axis] * scale);
  const [l, w, h] = size;
  const cuboid: Cuboid = { min: [0, 0, 0], max: size };
  const tape: Cuboid = {
    min: [0, (w * (1 - TAPE_WIDTH_RATIO)) / 2, h - Math.min(h, w) * TAPE_END_RATIO],
    max: [l, (w * (1 + TAPE_WIDTH_RATIO)) / 2, h],
  };
  const top = formatCuboidPath(getNearFace(cuboid, FACE_AXES.top));
  const left = formatCuboidPath(getNearFace(cuboid, FACE_AXES.left));
  const right = formatCuboidPath(getNearFace(cuboid, FACE_AXES.right));

  return {
    top,
    left,
    right,
    edges: top + left + right,
    tape: formatCuboidPath(getNearFace(tape, FACE_AXES.top), getNearFace(tape, FACE_AXES.right)),
    seam: formatLinePath([projectCuboid({ min: [0, w / 2, h], max: [l, w / 2, h] })]),
    viewBox: formatViewBox(getProjectedBounds(size), viewSize, viewSize),
  };
};

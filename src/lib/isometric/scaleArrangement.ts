import type { Block, Vector } from '@/domain/arrangement/types';
import type { Dimensions } from '@/domain/records/types';

import { createVector } from './cuboids';
import { getDrawnSides } from './getDrawnSides';
import { getProjectedBounds } from './svgPaths';

/** Converts `box` and `blocks` to view units, in which the picture of the box is `height` tall. */
export const scaleArrangement = (
  box: Dimensions,
  blocks: readonly Block[],
  height: number,
): { size: Vector; blocks: Block[] } => {
  const sides: Vector = [box.l, box.w, box.h];
  const drawnSides = getDrawnSides(box);
  const scale = height / getProjectedBounds(drawnSides).height;
  const scaleVector = (vector: Vector): Vector =>
    createVector((axis) => (vector[axis] / sides[axis]) * drawnSides[axis] * scale);

  return {
    size: scaleVector(sides),
    blocks: blocks.map((block) => ({
      ...block,
      position: scaleVector(block.position),
      unitSize: scaleVector(block.unitSize),
    })),
  };
};

import type { Vector } from '@/domain/arrangement/types';

import { type Cuboid, FACE_AXES, getFarFace, getNearFace } from './cuboids';
import { formatCuboidPath } from './svgPaths';

type OpenBoxPaths = Record<'floor' | 'leftWall' | 'rightWall' | 'nearEdges', string>;

/** Returns SVG paths of the inside of a box, and of the edges of its two transparent near walls. */
export const getOpenBoxPaths = (size: Vector): OpenBoxPaths => {
  const cuboid: Cuboid = { min: [0, 0, 0], max: size };

  // A far wall is on the opposite side of the picture from the near face of the same axis.
  return {
    floor: formatCuboidPath(getFarFace(cuboid, FACE_AXES.top)),
    leftWall: formatCuboidPath(getFarFace(cuboid, FACE_AXES.right)),
    rightWall: formatCuboidPath(getFarFace(cuboid, FACE_AXES.left)),
    nearEdges: formatCuboidPath(
      getNearFace(cuboid, FACE_AXES.left),
      getNearFace(cuboid, FACE_AXES.right),
    ),
  };
};

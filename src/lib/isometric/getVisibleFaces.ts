import type { Block } from '@/domain/arrangement/types';
import { getBlockEnd } from '@/domain/guide/getBlockEnd';

import { FACE_AXES, FACE_NAMES, type FaceName, getNearFace, isNearer } from './cuboids';
import { getGridLines } from './getGridLines';
import { isOverlapping, projectCuboid, type Region, subtractRegions } from './regions';

export type VisibleFace = {
  blockIndex: number;
  itemIndex: number;
  name: FaceName;
  areas: Region[];
  lines: Region[];
};

/**
 * Returns the parts of each block's faces and grid lines that no other block hides.
 *
 * Three blocks can hide each other in a cycle, so a back-to-front order does not always exist.
 * The returned areas are disjoint: they can be drawn in any order, and as one path per color.
 */
export const getVisibleFaces = (blocks: readonly Block[]): VisibleFace[] => {
  const solids = blocks.map((block) => {
    const cuboid = { min: block.position, max: getBlockEnd(block) };

    return { block, cuboid, silhouette: projectCuboid(cuboid) };
  });

  return solids.flatMap(({ block, cuboid, silhouette }, blockIndex) => {
    const occluders = solids
      .filter((other) => isOverlapping(other.silhouette, silhouette))
      .filter((other) => isNearer(other.cuboid, cuboid))
      .map((other) => other.silhouette);

    return FACE_NAMES.flatMap((name) => {
      const face = getNearFace(cuboid, FACE_AXES[name]);
      const areas = subtractRegions(projectCuboid(face), occluders);
      if (areas.length === 0) return [];

      const lines = getGridLines(block, face, FACE_AXES[name]).flatMap((line) =>
        subtractRegions(projectCuboid(line), occluders),
      );

      return { blockIndex, itemIndex: block.itemIndex, name, areas, lines };
    });
  });
};

import type { Block, Vector } from '@/domain/arrangement/types';
import { getBlockEnd } from '@/domain/guide/getBlockEnd';

import { FACE_AXES, FACE_NAMES, type FaceName, getNearFace } from './cuboids';
import { getGridLines } from './getGridLines';
import { clipRegion, projectCuboid, type Region } from './regions';
import { removeHiddenParts } from './removeHiddenParts';

// With more blocks than this, only their outlines are drawn: unit lines would make them illegible.
const MAX_GRID_BLOCK_COUNT = 100;
const ONE_UNIT: Vector = [1, 1, 1];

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
  const solids = blocks.map((block, blockIndex) => {
    const cuboid = { min: block.position, max: getBlockEnd(block) };
    const silhouette = projectCuboid(cuboid);

    return { block, blockIndex, cuboid, silhouette, visibleParts: [silhouette] };
  });

  const hasUnitLines = blocks.length <= MAX_GRID_BLOCK_COUNT;
  const faces: VisibleFace[] = [];
  for (const { block, blockIndex, cuboid, visibleParts } of removeHiddenParts(solids)) {
    for (const name of FACE_NAMES) {
      const face = projectCuboid(getNearFace(cuboid, FACE_AXES[name]));
      const areas = clipRegion(face, visibleParts);
      if (areas.length === 0) continue;

      const lines = getGridLines(name, face, hasUnitLines ? block.unitCounts : ONE_UNIT, areas);
      faces.push({ blockIndex, itemIndex: block.itemIndex, name, areas, lines });
    }
  }

  return faces;
};

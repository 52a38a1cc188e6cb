import type { Block, Vector } from '@/domain/arrangement/types';

/** Returns the corner of `block` that is farthest from the origin. */
export const getBlockEnd = ({ position, unitSize, unitCounts }: Block): Vector => [
  position[0] + unitSize[0] * unitCounts[0],
  position[1] + unitSize[1] * unitCounts[1],
  position[2] + unitSize[2] * unitCounts[2],
];

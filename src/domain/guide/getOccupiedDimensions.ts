import type { Block } from '@/domain/arrangement/types';
import { removeFloatError } from '@/domain/numbers/decimalArithmetic';
import type { Dimensions } from '@/domain/records/types';

import { getBlockEnd } from './getBlockEnd';

const getExtent = (blocks: readonly Block[], axis: 0 | 1 | 2): number => {
  if (blocks.length === 0) return 0;

  const start = Math.min(...blocks.map((block) => block.position[axis]));
  const end = Math.max(...blocks.map((block) => getBlockEnd(block)[axis]));

  return removeFloatError(end - start);
};

/** Returns the size of the bounding box of `blocks`. Every side is 0 if there are none. */
export const getOccupiedDimensions = (blocks: readonly Block[]): Dimensions => ({
  l: getExtent(blocks, 0),
  w: getExtent(blocks, 1),
  h: getExtent(blocks, 2),
});

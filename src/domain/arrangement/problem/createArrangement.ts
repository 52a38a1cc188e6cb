import type { Arrangement, ArrangementItem, Block, Vector } from '../types';
import type { ScaledBlock, ScaledItem, Triple } from './types';

/** Puts the item's own sides in the order of `unitSize`, so that no rounding reaches the caller. */
const getOriginalSize = (item: ScaledItem, { x, y, z }: Triple): Vector => {
  const [short, middle, long] = item.originalSides;
  if (x <= y && x <= z) return y <= z ? [short, middle, long] : [short, long, middle];
  if (y <= z) return x <= z ? [middle, short, long] : [long, short, middle];
  return x <= y ? [middle, long, short] : [long, middle, short];
};

const unscaleBlock = (block: ScaledBlock, scale: number): Block => {
  const { item, position, unitSize, unitCounts } = block;
  return {
    itemIndex: item.itemIndex,
    position: [position.x / scale, position.y / scale, position.z / scale],
    unitSize: getOriginalSize(item, unitSize),
    unitCounts: [unitCounts.x, unitCounts.y, unitCounts.z],
  };
};

/** Converts `scaledBlocks` to the caller's unit. `hasProof` decides the status if units are left. */
export const createArrangement = (
  items: readonly ArrangementItem[],
  scaledBlocks: readonly ScaledBlock[],
  scale: number,
  hasProof: boolean,
): Arrangement => {
  const remainders = items.map(({ count }, itemIndex) => ({ itemIndex, count }));
  for (const block of scaledBlocks) {
    const remainder = remainders[block.item.itemIndex];
    if (remainder) remainder.count -= block.unitCounts.x * block.unitCounts.y * block.unitCounts.z;
  }

  const unplacedItems = remainders.filter(({ count }) => count > 0);
  const incompleteStatus = hasProof ? 'infeasible' : 'unknown';
  return {
    status: unplacedItems.length === 0 ? 'feasible' : incompleteStatus,
    blocks: scaledBlocks.map((block) => unscaleBlock(block, scale)),
    unplacedItems,
  };
};

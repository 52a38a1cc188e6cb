import type { Arrangement, ArrangementItem, Block, UnplacedItem } from '../types';
import type { ScaledBlock, ScaledItem } from './types';

const getOriginalSide = (item: ScaledItem, scaledSide: number): number => {
  if (scaledSide === item.shortSide) return item.originalSides[0];
  return scaledSide === item.middleSide ? item.originalSides[1] : item.originalSides[2];
};

const unscaleBlock = (block: ScaledBlock, scale: number): Block => {
  const { item, position, unitSize, unitCounts } = block;
  return {
    itemIndex: item.itemIndex,
    position: [position.x / scale, position.y / scale, position.z / scale],
    unitSize: [
      getOriginalSide(item, unitSize.x),
      getOriginalSide(item, unitSize.y),
      getOriginalSide(item, unitSize.z),
    ],
    unitCounts: [unitCounts.x, unitCounts.y, unitCounts.z],
  };
};

const listUnplacedItems = (
  items: readonly ArrangementItem[],
  blocks: readonly ScaledBlock[],
): UnplacedItem[] => {
  const unplacedItems = items.map(({ count }, itemIndex) => ({ itemIndex, count }));
  for (const { item, unitCounts } of blocks) {
    const unplacedItem = unplacedItems[item.itemIndex];
    if (unplacedItem) unplacedItem.count -= unitCounts.x * unitCounts.y * unitCounts.z;
  }
  return unplacedItems.filter(({ count }) => count > 0);
};

/** Converts `blocks` back to the caller's unit. `hasProof` decides the status if units are left. */
export const createArrangement = (
  items: readonly ArrangementItem[],
  blocks: readonly ScaledBlock[],
  scale: number,
  hasProof: boolean,
): Arrangement => {
  const unplacedItems = listUnplacedItems(items, blocks);
  const incompleteStatus = hasProof ? 'infeasible' : 'unknown';
  return {
    status: unplacedItems.length === 0 ? 'feasible' : incompleteStatus,
    blocks: blocks.map((block) => unscaleBlock(block, scale)),
    unplacedItems,
  };
};

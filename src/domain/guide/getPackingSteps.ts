import type { Block, Vector } from '@/domain/arrangement/types';
import { isGreater } from '@/domain/numbers/decimalArithmetic';

import { getBlockEnd } from './getBlockEnd';

const RELATIVE_HEIGHT_TOLERANCE = 1e-9;

export type PackingStep = {
  itemIndex: number;
  unitCount: number;
  unitCounts: Vector;

  /** The length of the unit's vertical side. */
  upSide: number;

  /** The item with the largest contact area under the block, or `null` on the box's floor. */
  supportItemIndex: number | null;
};

const getOverlapLength = (block: Block, other: Block, axis: 0 | 1): number => {
  const start = Math.max(block.position[axis], other.position[axis]);
  const end = Math.min(getBlockEnd(block)[axis], getBlockEnd(other)[axis]);

  return Math.max(0, end - start);
};

const getContactArea = (upper: Block, lower: Block): number => {
  const gap = Math.abs(upper.position[2] - getBlockEnd(lower)[2]);
  if (gap > upper.position[2] * RELATIVE_HEIGHT_TOLERANCE) return 0;

  return getOverlapLength(upper, lower, 0) * getOverlapLength(upper, lower, 1);
};

const findSupportItemIndex = (block: Block, earlierBlocks: readonly Block[]): number | null => {
  const areasByItemIndex = new Map<number, number>();
  let supportItemIndex: number | null = null;
  let largestArea = 0;

  for (const lower of earlierBlocks) {
    const area = (areasByItemIndex.get(lower.itemIndex) ?? 0) + getContactArea(block, lower);
    areasByItemIndex.set(lower.itemIndex, area);

    if (isGreater(area, largestArea)) {
      supportItemIndex = lower.itemIndex;
      largestArea = area;
    }
  }

  return supportItemIndex;
};

/** Returns one step for each of `blocks`, which are in packing order. */
export const getPackingSteps = (blocks: readonly Block[]): PackingStep[] =>
  blocks.map((block, blockIndex) => {
    const { itemIndex, unitCounts, unitSize } = block;

    return {
      itemIndex,
      unitCount: unitCounts[0] * unitCounts[1] * unitCounts[2],
      unitCounts,
      upSide: unitSize[2],
      supportItemIndex: findSupportItemIndex(block, blocks.slice(0, blockIndex)),
    };
  });

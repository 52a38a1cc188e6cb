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

type PlacedBlock = { itemIndex: number; start: Vector; end: Vector };

const getOverlapLength = (block: PlacedBlock, other: PlacedBlock, axis: 0 | 1): number =>
  Math.min(block.end[axis], other.end[axis]) - Math.max(block.start[axis], other.start[axis]);

const listSupports = (block: PlacedBlock, earlierBlocks: readonly PlacedBlock[]): PlacedBlock[] => {
  const bottom = block.start[2];
  const minHeight = bottom * (1 - RELATIVE_HEIGHT_TOLERANCE);
  const maxHeight = bottom * (1 + RELATIVE_HEIGHT_TOLERANCE);

  return earlierBlocks.filter(
    (lower) =>
      lower.end[2] >= minHeight &&
      lower.end[2] <= maxHeight &&
      getOverlapLength(block, lower, 0) > 0 &&
      getOverlapLength(block, lower, 1) > 0,
  );
};

const findSupportItemIndex = (
  block: PlacedBlock,
  earlierBlocks: readonly PlacedBlock[],
): number | null => {
  const areasByItemIndex = new Map<number, number>();
  let supportItemIndex: number | null = null;
  let largestArea = 0;

  for (const lower of listSupports(block, earlierBlocks)) {
    const contactArea = getOverlapLength(block, lower, 0) * getOverlapLength(block, lower, 1);
    const area = (areasByItemIndex.get(lower.itemIndex) ?? 0) + contactArea;
    areasByItemIndex.set(lower.itemIndex, area);

    if (isGreater(area, largestArea)) {
      supportItemIndex = lower.itemIndex;
      largestArea = area;
    }
  }

  return supportItemIndex;
};

/** Returns one step for each of `blocks`, which are in packing order. */
export const getPackingSteps = (blocks: readonly Block[]): PackingStep[] => {
  const placedBlocks: PlacedBlock[] = [];

  return blocks.map((block) => {
    const { itemIndex, position, unitCounts, unitSize } = block;
    const placedBlock = { itemIndex, start: position, end: getBlockEnd(block) };
    const supportItemIndex = findSupportItemIndex(placedBlock, placedBlocks);
    placedBlocks.push(placedBlock);

    return {
      itemIndex,
      unitCount: unitCounts[0] * unitCounts[1] * unitCounts[2],
      unitCounts,
      upSide: unitSize[2],
      supportItemIndex,
    };
  });
};

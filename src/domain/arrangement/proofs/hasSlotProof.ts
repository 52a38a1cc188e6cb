import { getLeastSize } from '../problem/geometry';
import type { Problem, ScaledItem, Triple } from '../problem/types';
import { exceedsCapacity } from './exceedsCapacity';

// A proof for some of the items holds for all of them. These limits bound its cost.
const MAX_ITEM_COUNT = 10;
const MAX_SLOT_SOURCE_COUNT = 5;

/** How many slots of `slotLength` a unit of `length` takes from a row along `boxLength`. */
const countSlots = (length: number, slotLength: number, boxLength: number): number =>
  2 * length > boxLength
    ? Math.floor(boxLength / slotLength) - Math.floor((boxLength - length) / slotLength)
    : Math.floor(length / slotLength);

const countCells = (size: Triple, slot: Triple, boxSize: Triple): number =>
  countSlots(size.x, slot.x, boxSize.x) *
  countSlots(size.y, slot.y, boxSize.y) *
  countSlots(size.z, slot.z, boxSize.z);

const exceedsCellCount = (items: readonly ScaledItem[], slot: Triple, boxSize: Triple): boolean => {
  let demand = 0;
  for (const item of items) {
    let leastCellCount = Infinity;
    for (const size of item.rotations) {
      leastCellCount = Math.min(leastCellCount, countCells(size, slot, boxSize));
    }
    demand += item.count * leastCellCount;
  }
  return exceedsCapacity(demand, countCells(boxSize, slot, boxSize));
};

/** The item's least size, and the same with one axis measured by length instead of in slots. */
const listSlotSizes = (item: ScaledItem): Triple[] => {
  const { x, y, z } = getLeastSize(item);
  return [
    { x, y, z },
    { x, y, z: 1 },
    { x, y: 1, z },
    { x: 1, y, z },
  ];
};

/**
 * Divide a side of the box into whole slots of any one length. A unit takes at least the slots that
 * fit in its own length. A unit longer than half the side, of which a row has at most one, takes
 * all slots except those that fit beside it. No row of units then takes more slots than the side
 * has, and so (Fekete and Schepers' theorem on dual feasible functions) the products of the units'
 * three slot counts cannot sum to more than that of the box.
 *
 * With slots of 10, a box of 30 × 20 × 15 has 3 × 2 × 1 cells, too few for seven cubes of side 10.
 */
export const hasSlotProof = ({ boxSize, items }: Problem): boolean => {
  const largestItems = items.slice(0, MAX_ITEM_COUNT);
  return largestItems
    .slice(0, MAX_SLOT_SOURCE_COUNT)
    .some((item) =>
      listSlotSizes(item).some((slot) => exceedsCellCount(largestItems, slot, boxSize)),
    );
};

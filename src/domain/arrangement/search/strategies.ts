import type { Problem, ScaledItem, Triple } from '../problem/types';
import type { Pattern, Strategy } from './types';

// With more items than this, few steps matter more to the packer than flat layers.
const MAX_LAYERED_ITEM_COUNT = 10;

const getUnitVolume = (item: ScaledItem): number => item.unitVolume;

/** Prefers many units that cover much of the floor of their space, which avoids towers. */
const getFloorScore = ({ unitCount, size }: Pattern, spaceSize: Triple): number =>
  unitCount * (size.x / spaceSize.x) * (size.y / spaceSize.y);

/** Prefers many units that leave little length unused on each axis of their space. */
const getTightnessScore = ({ unitCount, size }: Pattern, spaceSize: Triple): number =>
  unitCount * (size.x / spaceSize.x + size.y / spaceSize.y + size.z / spaceSize.z);

/** Prefers the most units, which gives the fewest blocks, and then the most floor. */
const getCountScore = ({ unitCount, size }: Pattern, spaceSize: Triple): number =>
  unitCount + (size.x / spaceSize.x) * (size.y / spaceSize.y);

const PRIORITY_FUNCTIONS: Strategy['getPriority'][] = [
  getUnitVolume,
  (item) => item.longSide * item.middleSide,
  (item) => item.longSide,
  (item) => item.shortSide,
  (item) => item.unitVolume * item.count,
];

/** Packs as a person would: large units first, lying flat, from one corner. */
export const FLOOR_STRATEGY: Strategy = {
  getPriority: getUnitVolume,
  getScore: getFloorScore,
  comparedSpaceCount: 6,
  anchor: 'origin',
  hasPinwheels: false,
  hasOverhangs: true,
};

const TIGHT_ORIGIN_STRATEGY: Strategy = { ...FLOOR_STRATEGY, getScore: getTightnessScore };

export const TIGHT_STRATEGIES: readonly Strategy[] = [
  TIGHT_ORIGIN_STRATEGY,
  ...PRIORITY_FUNCTIONS.map((getPriority): Strategy => ({
    ...TIGHT_ORIGIN_STRATEGY,
    getPriority,
    anchor: 'nearestCorner',
    hasPinwheels: true,
  })),
];

// It compares every space, because the smallest ones would divide an item into many blocks.
const LAYER_STRATEGY: Strategy = {
  ...FLOOR_STRATEGY,
  comparedSpaceCount: Infinity,
  hasOverhangs: false,
};
const COUNT_STRATEGY: Strategy = { ...LAYER_STRATEGY, getScore: getCountScore };

/** The strategies without overhangs. */
export const listBulkStrategies = ({ items }: Problem): Strategy[] =>
  items.length <= MAX_LAYERED_ITEM_COUNT ? [LAYER_STRATEGY, COUNT_STRATEGY] : [COUNT_STRATEGY];

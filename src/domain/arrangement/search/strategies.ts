import type { ScaledItem, Triple } from '../problem/types';
import type { Pattern, Strategy } from './types';

const getUnitVolume = (item: ScaledItem): number => item.unitVolume;

/** Prefers many units that cover much of the floor of their space, which avoids towers. */
const getFloorScore = ({ unitCount, size }: Pattern, spaceSize: Triple): number =>
  unitCount * (size.x / spaceSize.x) * (size.y / spaceSize.y);

/** Prefers many units that leave little length unused on each axis of their space. */
const getTightnessScore = ({ unitCount, size }: Pattern, spaceSize: Triple): number =>
  unitCount * (size.x / spaceSize.x + size.y / spaceSize.y + size.z / spaceSize.z);

const PRIORITY_FUNCTIONS: Strategy['getPriority'][] = [
  getUnitVolume,
  (item) => item.longSide * item.middleSide,
  (item) => item.longSide,
  (item) => item.shortSide,
  (item) => item.unitVolume * item.count,
];

export const TIGHT_STRATEGIES: readonly Strategy[] = [
  {
    getPriority: getUnitVolume,
    getScore: getTightnessScore,
    anchor: 'origin',
    hasPinwheels: false,
  },
  ...PRIORITY_FUNCTIONS.map((getPriority): Strategy => ({
    getPriority,
    getScore: getTightnessScore,
    anchor: 'nearestCorner',
    hasPinwheels: true,
  })),
];

/** Starts as a person would: large units first, lying flat, from one corner. */
export const ALL_STRATEGIES: readonly Strategy[] = [
  { getPriority: getUnitVolume, getScore: getFloorScore, anchor: 'origin', hasPinwheels: false },
  ...TIGHT_STRATEGIES,
];

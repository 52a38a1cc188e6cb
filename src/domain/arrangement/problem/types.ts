import type { Vector } from '../types';

export type Axis = 'x' | 'y' | 'z';

/** One integer per axis. Lengths are multiplied by `Problem.scale`. */
export type Triple = Readonly<Record<Axis, number>>;

export type SortedSides = { shortSide: number; middleSide: number; longSide: number };

export type ScaledItem = SortedSides & {
  itemIndex: number;
  count: number;
  unitVolume: number;

  /** The sides as they were given, in ascending order. */
  originalSides: Vector;

  /** The distinct unit sizes that fit in the empty box, lowest first. Never empty. */
  rotations: Triple[];
};

/** A box and its items with integer lengths, so that sums and comparisons are exact. */
export type Problem = {
  scale: number;
  boxSize: Triple;

  /** The items that fit in the empty box, by descending unit volume. */
  items: ScaledItem[];
  hasOversizedItem: boolean;

  /** Whether there are so many units that the number of blocks matters. */
  isBulk: boolean;
};

/** The corner of an empty space at which a block goes: nearest to the origin, or to any box corner. */
export type Anchor = 'origin' | 'nearestCorner';

export type ScaledBlock = {
  item: ScaledItem;
  position: Triple;
  unitSize: Triple;
  unitCounts: Triple;
};

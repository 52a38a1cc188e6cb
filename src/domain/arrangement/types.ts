import type { Dimensions } from '@/domain/records/types';

/** Values along the box's length (x), width (y) and height (z). The z axis points up. */
export type Vector = readonly [x: number, y: number, z: number];

export type ArrangementItem = Dimensions & { count: number };

/** A full grid of units of one item, all in the same rotation. */
export type Block = {
  /** Index into the `items` argument of the search. */
  itemIndex: number;

  /** The corner of the block that is nearest to the origin. */
  position: Vector;
  unitSize: Vector;
  unitCounts: Vector;
};

export type UnplacedItem = { itemIndex: number; count: number };

export type Arrangement = {
  /** `infeasible` has a proof. `unknown` means that the search ended with no answer. */
  status: 'feasible' | 'infeasible' | 'unknown';

  /** In packing order. Unless `status` is `feasible`, the fullest partial arrangement found. */
  blocks: Block[];
  unplacedItems: UnplacedItem[];
};

export type SearchOptions = {
  /** The search stops after this many attempts to place a block. */
  maxIterations: number;
};

/** A computation that yields after each short step, so that its caller can pause or abandon it. */
export type Steps<Result> = Generator<undefined, Result, undefined>;

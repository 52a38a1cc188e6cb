import type { Anchor, Axis, ScaledBlock, ScaledItem, Triple } from '../problem/types';

/** Units of one item that the search places together: one grid, or a pinwheel of four grids. */
export type Pattern = {
  size: Triple;
  unitCount: number;
  unitSize: Triple;

  /** The counts of the grid, or of the first grid of a pinwheel. */
  unitCounts: Triple;

  /** The axis that a pinwheel turns around, or `null` for a grid. */
  pinwheelAxis: Axis | null;
};

export type Strategy = {
  /** Items with a higher priority are placed first. */
  getPriority: (item: ScaledItem) => number;

  /** Patterns with a higher score are tried first. */
  getScore: (pattern: Pattern, spaceSize: Triple) => number;

  /** Bounds the cost of one iteration: only this many of the smallest spaces are compared. */
  comparedSpaceCount: number;
  anchor: Anchor;
  hasPinwheels: boolean;

  /** If false, a block lies wholly on the floor or on one other block, so it never splits. */
  hasOverhangs: boolean;
};

export type SearchResult = {
  /** They do not overlap, but may be unsupported until compaction. */
  blocks: readonly ScaledBlock[];
  anchor: Anchor;

  /** The volume of the units that `blocks` leaves out: 0 for a complete arrangement. */
  skippedVolume: number;
  iterationCount: number;
};

/** `skippedVolume` is that of the best arrangement so far. */
export type StopCondition = (iterationCount: number, skippedVolume: number) => boolean;

import type { Axis, ScaledItem, Triple } from '../problem/types';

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

  /** The corner of a space at which a pattern goes: nearest to the origin, or to any box corner. */
  anchor: 'origin' | 'nearestCorner';
  hasPinwheels: boolean;
};

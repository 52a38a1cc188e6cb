import { RELATIVE_TOLERANCE } from '../problem/integerScale';

/** Compares products of scaled lengths, which can be too large for a double to hold exactly. */
export const exceedsCapacity = (demand: number, capacity: number): boolean =>
  demand > capacity * (1 + RELATIVE_TOLERANCE);

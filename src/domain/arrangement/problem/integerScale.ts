/** The relative error of a side: it was typed as a decimal, and may have been converted since. */
export const RELATIVE_TOLERANCE = 1e-11;

// A unit side carries its own error and that of rounding; the box side carries a third.
const BOX_SIDE_FACTOR = 1 + 3 * RELATIVE_TOLERANCE;

// Keeps the sum of two scaled lengths below Number.MAX_SAFE_INTEGER.
const MAX_SCALED_LENGTH = 4e15;

// Keeps the scale finite for any positive side.
const MAX_SCALE = 1e100;

const isNearInteger = (value: number): boolean =>
  Math.abs(value - Math.round(value)) <= value * RELATIVE_TOLERANCE;

/** Returns the smallest power of ten that makes every side an integer, within the tolerance. */
export const findIntegerScale = (unitSides: readonly number[], longestBoxSide: number): number => {
  const maxScale = Math.min(MAX_SCALED_LENGTH / longestBoxSide, MAX_SCALE);
  let scale = 1;
  while (scale * 10 <= maxScale && !unitSides.every((side) => isNearInteger(side * scale))) {
    scale *= 10;
  }
  return scale;
};

/** Never rounds up by more than the tolerance, which would make the proofs unsound. */
export const scaleUnitSide = (side: number, scale: number): number => {
  const length = side * scale;
  return Math.max(1, isNearInteger(length) ? Math.round(length) : Math.floor(length));
};

/** Units that fit along `side` as decimals also fit along the result after `scaleUnitSide`. */
export const scaleBoxSide = (side: number, scale: number): number =>
  Math.max(1, Math.floor(side * scale * BOX_SIDE_FACTOR));

/** How far apart two sums of scaled unit sides near `length` can be if they are equal as decimals. */
export const getMaxRoundingError = (length: number): number =>
  Math.floor(4 * RELATIVE_TOLERANCE * length);

// A double has 15 significant digits; sums and unit conversions can disturb the last three.
const RELIABLE_DIGIT_COUNT = 12;
const MAX_RELIABLE_INTEGER = 10 ** RELIABLE_DIGIT_COUNT;

/** Returns the decimal that `value` stands for: 1.5000000000000002 becomes 1.5. */
export const removeFloatError = (value: number): number =>
  Number.isInteger(value) && value <= MAX_RELIABLE_INTEGER
    ? value
    : Number(value.toPrecision(RELIABLE_DIGIT_COUNT));

export const isGreater = (value: number, limit: number): boolean =>
  value > limit && removeFloatError(value) > removeFloatError(limit);

export const roundHalfUp = (value: number, decimalCount: number): number =>
  Math.round(removeFloatError(value * 10 ** decimalCount)) / 10 ** decimalCount;

export const roundUp = (value: number, decimalCount: number): number =>
  Math.ceil(removeFloatError(value * 10 ** decimalCount)) / 10 ** decimalCount;

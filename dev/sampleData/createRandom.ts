// The Park-Miller generator.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

export type Random = {
  /** Returns a number from `min` up to, but not including, `max`. */
  getNumber: (min: number, max: number) => number;

  /** Returns an integer from `min` to `max`, both included. */
  getInteger: (min: number, max: number) => number;
  pickElement: <T>(elements: readonly T[]) => T;
  shuffleElements: <T>(elements: readonly T[]) => T[];

  /** Returns a string in the form of a UUID. */
  generateId: () => string;
};

/** `seed` is a positive integer. The same seed gives the same sequence. */
export const createRandom = (seed: number): Random => {
  let state = seed;

  const getNumber = (min: number, max: number): number => {
    state = (state * MULTIPLIER) % MODULUS;

    return min + (state / MODULUS) * (max - min);
  };
  const getInteger = (min: number, max: number): number =>
    min + Math.floor(getNumber(0, max - min + 1));
  const getHexDigits = (digitCount: number): string =>
    getInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');

  return {
    getNumber,
    getInteger,
    pickElement: (elements) => {
      const element = elements[getInteger(0, elements.length - 1)];
      if (element === undefined) throw new RangeError('elements must not be empty.');

      return element;
    },
    shuffleElements: (elements) =>
      elements
        .map((element) => ({ element, rank: getNumber(0, 1) }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ element }) => element),
    generateId: () =>
      `${getHexDigits(4)}${[4, 4, 4, 4, 6].map(getHexDigits).join('-')}${getHexDigits(6)}`,
  };
};

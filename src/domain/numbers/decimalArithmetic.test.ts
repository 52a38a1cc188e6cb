import { isGreater, removeFloatError, roundHalfUp, roundUp } from './decimalArithmetic';

it('does not round floating-point error up', () => {
  expect(roundUp(0.2 * 6 + 0.1 + 0.2, 1)).toBe(1.5);
});

it('rounds a small true excess up', () => {
  expect(roundUp(1.500001, 1)).toBe(1.6);
});

it('rounds a half up when its double is slightly below the half', () => {
  expect(roundHalfUp(1.005, 2)).toBe(1.01);
});

it('treats values that differ only by floating-point error as equal', () => {
  expect(isGreater(0.1 + 0.2, 0.3)).toBe(false);
});

it('removes the error of a value too large to have a fraction', () => {
  expect(removeFloatError(9e15 + 2)).toBe(9e15);
});

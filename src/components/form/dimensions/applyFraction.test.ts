import { applyFraction } from './applyFraction';

it.each([
  ['', '⅝'],
  ['8', '8⅝'],
  ['8.5', '8⅝'],
  ['8½', '8⅝'],
  ['8 1/2', '8⅝'],
  ['11/16', '⅝'],
])('turns "%s" into "%s"', (text, expected) => {
  expect(applyFraction(text, '⅝')).toBe(expected);
});

import { parseNumberInput } from './parseNumberInput';

it.each([
  [' 42.75 ', '.', 42.75],
  ['42,75', '.', 42.75],
  ['42.75', ',', 42.75],
  [',25', ',', 0.25],
  ['3.', '.', 3],
  ['0,375', '.', 0.375],
  ['2.375', '.', 2.375],
  ['2,375', ',', 2.375],
  ['2,400.75', ',', 2400.75],
  ['2.400,75', '.', 2400.75],
  ['10000', '.', 10_000],
  ['11 3/8', '.', 11.375],
  ['11-3/8', '.', 11.375],
  ['11 3⁄8', '.', 11.375],
  ['11⅜', '.', 11.375],
  ['11 ⅜', '.', 11.375],
  ['11-⅜', '.', 11.375],
  ['7/16', '.', 0.4375],
  ['¼', ',', 0.25],
])('reads %p with separator %p as %d', (text, separator, value) => {
  expect(parseNumberInput(text, separator)).toEqual({ ok: true, value });
});

it.each([
  [' ', '.', 'blank'],
  ['2,400', '.', 'ambiguous'],
  ['2.400', ',', 'ambiguous'],
  ['-2', '.', 'negative'],
  ['−½', '.', 'negative'],
  ['10000.5', '.', 'tooLarge'],
  ['10000½', '.', 'tooLarge'],
  ['2e2', '.', 'notANumber'],
  ['3/0', '.', 'notANumber'],
  ['4 5', '.', 'notANumber'],
  ['4.5⅛', '.', 'notANumber'],
  ['4,5,6', ',', 'notANumber'],
  ['12 cm', '.', 'notANumber'],
  ['-', '.', 'notANumber'],
])('rejects %p with separator %p as %s', (text, separator, reason) => {
  expect(parseNumberInput(text, separator)).toEqual({ ok: false, reason });
});

import { buildFormatter } from '@test/builders';

const formatter = buildFormatter();

it.each([
  [0, '0'],
  [2.5, '2.5'],
  [1.0005, '1.001'],
  [0.1 + 0.2, '0.3'],
  [12_700, '12700'],
  [0.0004, '0.0004'],
  [0.00000012, '0.0000001'],
  [1.5e30, `15${'0'.repeat(29)}`],
  [null, '—'],
])('formats the number %p as %s', (value, expected) => {
  expect(formatter.formatNumber(value)).toBe(expected);
});

it.each([
  ['formatFit', 95, '95.0 %'],
  ['formatFit', null, '—'],
  ['formatBillableWeight', 3, '3.0 kg'],
  ['formatWeight', 3, '3 kg'],
  ['formatLength', 8.625, '8.625 cm'],
  ['formatVolume', 9000, '9000 cm³'],
  ['formatDimensions', { l: 30, w: 20.5, h: 15 }, '30 × 20.5 × 15 cm'],
])('%s(%j) is %s', (name, value, expected) => {
  expect(formatter[name](value)).toBe(expected);
});

it.each([
  ['USD', 9.5, '9.50 USD'],
  ['USD', 9.505, '9.505 USD'],
  ['USD', 0, '0.00 USD'],
  ['JPY', 950, '950 JPY'],
  ['KWD', 9.5, '9.500 KWD'],
])('shows at least the minor digits of %s for %d', (currency, value, expected) => {
  expect(buildFormatter({ currency }).formatMoney(value)).toBe(expected);
});

it("uses the device's decimal separator and no grouping", () => {
  expect(buildFormatter({ decimalSeparator: ',' }).formatMoney(1250.5)).toBe('1250,50 USD');
});

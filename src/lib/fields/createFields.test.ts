import { buildFormatter } from '@test/builders';

import { createFields } from './createFields';
import { createDraft, createDraftSchema, parseDraft } from './draft';
import { TEXT_FIELDS } from './textFields';

const fields = createFields(buildFormatter());

describe.each([
  ['8⅝ in', 'length', '8⅝', { unitSystem: 'imperial' }, 8.625],
  ['31,11 cm on a German device', 'length', '31,11', { decimalSeparator: ',' }, 31.11],
  ['1,255 cm on a German device', 'length', '1,255', { decimalSeparator: ',' }, 1.255],
  ['31,11 USD on a German device', 'money', '31,11', { decimalSeparator: ',' }, 31.11],
  ['blank money', 'money', ' ', {}, null],
  ['0 USD', 'money', '0', {}, 0],
])('%s', (_name, fieldName, text, formatOptions, value) => {
  const field = createFields(buildFormatter(formatOptions))[fieldName];

  it('is read', () => {
    expect(field.parse(text)).toEqual({ ok: true, value });
  });

  it('has the same value when the reopened text is saved', () => {
    expect(field.parse(field.format(value))).toEqual({ ok: true, value });
  });
});

it.each([
  ['length', '', 'Cannot be blank'],
  ['length', 'abc', 'Enter a number, like 12.5'],
  ['length', '0', 'Must be more than 0'],
  ['length', '-1', 'Cannot be negative'],
  ['length', '15000', 'Cannot be more than 10000'],
  ['divisor', '0', 'Must be more than 0'],
  ['money', '1,250', '1,250 is ambiguous. Type 1250 or 1.250'],
  ['count', '2.5', 'Enter a whole number from 1 to 999'],
  ['count', '1000', 'Enter a whole number from 1 to 999'],
  ['thresholds', { voidThreshold: '0', tightThreshold: '95' }, 'Enter a whole number from 1 to 99'],
  [
    'thresholds',
    { voidThreshold: '9', tightThreshold: '49' },
    'Enter a whole number from 50 to 100',
  ],
  [
    'thresholds',
    { voidThreshold: '70', tightThreshold: '70' },
    '“Tight above” must be higher than “Void risk below”',
  ],
])('%s rejects %j with its cause', (fieldName, text, message) => {
  expect(fields[fieldName].parse(text)).toEqual({ ok: false, message });
});

it('reads the thresholds as a pair', () => {
  expect(fields.thresholds.parse({ voidThreshold: '96', tightThreshold: '99' })).toEqual({
    ok: true,
    value: { voidThreshold: 96, tightThreshold: 99 },
  });
});

describe('a draft', () => {
  it.each([30 / 2.54, 12_700])('keeps the untouched value %d', (value) => {
    expect(parseDraft(fields.length, createDraft(fields.length, value))).toEqual({
      ok: true,
      value,
    });
  });

  it('gives its value to a form resolver', () => {
    expect(createDraftSchema(fields.length).parse({ text: '1/2' })).toBe(0.5);
  });

  it('gives its message to a form resolver', () => {
    expect(createDraftSchema(fields.length).safeParse({ text: '0' }).error.issues).toMatchObject([
      { message: 'Must be more than 0' },
    ]);
  });
});

it.each([
  ['title', ' Cafe\u0301 ', { ok: true, value: 'Caf\u00e9' }],
  ['title', '  ', { ok: false, message: 'Enter a title' }],
  ['title', 'x'.repeat(61), { ok: false, message: 'Use 60 characters or fewer' }],
  ['orderRef', ' ', { ok: true, value: '' }],
])('the text field %s parses %p', (fieldName, text, expected) => {
  expect(TEXT_FIELDS[fieldName].parse(text)).toEqual(expected);
});

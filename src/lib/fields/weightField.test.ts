import { buildFormatter } from '@test/builders';

import { createDraft, parseDraft } from './draft';
import { createWeightField } from './weightField';

const createField = (unit, blankMessage?) =>
  createWeightField(
    buildFormatter({ unitSystem: unit === 'lb' ? 'imperial' : 'metric' }),
    blankMessage,
  );

const buildText = (unit, amount, ounces = '') => ({ unit, amount, ounces });

describe.each([
  ['14.5 oz', buildText('lb', '', '14.5'), 0.90625, buildText('lb', '', '14.5')],
  ['3 lb 7 oz', buildText('lb', '3', '7'), 3.4375, buildText('lb', '3', '7')],
  ['1.5 lb', buildText('lb', '1.5'), 1.5, buildText('lb', '1', '8')],
  ['32 oz', buildText('lb', '', '32'), 2, buildText('lb', '2')],
  ['2 lb 0.1 oz', buildText('lb', '2', '0.1'), 2.00625, buildText('lb', '2', '0.1')],
  ['850 g', buildText('g', '850'), 0.85, buildText('kg', '0.85')],
  ['0.4 g', buildText('g', '0.4'), 0.0004, buildText('g', '0.4')],
  ['12.5 g', buildText('g', '12.5'), 0.0125, buildText('g', '12.5')],
])('%s', (_name, typedText, value, reopenedText) => {
  const field = createField(typedText.unit);

  it('is stored in lb or kg', () => {
    expect(field.parse(typedText)).toEqual({ ok: true, value });
  });

  it('reopens without rounding', () => {
    expect(field.format(value)).toEqual(reopenedText);
  });

  it('has the same value when the reopened text is saved', () => {
    expect(field.parse(field.format(value))).toEqual({ ok: true, value });
  });
});

it('carries ounces that round to 16 into the pounds', () => {
  expect(createField('lb').format(1.999999)).toEqual(buildText('lb', '2'));
});

it('reads a blank optional weight as 0', () => {
  expect(createField('kg').parse(buildText('kg', ' '))).toEqual({ ok: true, value: 0 });
});

it('rejects a blank required weight', () => {
  expect(createField('lb', 'Required').parse(buildText('lb', ''))).toEqual({
    ok: false,
    message: 'Required',
  });
});

it.each(['kg', 'lb'])('shows a required weight of 0 %s', (unit) => {
  expect(createField(unit, 'Required').format(0)).toEqual(buildText(unit, '0'));
});

it('rejects negative ounces', () => {
  expect(createField('lb').parse(buildText('lb', '1', '-2'))).toEqual({
    ok: false,
    message: 'Cannot be negative',
  });
});

it('shows a stored value in the new unit', () => {
  const field = createField('kg');

  expect(field.changeUnit(createDraft(field, 0.85), 'g')).toEqual({
    text: buildText('g', '850'),
    source: { value: 0.85 },
  });
});

it('reads typed digits in the new unit', () => {
  const field = createField('kg');

  expect(parseDraft(field, field.changeUnit({ text: buildText('kg', '850') }, 'g'))).toEqual({
    ok: true,
    value: 0.85,
  });
});

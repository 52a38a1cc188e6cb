import {
  buildChecklistItem,
  buildFormatter,
  buildItem,
  buildPlan,
  buildPlanView,
} from '@test/builders';
import { DateTime } from 'luxon';

import { formatPacket } from './formatPacket';

const GENERATED_AT = DateTime.fromISO('2027-01-10T14:05:00-08:00', { setZone: true });

const getLines = (overrides = {}, formatter = buildFormatter(), generatedAt = GENERATED_AT) =>
  formatPacket(buildPlanView(overrides), formatter, generatedAt).split('\n');

it('has the exact text for a blocked plan', () => {
  const lines = getLines({
    plan: buildPlan({
      orderRef: '1042',
      category: 'fragile',
      destinationNote: '12 Elm Street\nPortland, OR',
      packNotes: 'Wrap each mug twice',
      fillerWeight: 0.1,
      postageEstimate: 9.5,
      postageBudget: 12,
      saleValue: 148,
    }),
    box: { name: 'Medium', l: 30, w: 25, h: 16, tare: 0.25 },
    items: [
      buildItem({ name: 'Stoneware mug', count: 4, l: 12, w: 10, h: 11, unitWeight: 0.42 }),
      buildItem({ name: 'Coaster set', count: 4, l: 10, w: 10, h: 4, unitWeight: 0.15 }),
      buildItem({ name: 'Tea tin', count: 3, l: 6, w: 6, h: 14, unitWeight: 0.12 }),
    ],
    checklist: [true, false, false].map((done) => buildChecklistItem({ done })),
  });

  expect(lines).toEqual([
    'BLOCKED',
    'Title: Mug set',
    'Order ref: 1042',
    'Category: Fragile',
    'Destination: 12 Elm Street / Portland, OR',
    'Box: Medium 30×25×16 cm',
    'Item: Stoneware mug ×4 12×10×11 cm 0.42 kg each',
    'Item: Coaster set ×4 10×10×4 cm 0.15 kg each',
    'Item: Tea tin ×3 6×6×14 cm 0.12 kg each',
    'Filler: 0.1 kg',
    'Actual weight: 2.99 kg',
    'Dim weight: 2.4 kg (divisor 5000)',
    'Billable weight: 3.0 kg',
    'Fit: 69.9 % (Good)',
    'Postage estimate: 9.50 USD',
    'Postage budget: 12.00 USD',
    'Sale value: 148.00 USD',
    'Checklist: 1/3 (Items counted)',
    'Pack notes: Wrap each mug twice',
    'Blocker: Checklist is not complete',
    'Lane: Planning',
    'Generated: 2027-01-10 14:05 -08:00',
    'Manual planning record; not a carrier quote.',
  ]);
});

it('starts with the title when nothing blocks', () => {
  expect(getLines()[0]).toBe('Title: Mug set');
});

it.each(['No blockers', 'Order ref: —', 'Sale value: —', 'Checklist: 0/0', 'Pack notes: —'])(
  'has the line %p for a minimal plan',
  (line) => {
    expect(getLines()).toContain(line);
  },
);

it.each(['Box: —', 'Dim weight: — (divisor 5000)', 'Fit: —'])(
  'has the line %p without a box',
  (line) => {
    expect(getLines({ box: null })).toContain(line);
  },
);

it('names a box without a preset', () => {
  expect(getLines({ box: { name: null, l: 3, w: 2, h: 1, tare: 0 } })).toContain(
    'Box: Custom box 3×2×1 cm',
  );
});

it('has a dim note when one is set', () => {
  expect(getLines({ plan: buildPlan({ dimNote: 'Zone 4' }) })).toContain('Dim note: Zone 4');
});

it.each(['\n', '\r\n', '\r', '\u2028', ' \n\n '])('replaces the line break %j', (lineBreak) => {
  const plan = buildPlan({ packNotes: `Wrap${lineBreak}Lane: Packed` });

  expect(getLines({ plan })).toContain('Pack notes: Wrap / Lane: Packed');
});

it('replaces a tab, which would start a spreadsheet cell', () => {
  expect(getLines({ plan: buildPlan({ title: 'Mugs\t=A1' }) })).toContain('Title: Mugs =A1');
});

it("uses the formatter's units and decimal separator", () => {
  const formatter = buildFormatter({ unitSystem: 'imperial', decimalSeparator: ',' });

  expect(getLines({}, formatter)).toContain('Item: Cube ×6 10×10×10 in 0,5 lb each');
});

it.each(['ar-EG', 'th-TH', 'fa-IR'])('writes the same timestamp in locale %s', (locale) => {
  expect(getLines({}, buildFormatter(), GENERATED_AT.setLocale(locale))).toContain(
    'Generated: 2027-01-10 14:05 -08:00',
  );
});

import {
  buildAppData,
  buildChecklistItem,
  buildItem,
  buildPlan,
  buildPreset,
  buildSettings,
  TIMESTAMP,
} from '@test/builders';

import { validateCollections } from './validateCollections';

const validate = (overrides) => validateCollections(buildAppData(overrides));
const withPlan = (overrides) => ({ plans: [buildPlan(overrides)] });
const withItem = (overrides) => ({ items: [buildItem(overrides)] });
const withSettings = (overrides) => ({ settings: buildSettings(overrides) });

it.each([
  ['name', { boxes: [buildPreset({ name: 'x'.repeat(41) })] }],
  ['innerH', { boxes: [buildPreset({ innerH: 0 })] }],
  ['title', withPlan({ title: ' ' })],
  ['category', withPlan({ category: 'food' })],
  ['fillerWeight', withPlan({ fillerWeight: -1 })],
  ['saleValue', withPlan({ saleValue: 10_001 })],
  ['createdAt', withPlan({ createdAt: '2027-02-30T00:00:00Z' })],
  ['createdAt', withPlan({ createdAt: '9999-12-31T23:59:59-08:00' })],
  ['customBox', withPlan({ customBox: { l: 1, w: 1, h: 1, tare: 0 } })],
  ['handedOffAt', withPlan({ handedOffAt: TIMESTAMP })],
  ['handedOffAt', withPlan({ lane: 'handedOff', handedOffAt: null })],
  ['boxPresetId', withPlan({ boxPresetId: 'absent' })],
  ['id', withItem({ id: '' })],
  ['id', { items: [buildItem(), buildItem()] }],
  ['planId', withItem({ planId: 'absent' })],
  ['l', withItem({ l: 25_401 })],
  ['unitWeight', withItem({ unitWeight: '0.5' })],
  ['count', withItem({ count: 1000 })],
  ['count', withItem({ count: 1.5 })],
  ['planId', { checklist: [buildChecklistItem({ planId: 'absent' })] }],
  ['tightThreshold', withSettings({ tightThreshold: 60 })],
  ['currency', withSettings({ currency: 'usd' })],
])('counts one record for an invalid %s (case %#)', (field, overrides) => {
  expect(validate(overrides)).toMatchObject({
    invalidRecordCount: 1,
    examples: [{ cause: { path: [field] } }],
  });
});

it('counts a record with several faults once', () => {
  expect(validate(withItem({ l: -1, count: 0, planId: 'absent' })).invalidRecordCount).toBe(1);
});

it('counts every bad record and keeps three examples', () => {
  const { invalidRecordCount, examples } = validate({ items: [null, 1, 'x', [], {}, buildItem()] });

  expect([invalidRecordCount, examples.length]).toEqual([5, 3]);
});

it('keeps a valid record that follows many bad ones', () => {
  expect(validate({ items: [1, 2, 3, 4, buildItem()] }).data.items).toEqual([buildItem()]);
});

it.each([
  ['metric', { l: 25_400, unitWeight: 10_000 }],
  ['imperial', { l: 10_000, unitWeight: 22_046 }],
])('accepts the equivalent of 10,000 in %s data', (unitSystem, values) => {
  expect(
    validate({ ...withItem(values), ...withSettings({ unitSystem }) }).invalidRecordCount,
  ).toBe(0);
});

it.each(['2027-01-04T01:00:00-08:00', '2027-01-04T09:00:00Z', '2027-01-04T09:00:00.000000Z'])(
  'stores %s in UTC with milliseconds',
  (createdAt) => {
    expect(validate(withPlan({ createdAt })).data.plans[0].createdAt).toBe(TIMESTAMP);
  },
);

it('normalizes text before it checks the length', () => {
  expect(validate(withPlan({ title: 'e\u0301'.repeat(60) })).data.plans[0].title).toBe(
    '\u00e9'.repeat(60),
  );
});

it('drops unknown keys', () => {
  expect(validate(withPlan({ color: 'red' })).data.plans).toEqual([buildPlan()]);
});

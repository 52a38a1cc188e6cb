import {
  buildChecklistItem,
  buildItem,
  buildPlan,
  buildPreset,
  buildSettings,
} from '@test/builders';
import fc from 'fast-check';

import { CATEGORIES, UNIT_SYSTEMS } from '@/domain/records/enums';

export const RUN_OPTIONS = { seed: 20_270_110, numRuns: 100 };

const createDecimalArbitrary = (max, divisor) =>
  fc.integer({ min: 1, max: max * divisor }).map((numerator) => numerator / divisor);

/** Numbers as they are typed: whole, decimal and fractional, and at both limits. */
const typedNumberArbitrary = fc.oneof(
  fc.constantFrom(0.0001, 0.0005, 5, 10, 15, 20, 30, 9999.9995, 10_000),
  createDecimalArbitrary(40, 10),
  createDecimalArbitrary(40, 16),
  createDecimalArbitrary(10_000, 10_000),
);

// A grapheme can have several code points, so 8 of them stay within the shortest limit.
const textArbitrary = fc
  .string({ unit: 'grapheme', maxLength: 8 })
  .map((text) => `A${text}`.normalize('NFC'));

const weightArbitrary = fc.oneof(fc.constant(0), typedNumberArbitrary);
const sideArbitraries = {
  l: typedNumberArbitrary,
  w: typedNumberArbitrary,
  h: typedNumberArbitrary,
};
const createRecordArbitrary = (model) => fc.record(model, { noNullPrototype: true });

const itemArbitrary = createRecordArbitrary({
  ...sideArbitraries,
  name: textArbitrary,
  unitWeight: weightArbitrary,
  count: fc.integer({ min: 1, max: 999 }),
  fragile: fc.boolean(),
});

const orderArbitrary = createRecordArbitrary({
  plan: createRecordArbitrary({
    title: textArbitrary,
    packNotes: textArbitrary,
    category: fc.constantFrom(...CATEGORIES),
    lane: fc.constantFrom('planning', 'handedOff'),
    customBox: fc.option(createRecordArbitrary({ ...sideArbitraries, tare: weightArbitrary })),
    fillerWeight: weightArbitrary,
    postageBudget: fc.option(weightArbitrary),
  }),
  items: fc.array(itemArbitrary, { maxLength: 3 }),

  // An item that fills this share of a custom box puts the fit on a rounding or threshold boundary.
  boundaryShare: fc.option(fc.constantFrom(0.5995, 0.6, 0.95, 0.9505, 1, 1.0005), { freq: 2 }),
});

const getItems = ({ plan: { customBox }, items, boundaryShare }) =>
  customBox && boundaryShare
    ? [
        {
          l: customBox.w,
          w: customBox.l,
          h: Math.min(customBox.h * boundaryShare, 10_000),
          count: 1,
        },
      ]
    : items;

export const appDataArbitrary = fc
  .record({
    orders: fc.array(orderArbitrary, { minLength: 1, maxLength: 4 }),
    presetLength: typedNumberArbitrary,
    unitSystem: fc.constantFrom(...UNIT_SYSTEMS),
    dimDivisor: fc.oneof(fc.constantFrom(139, 5000), typedNumberArbitrary),
  })
  .map(({ orders, presetLength, unitSystem, dimDivisor }) => ({
    boxes: [buildPreset({ innerL: presetLength })],
    plans: orders.map(({ plan }, index) =>
      buildPlan({ ...plan, id: `${index}`, boxPresetId: plan.customBox ? null : 'small' }),
    ),
    items: orders.flatMap((order, index) =>
      getItems(order).map((item, sortIndex) =>
        buildItem({ ...item, id: `${index}-${sortIndex}`, planId: `${index}`, sortIndex }),
      ),
    ),
    checklist: [buildChecklistItem({ planId: '0' })],
    settings: buildSettings({ unitSystem, dimDivisor }),
  }));

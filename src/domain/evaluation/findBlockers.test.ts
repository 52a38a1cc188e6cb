import { buildChecklistItem, buildItem, buildPlan, buildPlanView } from '@test/builders';

const getBlockers = (overrides = {}) => buildPlanView(overrides).evaluation.blockers;
const getKinds = (overrides = {}) => getBlockers(overrides).map((blocker) => blocker.kind);

it('finds none in a complete plan with an empty checklist', () => {
  expect(getBlockers()).toEqual([]);
});

it.each([
  ['noBox', { box: null }],
  ['overstuffed', { items: [buildItem({ count: 10 })] }],
  ['voidRisk', { items: [buildItem({ count: 2 })] }],
  ['noDestination', { plan: buildPlan({ destinationNote: ' \n' }) }],
  ['noPackNotes', { plan: buildPlan({ packNotes: ' ' }), items: [buildItem({ fragile: true })] }],
  ['noEstimate', { plan: buildPlan({ postageEstimate: null }) }],
  ['overBudget', { plan: buildPlan({ postageBudget: 7 }) }],
  ['exceedsSaleValue', { plan: buildPlan({ postageBudget: 9, saleValue: 0 }) }],
  ['checklistIncomplete', { checklist: [buildChecklistItem()] }],
])('finds %s alone', (kind, overrides) => {
  expect(getKinds(overrides)).toEqual([kind]);
});

it('lists an empty box as having no items and as a void risk', () => {
  expect(getKinds({ items: [] })).toEqual(['noItems', 'voidRisk']);
});

it('lists every blocker that applies, in order', () => {
  const kinds = getKinds({
    plan: buildPlan({ destinationNote: '', postageEstimate: 9, postageBudget: 8, saleValue: 7 }),
    items: [buildItem({ l: 35, fragile: true })],
    checklist: [buildChecklistItem()],
  });

  expect(kinds).toEqual([
    'itemDoesNotFit',
    'overstuffed',
    'noDestination',
    'noPackNotes',
    'overBudget',
    'exceedsSaleValue',
    'checklistIncomplete',
  ]);
});

it('accepts an estimate of 0', () => {
  expect(getKinds({ plan: buildPlan({ postageEstimate: 0 }) })).toEqual([]);
});

it('does not block a tight box of fragile items', () => {
  const items = [buildItem({ count: 9, fragile: true })];

  expect(getKinds({ items, plan: buildPlan({ packNotes: 'Wrap' }) })).toEqual([]);
});

it.each([
  [15, 30, 20, false],
  [30, 20, 15, false],
  [30.000000000000004, 20, 15, false],
  [30.001, 1, 1, true],
  [21, 21, 1, true],
  [16, 16, 16, true],
])('an item of %d × %d × %d is too large for 30 × 20 × 15: %p', (l, w, h, expected) => {
  expect(getKinds({ items: [buildItem({ l, w, h })] }).includes('itemDoesNotFit')).toBe(expected);
});

it('names each item that does not fit', () => {
  const items = ['Vase', 'Rod'].map((name) => buildItem({ id: name, name, l: 35, count: 1 }));

  expect(getBlockers({ items })).toEqual([
    { kind: 'itemDoesNotFit', itemId: 'Vase', itemName: 'Vase' },
    { kind: 'itemDoesNotFit', itemId: 'Rod', itemName: 'Rod' },
  ]);
});

it('gives the exact amount over budget', () => {
  const plan = buildPlan({ postageEstimate: 9999.99, postageBudget: 9999.98 });

  expect(getBlockers({ plan })).toEqual([{ kind: 'overBudget', amount: 0.01 }]);
});

it('counts the remaining checklist items', () => {
  const checklist = [true, false, false].map((done) => buildChecklistItem({ done }));

  expect(getBlockers({ checklist })).toEqual([{ kind: 'checklistIncomplete', remainingCount: 2 }]);
});

import { buildItem, buildPlan, buildPlanInput, buildSettings } from '@test/builders';

import { evaluatePlan } from './evaluatePlan';

const evaluate = (overrides = {}) => evaluatePlan(buildPlanInput(overrides));

/** One item that fills `percentage` of a 100 × 10 × 10 box. */
const evaluateFill = (percentage, { fragile = false, ...overrides } = {}) =>
  evaluate({
    box: { name: null, l: 100, w: 10, h: 10, tare: 0 },
    items: [buildItem({ l: percentage, count: 1, fragile })],
    ...overrides,
  });

describe('formulas', () => {
  it('sums the volume of every unit', () => {
    const items = [buildItem(), buildItem({ l: 2, w: 3, h: 4, count: 2 })];

    expect(evaluate({ items }).itemVolume).toBe(6048);
  });

  it('computes the box volume and the fit', () => {
    expect(evaluate()).toMatchObject({ boxVolume: 9000, fitPct: 66.7 });
  });

  it('rounds a half of the fit up', () => {
    expect(evaluateFill(64.35).fitPct).toBe(64.4);
  });

  it('adds the items, the filler and the tare', () => {
    expect(evaluate({ plan: buildPlan({ fillerWeight: 0.1 }) }).actualWeight).toBe(3.3);
  });

  it('divides the box volume by the divisor', () => {
    expect(evaluate({ settings: buildSettings({ dimDivisor: 6000 }) }).dimWeight).toBe(1.5);
  });

  it('bills the dimensional weight when it is the greater', () => {
    expect(evaluate({ items: [buildItem({ unitWeight: 0.01 })] }).billableWeight).toBe(1.8);
  });

  it('rounds the billable weight up to one decimal place', () => {
    expect(evaluate({ items: [buildItem({ unitWeight: 3.01, count: 1 })] }).billableWeight).toBe(
      3.3,
    );
  });

  it('does not bill floating-point error', () => {
    const { billableWeight } = evaluate({
      plan: buildPlan({ fillerWeight: 0.1 }),
      items: [buildItem({ unitWeight: 0.2 })],
      settings: buildSettings({ dimDivisor: 10_000 }),
    });

    expect(billableWeight).toBe(1.5);
  });

  it('has no box figures without a box, and bills the actual weight', () => {
    expect(evaluate({ box: null })).toMatchObject({
      boxVolume: null,
      fitPct: null,
      voidState: null,
      dimWeight: null,
      billableWeight: 3,
    });
  });
});

describe('void state', () => {
  it.each([
    [59.94, 'voidRisk'],
    [59.96, 'good'],
    [95.04, 'good'],
    [95.05, 'tight'],
    [100.04, 'tight'],
    [100.05, 'overstuffed'],
  ])('at %d percent is %s', (percentage, expected) => {
    expect(evaluateFill(percentage).voidState).toBe(expected);
  });

  it.each([
    [30, 'good'],
    [51, 'tight'],
  ])('at %d percent with thresholds 30 and 50 is %s', (percentage, expected) => {
    const settings = buildSettings({ voidThreshold: 30, tightThreshold: 50 });

    expect(evaluateFill(percentage, { settings }).voidState).toBe(expected);
  });

  it('is void risk for an empty box', () => {
    expect(evaluate({ items: [] })).toMatchObject({ fitPct: 0, voidState: 'voidRisk' });
  });

  it.each([
    { percentage: 98, fragile: true, expected: true },
    { percentage: 98, fragile: false, expected: false },
    { percentage: 90, fragile: true, expected: false },
    { percentage: 101, fragile: true, expected: false },
  ])('needsCushioning is $expected at $percentage with fragile $fragile', (input) => {
    expect(evaluateFill(input.percentage, { fragile: input.fragile }).needsCushioning).toBe(
      input.expected,
    );
  });
});

describe('budget state', () => {
  it.each([
    [9.5, 8, null, 'overBudget'],
    [9.5, 8, 5, 'overBudget'],
    [1, 0, null, 'overBudget'],
    [7, 8, 5, 'exceedsSaleValue'],
    [null, 8, 0, 'exceedsSaleValue'],
    [null, 8, null, 'unset'],
    [8, null, 5, 'unset'],
    [8, 8, 8, 'withinBudget'],
    [0, 0, null, 'withinBudget'],
  ])(
    'with estimate %p, budget %p and sale value %p is %s',
    (postageEstimate, postageBudget, saleValue, expected) => {
      const plan = buildPlan({ postageEstimate, postageBudget, saleValue });

      expect(evaluate({ plan }).budgetState).toBe(expected);
    },
  );
});

describe('next action', () => {
  it.each([
    ['planning', 'moveToReady'],
    ['ready', 'markPacked'],
    ['packed', 'handOff'],
    ['handedOff', 'done'],
  ])('without blockers in %s is %s', (lane, kind) => {
    expect(evaluate({ plan: buildPlan({ lane }) }).nextAction).toEqual({ kind });
  });

  it('is the first blocker', () => {
    expect(evaluate({ box: null, items: [] }).nextAction).toEqual({ kind: 'noBox' });
  });
});

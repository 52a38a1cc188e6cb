import { buildChecklistItem, buildFormatter, buildPlan, buildPlanView } from '@test/builders';

import {
  describeBlocker,
  describeBudgetState,
  describeChecklistProgress,
  describeFallback,
  describeNextAction,
} from './planText';

it.each([
  ['noBox', 'No box chosen', 'Choose a box'],
  ['noItems', 'No items', 'Add an item'],
  ['itemDoesNotFit', 'Item Vase does not fit any orientation', 'Choose a box that fits Vase'],
  ['overstuffed', 'Box is overstuffed', 'Choose a larger box or remove items'],
  ['voidRisk', 'Void risk: too much empty room', 'Choose a smaller box'],
  ['noDestination', 'Destination note is empty', 'Add a destination note'],
  ['noPackNotes', 'Fragile items have no pack notes', 'Add pack notes for fragile items'],
  ['noEstimate', 'Postage estimate is missing', 'Enter a postage estimate'],
  ['overBudget', 'Postage estimate is over budget', 'Lower the postage or raise the budget'],
  ['exceedsSaleValue', 'Postage exceeds sale value', 'Lower the budget or check the sale value'],
  ['checklistIncomplete', 'Checklist is not complete', 'Tick remaining 2 checklist items'],
])('words the blocker %s and its action', (kind, ...expected) => {
  const blocker = { kind, itemName: 'Vase', remainingCount: 2 };

  expect([describeBlocker(blocker), describeNextAction(blocker)]).toEqual(expected);
});

it.each([
  ['checklistIncomplete', 'Tick remaining 1 checklist item'],
  ['moveToReady', 'Move to Ready'],
  ['markPacked', 'Seal and mark Packed'],
  ['handOff', 'Copy packet and hand off'],
  ['done', 'Done'],
])('words the action %s as %p', (kind, expected) => {
  expect(describeNextAction({ kind, remainingCount: 1 })).toBe(expected);
});

it.each([
  ['Over by 1.50', { postageEstimate: 9.5, postageBudget: 8 }],
  ['Exceeds sale value', { postageBudget: 9, saleValue: 5 }],
  ['Within budget', { postageBudget: 9 }],
  ['Unset', {}],
])('words the budget state %p', (expected, overrides) => {
  expect(describeBudgetState(buildPlanView({ plan: buildPlan(overrides) }), buildFormatter())).toBe(
    expected,
  );
});

it('words the checklist progress', () => {
  expect(describeChecklistProgress([true, false].map((done) => buildChecklistItem({ done })))).toBe(
    '1 of 2 ready',
  );
});

it('names the plan and its first blocker when one plan falls back', () => {
  expect(describeFallback([buildPlanView({ box: null, items: [] })])).toBe(
    '“Mug set” moved back to Planning: No box chosen',
  );
});

it('gives the count when several plans fall back', () => {
  const view = buildPlanView({ box: null });

  expect(describeFallback([view, view])).toBe(
    '2 plans moved back to Planning because they now have blockers',
  );
});

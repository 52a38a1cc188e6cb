import {
  buildAppData,
  buildChecklistItem,
  buildContext,
  buildItem,
  buildPlan,
  buildPreset,
  buildSettings,
} from '@test/builders';

import { movePlan } from '@/domain/plans/laneRules';
import { createPlan, deletePlan, updatePlan } from '@/domain/plans/planOperations';
import { checklistOperations, itemOperations } from '@/domain/plans/rowOperations';

import { buildBoard } from './buildBoard';
import { updateBoard } from './updateBoard';

const context = buildContext();
const before = buildAppData({
  plans: [buildPlan(), buildPlan({ id: 'other' }), buildPlan({ id: 'sent', lane: 'handedOff' })],
  items: [
    buildItem(),
    buildItem({ id: 'between', planId: 'other' }),
    buildItem({ id: 'later', l: 1, sortIndex: 1 }),
  ],
  checklist: [buildChecklistItem({ done: true })],
});
const board = buildBoard(before);
const [planView, otherView] = board.planning;
const manyPlans = Array.from({ length: 60 }, (_, index) => buildPlan({ id: `${index}` }));

const PLAN_CHANGES = [
  ['a plan edit', updatePlan(before, 'plan', { destinationNote: '' }, context)],
  ['an item edit', itemOperations.update(before, before.items[0], { count: 1 })],
  ['a deleted checklist item', checklistOperations.delete(before, before.checklist[0])],
  ['a lane move', movePlan(before, planView, 'ready', context)],
  ['a new plan', createPlan(before, 'new', context)],
  ['a deleted plan with scattered rows', deletePlan(before, 'plan')],
];

it.each([
  ...PLAN_CHANGES,
  ['a preset edit', { ...before, boxes: [buildPreset({ innerH: 50 })] }],
  ['a settings edit', { ...before, settings: buildSettings({ voidThreshold: 90 }) }],
  [
    'a settings edit with a new plan',
    createPlan({ ...before, settings: buildSettings({ dimDivisor: 1 }) }, 'new', context),
  ],
  ['many new plans', { ...before, plans: [...before.plans, ...manyPlans] }],
])('equals buildBoard after %s', (_name, after) => {
  expect(updateBoard(board, before, after)).toEqual(buildBoard(after));
});

it.each(PLAN_CHANGES)('keeps the identity of another plan after %s', (_name, after) => {
  expect(updateBoard(board, before, after).planning).toContain(otherView);
});

it.each(PLAN_CHANGES)('keeps the identity of another lane after %s', (_name, after) => {
  expect(updateBoard(board, before, after).handedOff).toBe(board.handedOff);
});

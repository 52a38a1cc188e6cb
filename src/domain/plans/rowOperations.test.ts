import {
  buildAppData,
  buildChecklistItem,
  buildContext,
  buildItem,
  buildPlan,
} from '@test/builders';

import { deletePlan } from './planOperations';
import { checklistOperations, itemOperations } from './rowOperations';

const first = buildChecklistItem({ id: 'first', sortIndex: 0 });
const second = buildChecklistItem({ id: 'second', sortIndex: 4 });
const data = buildAppData({ checklist: [first, second] });

it('adds a row after the last one', () => {
  const values = { label: 'Taped', done: false };

  expect(checklistOperations.add(data, 'plan', values, buildContext()).checklist[2]).toEqual({
    ...values,
    id: 'new-1',
    planId: 'plan',
    sortIndex: 5,
  });
});

it('updates one row', () => {
  expect(checklistOperations.update(data, first, { done: true }).checklist).toEqual([
    { ...first, done: true },
    second,
  ]);
});

it('deletes one row', () => {
  expect(checklistOperations.delete(data, first).checklist).toEqual([second]);
});

it('reorders rows', () => {
  expect(checklistOperations.reorder(data, 'plan', ['second', 'first']).checklist).toMatchObject([
    { id: 'first', sortIndex: 1 },
    { id: 'second', sortIndex: 0 },
  ]);
});

it('restores a deleted row with its sortIndex', () => {
  const withoutRow = checklistOperations.delete(data, first);

  expect(checklistOperations.restore(withoutRow, first).checklist).toEqual([second, first]);
});

it('does not restore a row twice', () => {
  expect(checklistOperations.restore(data, first).checklist).toEqual([first, second]);
});

it('does not restore a row of a deleted plan', () => {
  expect(itemOperations.restore(deletePlan(data, 'plan'), buildItem()).items).toEqual([]);
});

it.each([
  ['add', ['plan', { label: 'Taped', done: false }, buildContext()]],
  ['update', [first, { done: true }]],
  ['delete', [first]],
  ['restore', [buildChecklistItem()]],
  ['reorder', ['plan', ['second', 'first']]],
])('%s leaves a handed-off plan as it is', (name, operationArguments) => {
  const handedOff = { ...data, plans: [buildPlan({ lane: 'handedOff' })] };

  expect(checklistOperations[name](handedOff, ...operationArguments)).toBe(handedOff);
});

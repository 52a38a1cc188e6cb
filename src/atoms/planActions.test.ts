import { buildAppData, buildPlan, OPERATION_TIMESTAMP } from '@test/builders';
import { launchStore, readAfterRelaunch } from '@test/integration/launchStore';

import { updatePlan } from '@/domain/plans/planOperations';

import { editDataAtom } from './commit';
import {
  copyPacketAtom,
  copyPlanAtom,
  createPlanAtom,
  handOffPlanAtom,
  movePlanAtom,
} from './planActions';

const launchWithPlan = (overrides = {}) =>
  launchStore(buildAppData({ plans: [buildPlan(overrides)] }));

const clearDestination = (store) =>
  store.set(editDataAtom, (data, context) =>
    updatePlan(data, 'plan', { destinationNote: '' }, context),
  );

it('saves a new plan at once', () => {
  const { store, storage } = launchStore();

  const id = store.set(createPlanAtom);

  expect(readAfterRelaunch(storage).plans).toMatchObject([{ id, title: 'Untitled plan' }]);
});

it('saves a copy at once', () => {
  const { store, storage } = launchWithPlan();

  const id = store.set(copyPlanAtom, 'plan', 'repeat');

  expect(readAfterRelaunch(storage).plans).toMatchObject([{ id: 'plan' }, { id }]);
});

it('saves a lane move at once', () => {
  const { store, storage } = launchWithPlan();

  store.set(movePlanAtom, 'plan', 'packed');

  expect(readAfterRelaunch(storage).plans[0].lane).toBe('packed');
});

it('refuses a move, without a haptic, when an unsaved change blocks it', () => {
  const { store, haptics, getData } = launchWithPlan();
  clearDestination(store);

  store.set(movePlanAtom, 'plan', 'ready');

  expect(getData().plans[0].lane).toBe('planning');
  expect(haptics.playLightImpact).not.toHaveBeenCalled();
});

it('takes a blocked plan that moves back to Planning, with the toast', () => {
  const { store, getData, getToastMessages } = launchWithPlan({
    lane: 'handedOff',
    postageEstimate: null,
  });

  store.set(movePlanAtom, 'plan', 'packed');

  expect(getData().plans).toMatchObject([{ lane: 'planning', handedOffAt: null }]);
  expect(getToastMessages()).toEqual([
    '“Mug set” moved back to Planning: Postage estimate is missing',
  ]);
});

it('copies the packet of a blocked plan', async () => {
  const { store, clipboard, getToastMessages } = launchWithPlan({ destinationNote: '' });

  await store.set(copyPacketAtom, 'plan');

  expect(clipboard.text).toMatch(/^BLOCKED\n.*not a carrier quote\.$/s);
  expect(getToastMessages()).toEqual(['Packet copied']);
});

it('shows one toast for a repeated copy', async () => {
  const { store, getToastMessages } = launchWithPlan();

  await store.set(copyPacketAtom, 'plan');
  await store.set(copyPacketAtom, 'plan');

  expect(getToastMessages()).toEqual(['Packet copied']);
});

it('copies the packet as handed off, then hands off', async () => {
  const { store, clipboard, getData } = launchWithPlan({ lane: 'packed' });

  await store.set(handOffPlanAtom, 'plan');

  expect(clipboard.text).toContain('Lane: Handed off');
  expect(getData().plans).toMatchObject([{ lane: 'handedOff', handedOffAt: OPERATION_TIMESTAMP }]);
});

it('leaves the plan Packed when the copy fails', async () => {
  const { store, clipboard, getData, getToastMessages } = launchWithPlan({ lane: 'packed' });
  clipboard.isFailing = true;

  await store.set(handOffPlanAtom, 'plan');

  expect(getData().plans[0].lane).toBe('packed');
  expect(getToastMessages()).toEqual(['Could not copy']);
});

it('copies no handed-off packet when an unsaved change blocks the hand-off', async () => {
  const { store, clipboard, getData } = launchWithPlan({ lane: 'packed' });
  clearDestination(store);

  await store.set(handOffPlanAtom, 'plan');

  expect([clipboard.text, getData().plans[0].lane]).toEqual([null, 'planning']);
});

import { buildAppData, buildChecklistItem, buildPlan, buildSettings } from '@test/builders';
import { launchStore, readAfterRelaunch } from '@test/integration/launchStore';

import { updatePreset } from '@/domain/boxes/presetOperations';
import { deletePlan, updatePlan } from '@/domain/plans/planOperations';
import { checklistOperations } from '@/domain/plans/rowOperations';

import { boardAtom } from './board';
import { commitAtom, editDataAtom, hasSaveErrorAtom, updateDataAtom } from './commit';

jest.useFakeTimers();

const editPlan = (store, changes) =>
  store.set(editDataAtom, (data, context) => updatePlan(data, 'plan', changes, context));

describe('a field change', () => {
  const getStoredTitle = (storage) => readAfterRelaunch(storage).plans[0].title;

  it('is evaluated at once', () => {
    const { store } = launchStore(buildAppData());

    editPlan(store, { fillerWeight: 1 });

    expect(store.get(boardAtom).planning[0].evaluation.actualWeight).toBe(4.2);
  });

  it.each([
    [399, 'Mug set'],
    [400, 'Bowls'],
  ])('%d ms after the last change, the stored title is %p', (delay, expected) => {
    const { store, storage } = launchStore(buildAppData());
    editPlan(store, { title: 'Bowl' });
    jest.advanceTimersByTime(300);

    editPlan(store, { title: 'Bowls' });
    jest.advanceTimersByTime(delay);

    expect(getStoredTitle(storage)).toBe(expected);
  });

  it('is saved at once by a flush', () => {
    const { store, storage } = launchStore(buildAppData());
    editPlan(store, { title: 'Bowls' });

    store.set(commitAtom);

    expect(getStoredTitle(storage)).toBe('Bowls');
  });

  it('does not resurrect a deleted plan', () => {
    const { store, storage } = launchStore(buildAppData());
    editPlan(store, { title: 'Bowls' });

    store.set(updateDataAtom, (data) => deletePlan(data, 'plan'));
    jest.runAllTimers();

    expect(readAfterRelaunch(storage).plans).toEqual([]);
  });
});

describe('the lane fallback', () => {
  const tickedItem = buildChecklistItem({ done: true });
  const launchInLane = (lane) =>
    launchStore(buildAppData({ plans: [buildPlan({ lane })], checklist: [tickedItem] }));
  const raiseVoidThreshold = (data) => ({
    ...data,
    settings: buildSettings({ voidThreshold: 80 }),
  });

  it('is saved with the change, and explained', () => {
    const { store, storage, getToastMessages } = launchInLane('ready');

    editPlan(store, { destinationNote: '' });
    jest.advanceTimersByTime(400);

    expect(readAfterRelaunch(storage).plans[0].lane).toBe('planning');
    expect(getToastMessages()).toEqual([
      '“Mug set” moved back to Planning: Destination note is empty',
    ]);
  });

  it('is not triggered by a value that is retyped within 400 ms', () => {
    const { store, getData } = launchInLane('ready');

    editPlan(store, { destinationNote: '' });
    jest.advanceTimersByTime(399);
    editPlan(store, { destinationNote: 'York' });
    jest.runAllTimers();

    expect(getData().plans[0].lane).toBe('ready');
  });

  it.each([
    ['unticking', (data) => checklistOperations.update(data, tickedItem, { done: false })],
    [
      'a preset edit',
      (data, context) =>
        updatePreset(data, 'small', { name: 'Small', l: 5, w: 5, h: 5, tare: 0 }, context),
    ],
    ['a threshold change', raiseVoidThreshold],
  ])('follows %s', (_name, operation) => {
    const { store, getData } = launchInLane('packed');

    store.set(updateDataAtom, operation);

    expect(getData().plans[0].lane).toBe('planning');
  });

  it('never moves a handed-off plan', () => {
    const { store, getData } = launchInLane('handedOff');

    store.set(updateDataAtom, raiseVoidThreshold);

    expect(getData().plans[0].lane).toBe('handedOff');
  });
});

describe('a failed write', () => {
  const launchWithFailedWrite = () => {
    const app = launchStore(buildAppData());
    app.storage.isFailing = true;
    editPlan(app.store, { title: 'Bowls' });
    jest.runAllTimers();

    return app;
  };

  it('raises the save error and keeps the change in memory', () => {
    const { store, getData } = launchWithFailedWrite();

    expect([store.get(hasSaveErrorAtom), getData().plans[0].title]).toEqual([true, 'Bowls']);
  });

  it('keeps the save error when Retry fails', () => {
    const { store } = launchWithFailedWrite();

    store.set(commitAtom);

    expect(store.get(hasSaveErrorAtom)).toBe(true);
  });

  it('is written by Retry', () => {
    const { store, storage } = launchWithFailedWrite();
    storage.isFailing = false;

    store.set(commitAtom);

    expect([store.get(hasSaveErrorAtom), readAfterRelaunch(storage).plans[0].title]).toEqual([
      false,
      'Bowls',
    ]);
  });
});

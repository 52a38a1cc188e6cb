import {
  buildAppData,
  buildChecklistItem,
  buildContext,
  buildItem,
  buildPlan,
  buildPreset,
  buildSettings,
} from '@test/builders';
import { createFakeStorage } from '@test/fakes';

import { commitAtom, hasSaveErrorAtom, updateDataAtom } from '@/atoms/commit';
import { changeUnitSystemAtom, replaceDataAtom } from '@/atoms/lifecycle';
import { deletePreset, updatePreset } from '@/domain/boxes/presetOperations';
import { copyPlan, createPlan, deletePlan } from '@/domain/plans/planOperations';
import { EMPTY_APP_DATA } from '@/domain/records/defaults';

import { copyStorage, launchOnStorage, readAfterRelaunch } from './launchStore';

const OLD_DATA = buildAppData({
  plans: [buildPlan({ lane: 'ready' }), buildPlan({ id: 'sent', lane: 'handedOff' })],
  checklist: [buildChecklistItem({ done: true })],
});

const IMPORTED_DATA = {
  boxes: [buildPreset({ id: 'imported' })],
  plans: [buildPlan({ id: 'imported', boxPresetId: 'imported' })],
  items: [buildItem({ planId: 'imported' })],
  checklist: [buildChecklistItem({ planId: 'imported' })],
  settings: buildSettings({ unitSystem: 'imperial' }),
};

// A fixed context gives the same ids in every run of an operation.
const createAction = (operation) => (store) =>
  store.set(updateDataAtom, (data) => operation(data, buildContext()));

const ACTIONS = [
  ['new plan', createAction((data, context) => createPlan(data, 'new', context))],
  [
    'duplicate',
    createAction((data, context) =>
      copyPlan(data, { sourceId: 'plan', planId: 'new', mode: 'duplicate' }, context),
    ),
  ],
  ['delete plan', createAction((data) => deletePlan(data, 'plan'))],
  [
    'edit preset',
    createAction((data, context) =>
      updatePreset(data, 'small', { name: 'Tiny', l: 5, w: 5, h: 5, tare: 0 }, context),
    ),
  ],
  ['delete preset', createAction((data) => deletePreset(data, 'small'))],
  ['unit change', (store) => store.set(changeUnitSystemAtom, 'imperial')],
  ['import', (store) => store.set(replaceDataAtom, IMPORTED_DATA)],
];

const changeCurrency = (data) => ({ ...data, settings: { ...data.settings, currency: 'EUR' } });
const renamePlans = (data) => ({
  ...data,
  plans: data.plans.map((plan) => ({ ...plan, title: 'Edited' })),
});

/** Launches on `storage`. Each write whose index passes `isFailingWrite` throws. */
const launchWithFaults = (storage, isFailingWrite) => {
  let writeCount = 0;
  const guardWrite =
    (write) =>
    (...writeArguments) => {
      const writeIndex = writeCount++;
      if (isFailingWrite(writeIndex)) throw new Error(`Injected fault at write ${writeIndex}.`);
      write(...writeArguments);
    };
  const app = launchOnStorage({
    ...storage,
    set: guardWrite(storage.set),
    remove: guardWrite(storage.remove),
  });

  return { ...app, getWriteIndexes: () => [...Array(writeCount).keys()] };
};

describe.each(ACTIONS)('%s', (_name, runAction) => {
  const runWithFaults = (isFailingWrite) => {
    const app = launchWithFaults(createFakeStorage(OLD_DATA), isFailingWrite);
    runAction(app.store);

    return app;
  };

  const faultlessRun = runWithFaults(() => false);
  const newData = faultlessRun.getData();
  const writeIndexes = faultlessRun.getWriteIndexes();

  // Write 0 is pendingCommit, so from write 1 on the new data stands.
  const getExpectedData = (faultIndex) => (faultIndex === 0 ? OLD_DATA : newData);

  it('writes pendingCommit and at least two collections', () => {
    expect(writeIndexes.length).toBeGreaterThanOrEqual(4);
  });

  it.each(writeIndexes)('is wholly old or new after a stop at write %d', (faultIndex) => {
    const { storage } = runWithFaults((index) => index >= faultIndex);

    expect(readAfterRelaunch(storage)).toEqual(getExpectedData(faultIndex));
  });

  it.each(writeIndexes)(
    'survives a stop at write %d, then at each write of the relaunch',
    (faultIndex) => {
      const { storage } = runWithFaults((index) => index >= faultIndex);
      const relaunchIndexes = launchWithFaults(copyStorage(storage), () => false).getWriteIndexes();

      for (const secondIndex of [...relaunchIndexes, Infinity]) {
        const relaunch = launchWithFaults(copyStorage(storage), (index) => index >= secondIndex);

        expect(readAfterRelaunch(relaunch.storage)).toEqual(getExpectedData(faultIndex));
      }
    },
  );

  describe.each([
    ['settings', changeCurrency],
    ['plans', renamePlans],
  ])('followed by an edit of %s', (_collection, edit) => {
    it.each(writeIndexes)('saves both without Retry after write %d throws', (faultIndex) => {
      const { store, storage, getData } = runWithFaults((index) => index === faultIndex);

      store.set(updateDataAtom, edit);

      expect([store.get(hasSaveErrorAtom), readAfterRelaunch(storage)]).toEqual([false, getData()]);
    });

    it.each(writeIndexes)('saves both on Retry after writes throw from %d on', (faultIndex) => {
      let isRepaired = false;
      const { store, storage, getData } = runWithFaults(
        (index) => index >= faultIndex && !isRepaired,
      );
      store.set(updateDataAtom, edit);
      isRepaired = true;

      store.set(commitAtom);

      expect([store.get(hasSaveErrorAtom), readAfterRelaunch(storage)]).toEqual([false, getData()]);
    });

    it.each(writeIndexes)(
      'is never mixed when write %d throws and the edit is stopped',
      (faultIndex) => {
        // The edit writes pendingCommit again, and at most one more collection than the action.
        for (let editWriteCount = 0; editWriteCount <= writeIndexes.length; editWriteCount += 1) {
          const { store, storage, getData } = runWithFaults(
            (index) => index === faultIndex || index > faultIndex + editWriteCount,
          );

          store.set(updateDataAtom, edit);

          expect(readAfterRelaunch(storage)).toEqual(
            editWriteCount === 0 ? getExpectedData(faultIndex) : getData(),
          );
        }
      },
    );
  });
});

it.each(launchWithFaults(createFakeStorage(), () => false).getWriteIndexes())(
  'opens empty after the first launch stops at write %d',
  (faultIndex) => {
    const { storage } = launchWithFaults(createFakeStorage(), (index) => index >= faultIndex);

    expect(readAfterRelaunch(storage)).toEqual(EMPTY_APP_DATA);
  },
);

import { buildAppData, buildItem, buildPlan } from '@test/builders';
import { createFakeStorage } from '@test/fakes';
import { launchOnStorage, launchStore, readAfterRelaunch } from '@test/integration/launchStore';

import { updatePlan } from '@/domain/plans/planOperations';
import { EMPTY_APP_DATA } from '@/domain/records/defaults';
import { recoverAppData } from '@/domain/records/recoverAppData';
import { DATA_KEYS } from '@/storage/storageKeys';

import { exportDataAtom } from './backup';
import { commitAtom, editDataAtom, hasSaveErrorAtom } from './commit';
import { changeUnitSystemAtom, eraseDataAtom, loadFailureAtom, replaceDataAtom } from './lifecycle';
import { showToastAtom } from './toasts';

jest.useFakeTimers();

const DAMAGED_DATA = buildAppData({ items: [buildItem(), buildItem({ id: 'bad', l: -1 })] });
const NEWER_DATA = { ...buildAppData(), schemaVersion: 2 };

const editTitle = (store) =>
  store.set(editDataAtom, (data, context) => updatePlan(data, 'plan', { title: 'Bowls' }, context));

describe('launch', () => {
  it('commits every key the first time', () => {
    expect(launchStore().storage.getAllKeys()).toEqual(DATA_KEYS);
  });

  it('deletes cached backups', () => {
    expect(launchStore().files.clearCache).toHaveBeenCalled();
  });

  it('completes a pending commit', () => {
    const { storage } = launchStore({ ...buildAppData(), pendingCommit: { plans: [], items: [] } });

    expect(storage.values).toEqual(
      createFakeStorage(buildAppData({ plans: [], items: [] })).values,
    );
  });

  it('opens with the save error when a pending commit cannot be completed', () => {
    const storage = createFakeStorage({
      ...buildAppData(),
      pendingCommit: { plans: [], items: [] },
    });
    storage.isFailing = true;

    const { store, getData } = launchOnStorage(storage);

    expect([store.get(hasSaveErrorAtom), getData().plans]).toEqual([true, []]);
  });
});

describe.each([
  ['damaged', DAMAGED_DATA],
  ['newerVersion', NEWER_DATA],
])('a store with status %s', (status, storedData) => {
  it('is reported and not overwritten', () => {
    const { store, storage } = launchStore(storedData);

    store.set(commitAtom);

    expect(store.get(loadFailureAtom).status).toBe(status);
    expect(storage.values).toEqual(createFakeStorage(storedData).values);
  });

  it('is exported as stored', async () => {
    const { store, files } = launchStore(storedData);

    await store.set(exportDataAtom);

    expect(JSON.parse(files.shareFile.mock.calls[0][1])).toMatchObject(storedData);
  });

  it('is replaced by an import', () => {
    const { store, storage } = launchStore(storedData);

    store.set(replaceDataAtom, buildAppData());

    expect([store.get(loadFailureAtom), readAfterRelaunch(storage)]).toEqual([
      null,
      buildAppData(),
    ]);
  });

  it('is erased', () => {
    const { store, storage } = launchStore(storedData);

    store.set(eraseDataAtom);

    expect([store.get(loadFailureAtom), readAfterRelaunch(storage)]).toEqual([
      null,
      EMPTY_APP_DATA,
    ]);
  });
});

it('continues without the damaged records', () => {
  const { store, storage } = launchStore(DAMAGED_DATA);

  store.set(replaceDataAtom, recoverAppData(store.get(loadFailureAtom).collections, 'metric'));

  expect(readAfterRelaunch(storage)).toEqual(buildAppData());
});

it('applies the lane fallback to an import', () => {
  const { store, storage, getToastMessages } = launchStore();

  store.set(replaceDataAtom, buildAppData({ plans: [buildPlan({ lane: 'ready' })], items: [] }));

  expect(readAfterRelaunch(storage).plans[0].lane).toBe('planning');
  expect(getToastMessages()).toEqual(['“Mug set” moved back to Planning: No items']);
});

describe.each([
  ['an import', (store) => store.set(replaceDataAtom, EMPTY_APP_DATA)],
  ['an erase', (store) => store.set(eraseDataAtom)],
])('%s', (_name, removeData) => {
  it('is not undone by a pending save', () => {
    const { store, storage } = launchStore(buildAppData());
    editTitle(store);

    removeData(store);
    jest.runAllTimers();

    expect(readAfterRelaunch(storage)).toEqual(EMPTY_APP_DATA);
  });

  it('is refused, with the data kept, when the store fails', () => {
    const { store, storage, getData } = launchStore(buildAppData());
    storage.isFailing = true;

    expect([removeData(store), getData()]).toEqual([false, buildAppData()]);
  });
});

it('dismisses Undo on a unit change, since it holds a record in the old units', () => {
  const { store, getToastMessages } = launchStore(buildAppData());
  store.set(showToastAtom, { message: 'Item deleted', tone: 'neutral', onUndo: jest.fn() });

  store.set(changeUnitSystemAtom, 'imperial');

  expect(getToastMessages()).toEqual([]);
});

it('exports an unsaved change while saving fails, named by the local date', async () => {
  const { store, storage, files } = launchStore(buildAppData());
  storage.isFailing = true;
  editTitle(store);

  await store.set(exportDataAtom);

  expect(files.shareFile).toHaveBeenCalledWith(
    'boxwright-2027-01-10.json',
    expect.stringContaining('"title":"Bowls"'),
  );
});

import { buildAppData } from '@test/builders';
import { createFakeStorage } from '@test/fakes';

import { DataWriter } from './DataWriter';
import { DATA_KEYS } from './storageKeys';

const data = buildAppData();

/** Logs each write that succeeds. A write to `failingKey` throws. */
const createLoggedWriter = (storage = createFakeStorage(data), uncommittedKeys = []) => {
  const log = { writes: [], failingKey: null };
  const set = (key, value) => {
    if (key === log.failingKey) throw new Error(`The write to failingKey ${key} failed.`);
    storage.set(key, value);
    log.writes.push(key);
  };
  const remove = (key) => {
    storage.remove(key);
    log.writes.push(`remove ${key}`);
  };

  return { log, writer: new DataWriter({ ...storage, set, remove }, data, uncommittedKeys) };
};

it('writes nothing when no collection changed', () => {
  const { log, writer } = createLoggedWriter();

  writer.commit({ ...data });

  expect(log.writes).toEqual([]);
});

it('writes one changed collection directly', () => {
  const { log, writer } = createLoggedWriter();

  writer.commit({ ...data, items: [] });

  expect(log.writes).toEqual(['items']);
});

it('writes several collections under pendingCommit first', () => {
  const { log, writer } = createLoggedWriter();

  writer.commit({ ...data, plans: [], items: [] });

  expect(log.writes).toEqual(['pendingCommit', 'plans', 'items', 'remove pendingCommit']);
});

it('writes schemaVersion first in an empty store', () => {
  const { log, writer } = createLoggedWriter(createFakeStorage(), DATA_KEYS);

  writer.commit(data);

  expect(log.writes.slice(0, 2)).toEqual(['schemaVersion', 'pendingCommit']);
});

it.each([
  ['pendingCommit', 'rejected'],
  ['items', 'staged'],
  [null, 'complete'],
])('with a failing write to %s returns %s', (failingKey, expected) => {
  const { log, writer } = createLoggedWriter();
  log.failingKey = failingKey;

  expect(writer.commit({ ...data, plans: [], items: [] })).toBe(expected);
});

it('includes the collection of a failed commit in the next one', () => {
  const { log, writer } = createLoggedWriter();
  const withoutItems = { ...data, items: [] };
  log.failingKey = 'items';
  writer.commit(withoutItems);
  log.failingKey = null;

  writer.commit({ ...withoutItems, plans: [] });

  expect(log.writes).toEqual(['pendingCommit', 'plans', 'items', 'remove pendingCommit']);
});

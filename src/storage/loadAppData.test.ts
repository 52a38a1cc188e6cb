import { buildAppData, buildItem, buildPlan } from '@test/builders';
import { createFakeStorage } from '@test/fakes';

import { EMPTY_APP_DATA } from '@/domain/records/defaults';

import { loadAppData } from './loadAppData';
import { serializeStore } from './serializeStore';
import { DATA_KEYS } from './storageKeys';

/** Returns a valid store with each key of `texts` replaced, or removed if its text is `null`. */
const buildStorage = (texts = {}) => {
  const storage = createFakeStorage(buildAppData());
  for (const [key, text] of Object.entries(texts)) {
    if (text === null) storage.remove(key);
    else storage.set(key, text);
  }

  return storage;
};

it('loads a valid store with nothing to commit', () => {
  expect(loadAppData(buildStorage())).toEqual({
    status: 'loaded',
    data: buildAppData(),
    uncommittedKeys: [],
  });
});

it.each([
  ['an empty store', undefined],
  ['a store with only schemaVersion', {}],
])('treats %s as a first launch', (_name, data) => {
  expect(loadAppData(createFakeStorage(data))).toEqual({
    status: 'loaded',
    data: EMPTY_APP_DATA,
    uncommittedKeys: DATA_KEYS,
  });
});

it('reads pendingCommit over the keys', () => {
  const plans = [buildPlan({ title: 'Newer' })];

  expect(loadAppData(buildStorage({ pendingCommit: JSON.stringify({ plans }) }))).toEqual({
    status: 'loaded',
    data: buildAppData({ plans }),
    uncommittedKeys: DATA_KEYS,
  });
});

it.each(DATA_KEYS)('treats a missing %s as damage', (key) => {
  expect(loadAppData(buildStorage({ [key]: null })).status).toBe('damaged');
});

it.each([
  ['truncated JSON', { items: '[{"id":' }],
  ['a collection that is not a list', { checklist: '{}' }],
  ['an invalid record', { items: JSON.stringify([buildItem({ count: 0 })]) }],
  ['an orphaned record', { plans: '[]' }],
  ['an unreadable schemaVersion', { schemaVersion: 'x' }],
  ['a truncated pendingCommit', { pendingCommit: '{"plans":[' }],
  ['a garbled key in pendingCommit', { pendingCommit: '{"items":[],"plbns":[]}' }],
])('treats %s as damage', (_name, texts) => {
  expect(loadAppData(buildStorage(texts)).status).toBe('damaged');
});

it('returns the readable collections of a damaged store', () => {
  expect(loadAppData(buildStorage({ items: 'x' })).collections).toEqual(
    buildAppData({ items: [] }),
  );
});

it('reports a newer version whatever its records are', () => {
  expect(loadAppData(buildStorage({ schemaVersion: '2', plans: '{}' }))).toEqual({
    status: 'newerVersion',
  });
});

it('reports a store that does not open', () => {
  const getString = () => {
    throw new Error('The store does not open.');
  };

  expect(loadAppData({ ...createFakeStorage(), getString })).toEqual({ status: 'unavailable' });
});

it('serializes a damaged store with its unreadable text', () => {
  expect(JSON.parse(serializeStore(buildStorage({ items: '[{"id":' })))).toEqual({
    schemaVersion: 1,
    ...buildAppData({ items: '[{"id":' }),
  });
});

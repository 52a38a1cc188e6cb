import {
  cacheArrangement,
  getArrangementKey,
  getCachedArrangement,
  MAX_CACHE_SIZE,
  MAX_CACHED_BLOCK_COUNT,
} from './arrangementCache';
import { buildBox, buildItem } from './testSupport/builders';
import type { Arrangement, Block } from './types';

const ARRANGEMENT: Arrangement = { status: 'feasible', blocks: [], unplacedItems: [] };
const BOX = buildBox(30, 20, 15);

it('gives different keys for a different box, size, count or item order', () => {
  const keys = [
    getArrangementKey(BOX, [buildItem(1, 2, 3), buildItem(4, 5, 6)]),
    getArrangementKey(buildBox(30, 15, 20), [buildItem(1, 2, 3), buildItem(4, 5, 6)]),
    getArrangementKey(BOX, [buildItem(1, 2, 3.5), buildItem(4, 5, 6)]),
    getArrangementKey(BOX, [buildItem(1, 2, 3, 2), buildItem(4, 5, 6)]),
    getArrangementKey(BOX, [buildItem(4, 5, 6), buildItem(1, 2, 3)]),
  ];

  expect(new Set(keys).size).toBe(keys.length);
});

it('leaves properties other than sizes and counts out of the key', () => {
  const namedItem = { ...buildItem(1, 2, 3), name: 'Mug' };

  expect(getArrangementKey(BOX, [namedItem])).toBe(getArrangementKey(BOX, [buildItem(1, 2, 3)]));
});

it('evicts only the least recently stored arrangement when it is full', () => {
  for (let index = 0; index <= MAX_CACHE_SIZE; index++) cacheArrangement(`${index}`, ARRANGEMENT);

  expect([getCachedArrangement('0'), getCachedArrangement('1')]).toEqual([undefined, ARRANGEMENT]);
});

it('evicts an arrangement when the cached blocks exceed their limit', () => {
  const block: Block = {
    itemIndex: 0,
    position: [0, 0, 0],
    unitSize: [1, 1, 1],
    unitCounts: [1, 1, 1],
  };
  cacheArrangement('large', { ...ARRANGEMENT, blocks: Array(MAX_CACHED_BLOCK_COUNT).fill(block) });

  cacheArrangement('small', { ...ARRANGEMENT, blocks: [block] });

  expect(getCachedArrangement('large')).toBeUndefined();
});

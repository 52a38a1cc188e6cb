import type { Dimensions } from '@/domain/records/types';

import type { Arrangement, ArrangementItem } from './types';

export const MAX_CACHE_SIZE = 200;

// An arrangement usually has a few blocks, but that of the largest plan has hundreds.
export const MAX_CACHED_BLOCK_COUNT = 50_000;

// A Map iterates in insertion order, so its first key is the least recently stored.
const arrangementsByKey = new Map<string, Arrangement>();

const getSizeKey = ({ l, w, h }: Dimensions): string => `${l},${w},${h}`;

/** Depends on the order of `items`, because an arrangement refers to them by index. */
export const getArrangementKey = (box: Dimensions, items: readonly ArrangementItem[]): string =>
  `${getSizeKey(box)}|${items.map((item) => `${getSizeKey(item)}*${item.count}`).join(';')}`;

export const getCachedArrangement = (key: string): Arrangement | undefined =>
  arrangementsByKey.get(key);

const isOverLimit = (): boolean =>
  arrangementsByKey.size > MAX_CACHE_SIZE ||
  Array.from(arrangementsByKey.values()).reduce((sum, { blocks }) => sum + blocks.length, 0) >
    MAX_CACHED_BLOCK_COUNT;

export const cacheArrangement = (key: string, arrangement: Arrangement): void => {
  arrangementsByKey.delete(key);
  arrangementsByKey.set(key, arrangement);
  for (const oldestKey of arrangementsByKey.keys()) {
    if (oldestKey === key || !isOverLimit()) break;
    arrangementsByKey.delete(oldestKey);
  }
};

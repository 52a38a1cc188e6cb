import type { Dimensions } from '@/domain/records/types';

import type { Arrangement, ArrangementItem } from './types';

export const MAX_CACHE_SIZE = 200;

// A Map iterates in insertion order, so its first key is the least recently stored.
const arrangementsByKey = new Map<string, Arrangement>();

const getSizeKey = ({ l, w, h }: Dimensions): string => `${l},${w},${h}`;

/** Depends on the order of `items`, because an arrangement refers to them by index. */
export const getArrangementKey = (box: Dimensions, items: readonly ArrangementItem[]): string =>
  `${getSizeKey(box)}|${items.map((item) => `${getSizeKey(item)}*${item.count}`).join(';')}`;

export const getCachedArrangement = (key: string): Arrangement | undefined =>
  arrangementsByKey.get(key);

export const cacheArrangement = (key: string, arrangement: Arrangement): void => {
  arrangementsByKey.delete(key);
  arrangementsByKey.set(key, arrangement);
  for (const oldestKey of arrangementsByKey.keys()) {
    if (arrangementsByKey.size <= MAX_CACHE_SIZE) break;
    arrangementsByKey.delete(oldestKey);
  }
};

import type { ScaledItem, SortedSides } from '../problem/types';

/** A linked list of the items that are still to be placed. Search nodes share its tails. */
export type ItemSequence = {
  item: ScaledItem;
  next: ItemSequence | null;

  /** The least of each side over this item and the later ones. A smaller space is of no use. */
  smallestSides: SortedSides;
};

const getSmallestSides = (a: SortedSides, b: SortedSides): SortedSides => ({
  shortSide: Math.min(a.shortSide, b.shortSide),
  middleSide: Math.min(a.middleSide, b.middleSide),
  longSide: Math.min(a.longSide, b.longSide),
});

export const createItemSequence = (items: readonly ScaledItem[]): ItemSequence | null =>
  items.reduceRight<ItemSequence | null>(
    (next, item) => ({
      item,
      next,
      smallestSides: getSmallestSides(item, next?.smallestSides ?? item),
    }),
    null,
  );

export const isSameSequence = (a: ItemSequence | null, b: ItemSequence | null): boolean =>
  a && b ? a.item === b.item && isSameSequence(a.next, b.next) : a === b;

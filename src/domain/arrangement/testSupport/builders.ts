import type { Dimensions } from '@/domain/records/types';

import type { Arrangement, ArrangementItem } from '../types';

export const buildBox = (l: number, w: number, h: number): Dimensions => ({ l, w, h });

export const buildItem = (l: number, w: number, h: number, count = 1): ArrangementItem => ({
  l,
  w,
  h,
  count,
});

/** 200 items of 999 units, with a total volume of about 217³. */
export const buildLargestItemList = (): ArrangementItem[] =>
  Array.from({ length: 200 }, (_, index) =>
    buildItem(2 + (index % 17) / 2, 2 + (index % 13) / 4, 1 + (index % 7) / 2, 999),
  );

export const countPlacedUnits = ({ blocks }: Arrangement): number =>
  blocks.reduce((sum, { unitCounts: [x, y, z] }) => sum + x * y * z, 0);

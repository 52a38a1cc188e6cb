import type { Block } from '@/domain/arrangement/types';

/** Defaults to one 10 × 10 × 10 unit of the first item, at the origin. */
export const buildBlock = (overrides: Partial<Block> = {}): Block => ({
  itemIndex: 0,
  position: [0, 0, 0],
  unitSize: [10, 10, 10],
  unitCounts: [1, 1, 1],
  ...overrides,
});

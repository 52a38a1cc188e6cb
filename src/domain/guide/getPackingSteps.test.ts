import { buildBlock } from '@test/buildBlock';

import type { Block } from '@/domain/arrangement/types';

import { getPackingSteps } from './getPackingSteps';

const getLastSupport = (...blocks: Block[]) => getPackingSteps(blocks).at(-1)?.supportItemIndex;

it('describes a block on the floor', () => {
  const block = buildBlock({ itemIndex: 2, unitSize: [12, 10, 11], unitCounts: [2, 3, 4] });

  expect(getPackingSteps([block])).toEqual([
    { itemIndex: 2, unitCount: 24, unitCounts: [2, 3, 4], upSide: 11, supportItemIndex: null },
  ]);
});

it('reports no support for a block beside another', () => {
  expect(getLastSupport(buildBlock(), buildBlock({ position: [10, 0, 0] }))).toBeNull();
});

it('chooses the item with the largest contact area', () => {
  const support = getLastSupport(
    buildBlock({ itemIndex: 0 }),
    buildBlock({ itemIndex: 1, position: [10, 0, 0] }),
    buildBlock({ itemIndex: 2, position: [7, 0, 10] }),
  );

  expect(support).toBe(1);
});

it('sums the contact areas of the blocks of one item', () => {
  const support = getLastSupport(
    buildBlock({ itemIndex: 0, unitSize: [3, 10, 10] }),
    buildBlock({ itemIndex: 1, position: [3, 0, 0], unitSize: [4, 10, 10] }),
    buildBlock({ itemIndex: 0, position: [7, 0, 0], unitSize: [3, 10, 10] }),
    buildBlock({ itemIndex: 2, position: [0, 0, 10] }),
  );

  expect(support).toBe(0);
});

it('ignores a lower block that does not touch it', () => {
  const support = getLastSupport(
    buildBlock({ itemIndex: 0, unitSize: [8, 10, 9] }),
    buildBlock({ itemIndex: 1, position: [8, 0, 0] }),
    buildBlock({ itemIndex: 2, position: [0, 0, 10] }),
  );

  expect(support).toBe(1);
});

it('finds contact despite floating-point error', () => {
  const support = getLastSupport(
    buildBlock({ itemIndex: 0, unitSize: [10, 10, 0.1], unitCounts: [1, 1, 3] }),
    buildBlock({ itemIndex: 1, position: [0, 0, 0.3] }),
  );

  expect(support).toBe(0);
});

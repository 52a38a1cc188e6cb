import { buildBlock } from '@test/buildBlock';

import { getOccupiedDimensions } from './getOccupiedDimensions';

it('spans every unit of every block', () => {
  const blocks = [
    buildBlock({ unitCounts: [3, 2, 1] }),
    buildBlock({ position: [0, 0, 10], unitSize: [5, 5, 5] }),
  ];

  expect(getOccupiedDimensions(blocks)).toEqual({ l: 30, w: 20, h: 15 });
});

it('excludes the space between the origin and the blocks', () => {
  expect(getOccupiedDimensions([buildBlock({ position: [20, 5, 0] })])).toEqual({
    l: 10,
    w: 10,
    h: 10,
  });
});

it('removes floating-point error', () => {
  const block = buildBlock({ unitSize: [0.1, 1, 1], unitCounts: [3, 1, 1] });

  expect(getOccupiedDimensions([block]).l).toBe(0.3);
});

it('returns zero sides for no blocks', () => {
  expect(getOccupiedDimensions([])).toEqual({ l: 0, w: 0, h: 0 });
});

import { findArrangement } from './findArrangement';
import { findArrangementInSteps } from './findArrangementInSteps';
import {
  buildBox,
  buildItem,
  buildLargestItemList,
  countPlacedUnits,
} from './testSupport/builders';
import { listViolations } from './testSupport/listViolations';

const INCHES_PER_10_CM = 10 / 2.54;

describe('a feasible plan', () => {
  it.each([
    ['six cubes that fill the floor', buildBox(30, 20, 15), [buildItem(10, 10, 10, 6)]],
    ['a unit that must stand upright', buildBox(8, 8, 40), [buildItem(35, 6, 7)]],
    ['units in two rotations', buildBox(7, 3, 1), [buildItem(2, 1, 1, 10)]],
    ['four units around a hole', buildBox(7, 7, 2), [buildItem(4, 3, 2, 4)]],
    ['four grids around a horizontal hole', buildBox(4, 17, 17), [buildItem(10, 3.5, 4, 8)]],
    [
      'a unit in the hole of a pinwheel',
      buildBox(7, 7, 2),
      [buildItem(5, 2, 2, 4), buildItem(3, 3, 2)],
    ],
    ['decimal sides whose sum is inexact', buildBox(0.3, 0.6, 3.3), [buildItem(0.1, 0.2, 1.1, 27)]],
    [
      'converted sides that fill the box',
      buildBox(30 / 2.54, 70 / 2.54, 10 / 2.54),
      [buildItem(INCHES_PER_10_CM, INCHES_PER_10_CM, INCHES_PER_10_CM, 21)],
    ],
    [
      'a repeating decimal in a very flat box',
      buildBox(9000, 9000, 0.02 / 3),
      [buildItem(9000, 9000, 0.01 / 3, 2)],
    ],
    [
      'very small units beside a very large one',
      buildBox(10_000, 10_000, 10_000),
      [buildItem(0.02, 0.01, 0.01, 500), buildItem(9999.9, 10_000, 10_000)],
    ],
    ['two items of one size', buildBox(4, 2, 2), [buildItem(2, 1, 1, 5), buildItem(1, 2, 1, 3)]],
  ])('arranges %s', (_, box, items) => {
    const arrangement = findArrangement(box, items);

    expect(arrangement.status).toBe('feasible');
    expect(listViolations(box, items, arrangement)).toEqual([]);
  });

  it('has no blocks when there are no items', () => {
    expect(findArrangement(buildBox(1, 1, 1), [])).toEqual({
      status: 'feasible',
      blocks: [],
      unplacedItems: [],
    });
  });

  it('places identical units as one block on the floor, at the origin', () => {
    const { blocks } = findArrangement(buildBox(30, 20, 40), [buildItem(9, 9, 9, 4)]);

    expect(blocks).toEqual([
      { itemIndex: 0, position: [0, 0, 0], unitSize: [9, 9, 9], unitCounts: [2, 2, 1] },
    ]);
  });

  it('packs the larger item first', () => {
    const items = [buildItem(5, 5, 5), buildItem(20, 20, 5)];

    const { blocks } = findArrangement(buildBox(20, 20, 10), items);

    expect(blocks.map(({ itemIndex }) => itemIndex)).toEqual([1, 0]);
  });

  it('keeps the units together in a box that is far too large', () => {
    const items = [buildItem(24, 17, 3, 3), buildItem(9, 9, 11, 4), buildItem(3, 3, 3, 10)];

    const { blocks } = findArrangement(buildBox(200, 200, 200), items);

    const getExtent = (axis: 0 | 1 | 2) =>
      Math.max(...blocks.map((b) => b.position[axis] + b.unitSize[axis] * b.unitCounts[axis]));
    const itemVolume = items.reduce((sum, { l, w, h, count }) => sum + l * w * h * count, 0);
    expect(getExtent(0) * getExtent(1) * getExtent(2)).toBeLessThanOrEqual(2 * itemVolume);
  });

  it('places 999 units within the iterations that 9 need', () => {
    const getStatus = (count: number) =>
      findArrangement(buildBox(20, 20, 20), [buildItem(2, 2, 2, count)], { maxIterations: 3 })
        .status;

    expect([getStatus(9), getStatus(999)]).toEqual(['feasible', 'feasible']);
  });
});

describe('an infeasible plan', () => {
  it('leaves out the seventh cube although its volume fits', () => {
    expect(findArrangement(buildBox(30, 20, 15), [buildItem(10, 10, 10, 7)])).toMatchObject({
      status: 'infeasible',
      unplacedItems: [{ itemIndex: 0, count: 1 }],
    });
  });

  it('places as many units as the box holds', () => {
    const arrangement = findArrangement(buildBox(32, 32, 32), [buildItem(5, 5, 5, 250)]);

    expect(countPlacedUnits(arrangement)).toBe(216);
  });

  it('arranges the other items when one is too large for the box', () => {
    const items = [buildItem(8, 1, 1, 2), buildItem(4, 3, 2, 4)];

    expect(findArrangement(buildBox(7, 7, 2), items)).toMatchObject({
      status: 'infeasible',
      unplacedItems: [{ itemIndex: 0, count: 2 }],
    });
  });

  it('rejects a side that exceeds the box in the twelfth digit, as the fit rule does', () => {
    const items = [buildItem(9.00000000001, 1, 1)];

    expect(findArrangement(buildBox(9, 1, 1), items).status).toBe('infeasible');
  });
});

describe('a bulk plan', () => {
  it.each([
    { count: 999, maxBlockCount: 300 },
    { count: 997, maxBlockCount: 450 },
  ])(
    'arranges 200 items of $count units in at most $maxBlockCount blocks',
    ({ count, maxBlockCount }) => {
      const items = buildLargestItemList().map((item) => ({ ...item, count }));

      const { status, blocks } = findArrangement(buildBox(300, 260, 220), items);

      expect(status).toBe('feasible');
      expect(blocks.length).toBeLessThanOrEqual(maxBlockCount);
    },
  );

  it('supports every unit', () => {
    const box = buildBox(40, 30, 30);
    const items = buildLargestItemList()
      .slice(0, 20)
      .map((item) => ({ ...item, count: 47 }));

    expect(listViolations(box, items, findArrangement(box, items))).toEqual([]);
  });

  it('uses a pinwheel when grids alone do not fit', () => {
    expect(findArrangement(buildBox(7, 7, 30), [buildItem(4, 3, 1, 120)]).status).toBe('feasible');
  });
});

describe('maxIterations', () => {
  it('ends a search without a proof as unknown, with the blocks placed so far', () => {
    const items = [buildItem(5, 5, 5), buildItem(4, 4, 4), buildItem(3, 3, 3)];

    expect(findArrangement(buildBox(20, 20, 20), items, { maxIterations: 2 })).toMatchObject({
      status: 'unknown',
      blocks: [{ itemIndex: 0 }, { itemIndex: 1 }],
      unplacedItems: [{ itemIndex: 2, count: 1 }],
    });
  });

  it('stops a plan of 200 items of 999 units after one block per iteration', () => {
    const box = buildBox(2000, 2000, 2000);

    const { status, blocks } = findArrangement(box, buildLargestItemList(), { maxIterations: 5 });

    expect({ status, blockCount: blocks.length }).toEqual({ status: 'unknown', blockCount: 5 });
  });

  it('stops a tight plan of 200 items of 999 units by default', () => {
    expect(findArrangement(buildBox(218, 218, 218), buildLargestItemList()).status).toBe('unknown');
  });

  it('yields at least once per iteration', () => {
    const box = buildBox(2000, 2000, 2000);

    const steps = [...findArrangementInSteps(box, buildLargestItemList(), { maxIterations: 50 })];

    expect(steps.length).toBeGreaterThanOrEqual(50);
  });
});

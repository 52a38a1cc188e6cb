import { buildFormatter, buildItem } from '@test/builders';

import { describeArrangement, describePlacement } from './arrangementText';

const ITEMS = ['Mug', 'Bowl', 'Tin'].map((name) => buildItem({ name, count: 4 }));

it('does not word an unknown result as not fitting', () => {
  const arrangement = { status: 'unknown', blocks: [], unplacedItems: [] };

  expect(describeArrangement(arrangement, ITEMS)).toBe('No arrangement found, try it by hand');
});

it('names two unplaced items and counts the other units', () => {
  const unplacedItems = ITEMS.map((_item, itemIndex) => ({ itemIndex, count: 3 }));

  expect(describeArrangement({ status: 'infeasible', blocks: [], unplacedItems }, ITEMS)).toBe(
    "Won't fit together. Best attempt leaves out 3 × Mug, 3 × Bowl and 3 more",
  );
});

it.each([
  [[1, 1, 1], 'On Bowl, 11 cm side up'],
  [[1, 1, 3], 'On Bowl, in a stack, 11 cm side up'],
  [[1, 3, 1], 'On Bowl, in a row, 11 cm side up'],
  [[3, 1, 2], 'On Bowl, in a row of 3, 2 layers, 11 cm side up'],
  [[2, 2, 1], 'On Bowl, 2 by 2, 11 cm side up'],
])('describes a block with unitCounts %j', (unitCounts, expected) => {
  const step = { unitCounts, upSide: 11, supportItemIndex: 1 };

  expect(describePlacement(step, ITEMS, buildFormatter())).toBe(expected);
});

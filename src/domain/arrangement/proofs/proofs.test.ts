import { hasInfeasibilityProof } from '../hasInfeasibilityProof';
import { createProblem } from '../problem/createProblem';
import { buildBox, buildItem } from '../testSupport/builders';
import { hasConflictProof } from './hasConflictProof';
import { hasSlotProof } from './hasSlotProof';
import { hasStackingProof } from './hasStackingProof';
import { hasVolumeProof } from './hasVolumeProof';

describe.each([
  {
    name: 'hasVolumeProof',
    hasProof: hasVolumeProof,
    box: buildBox(0.3, 0.3, 0.3),
    buildItems: (count: number) => [buildItem(0.1, 0.1, 0.1, count)],
    capacity: 27,
  },
  {
    name: 'hasStackingProof',
    hasProof: hasStackingProof,
    box: buildBox(36, 36, 4),
    buildItems: (count: number) => [buildItem(30, 21, 1), buildItem(20, 20, 0.5, count)],
    capacity: 6,
  },
  {
    name: 'hasConflictProof',
    hasProof: hasConflictProof,
    box: buildBox(36, 36, 4),
    buildItems: (count: number) => [buildItem(20, 15, 3), buildItem(33, 23, 0.5, count)],
    capacity: 2,
  },
  {
    name: 'hasSlotProof for cubes',
    hasProof: hasSlotProof,
    box: buildBox(30, 20, 15),
    buildItems: (count: number) => [buildItem(10, 10, 10, count)],
    capacity: 6,
  },
  {
    name: 'hasSlotProof for tiles around a larger unit',
    hasProof: hasSlotProof,
    box: buildBox(35, 35, 2),
    buildItems: (count: number) => [buildItem(19, 19, 2), buildItem(10, 10, 1, count)],
    capacity: 10,
  },
])('$name', ({ hasProof, box, buildItems, capacity }) => {
  it('is false for the most units that fit', () => {
    expect(hasProof(createProblem(box, buildItems(capacity)))).toBe(false);
  });

  it('is true for one unit more', () => {
    expect(hasProof(createProblem(box, buildItems(capacity + 1)))).toBe(true);
  });
});

describe('hasInfeasibilityProof', () => {
  it('is true for an item that fits in no rotation', () => {
    expect(hasInfeasibilityProof(buildBox(30, 20, 15), [buildItem(21, 21, 1)])).toBe(true);
  });

  it('is false for two units of exactly half the box', () => {
    expect(hasInfeasibilityProof(buildBox(20, 20, 20), [buildItem(20, 20, 10, 2)])).toBe(false);
  });

  it('is false without items', () => {
    expect(hasInfeasibilityProof(buildBox(1, 1, 1), [])).toBe(false);
  });
});

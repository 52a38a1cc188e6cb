import type { Dimensions } from '@/domain/records/types';

import type { Arrangement, ArrangementItem, Block, Vector } from '../types';

type Unit = { itemIndex: number; start: Vector; end: Vector };

const TOLERANCE = 1e-7;

const listUnits = ({ itemIndex, position, unitSize, unitCounts }: Block): Unit[] => {
  const getCorner = (x: number, y: number, z: number): Vector => [
    position[0] + x * unitSize[0],
    position[1] + y * unitSize[1],
    position[2] + z * unitSize[2],
  ];
  const units: Unit[] = [];
  for (let z = 0; z < unitCounts[2]; z++) {
    for (let y = 0; y < unitCounts[1]; y++) {
      for (let x = 0; x < unitCounts[0]; x++) {
        units.push({ itemIndex, start: getCorner(x, y, z), end: getCorner(x + 1, y + 1, z + 1) });
      }
    }
  }
  return units;
};

const hasOverlap = (a: Unit, b: Unit, axis: 0 | 1): boolean =>
  a.start[axis] < b.end[axis] - TOLERANCE && b.start[axis] < a.end[axis] - TOLERANCE;

const isInsideBox = ({ start, end }: Unit, { l, w, h }: Dimensions): boolean =>
  Math.min(...start) >= 0 && Math.max(end[0] - l, end[1] - w, end[2] - h) <= TOLERANCE;

/** The height at which `unit` stops when it is lowered onto `earlierUnits`. */
const getRestingHeight = (unit: Unit, earlierUnits: readonly Unit[]): number =>
  earlierUnits
    .filter((other) => hasOverlap(unit, other, 0) && hasOverlap(unit, other, 1))
    .reduce((height, other) => Math.max(height, other.end[2]), 0);

const getSidesKey = (sides: readonly number[]): string => [...sides].sort((a, b) => a - b).join();

/** Checks an arrangement unit by unit, independently of the search. Empty if it is valid. */
export const listViolations = (
  box: Dimensions,
  items: readonly ArrangementItem[],
  { status, blocks, unplacedItems }: Arrangement,
): string[] => {
  const violations: string[] = [];
  const units = blocks.flatMap(listUnits);

  units.forEach((unit, index) => {
    if (!isInsideBox(unit, box)) violations.push(`unit ${index} is outside the box`);
    const expectedZ = getRestingHeight(unit, units.slice(0, index));
    if (Math.abs(unit.start[2] - expectedZ) > TOLERANCE) {
      violations.push(`unit ${index} has z=${unit.start[2]}, expected ${expectedZ}`);
    }
  });

  items.forEach(({ l, w, h, count }, index) => {
    const isOfItem = ({ itemIndex }: { itemIndex: number }): boolean => itemIndex === index;
    const actualCount = units.filter(isOfItem).length + (unplacedItems.find(isOfItem)?.count ?? 0);
    if (actualCount !== count) {
      violations.push(`item ${index} has ${actualCount} units, expected ${count}`);
    }
    for (const { unitSize } of blocks.filter(isOfItem)) {
      if (getSidesKey(unitSize) === getSidesKey([l, w, h])) continue;
      violations.push(`item ${index} has a block with unitSize ${unitSize.join()}`);
    }
  });

  if ((status === 'feasible') !== (unplacedItems.length === 0)) {
    violations.push(`status is ${status} with ${unplacedItems.length} unplacedItems`);
  }
  return violations;
};

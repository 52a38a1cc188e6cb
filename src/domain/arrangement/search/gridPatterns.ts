import type { Triple } from '../problem/types';
import type { Pattern } from './types';

const createGrid = (unitSize: Triple, x: number, y: number, z: number): Pattern => ({
  size: { x: x * unitSize.x, y: y * unitSize.y, z: z * unitSize.z },
  unitCount: x * y * z,
  unitSize,
  unitCounts: { x, y, z },
  pinwheelAxis: null,
});

/** How many whole groups of `groupSize` fit in `total`, up to `limit`. */
const countGroups = (total: number, groupSize: number, limit: number): number =>
  Math.min(limit, Math.floor(total / groupSize));

/**
 * Lists the grids of at most `unitCount` units that fill the axes of a space in each of the six
 * orders, and the single unit. Their number does not depend on `unitCount`.
 */
export const listGridPatterns = (
  unitSize: Triple,
  unitCount: number,
  spaceSize: Triple,
): Pattern[] => {
  const maxX = countGroups(spaceSize.x, unitSize.x, unitCount);
  const maxY = countGroups(spaceSize.y, unitSize.y, unitCount);
  const maxZ = countGroups(spaceSize.z, unitSize.z, unitCount);
  const capacity = maxX * maxY * maxZ;
  if (capacity === 0) return [];

  const singleUnit = createGrid(unitSize, 1, 1, 1);
  if (capacity === 1) return [singleUnit];
  if (capacity <= unitCount) return [createGrid(unitSize, maxX, maxY, maxZ), singleUnit];

  const grids: Pattern[] = [];
  const addGrid = (x: number, y: number, z: number): void => {
    for (const { unitCounts } of grids) {
      if (unitCounts.x === x && unitCounts.y === y && unitCounts.z === z) return;
    }
    grids.push(createGrid(unitSize, x, y, z));
  };

  const yAfterX = countGroups(unitCount, maxX, maxY);
  const xAfterY = countGroups(unitCount, maxY, maxX);
  const zAfterX = countGroups(unitCount, maxX, maxZ);
  const zAfterY = countGroups(unitCount, maxY, maxZ);
  const xAfterZ = countGroups(unitCount, maxZ, maxX);
  const yAfterZ = countGroups(unitCount, maxZ, maxY);
  addGrid(maxX, yAfterX, countGroups(unitCount, maxX * yAfterX, maxZ));
  addGrid(xAfterY, maxY, countGroups(unitCount, maxY * xAfterY, maxZ));
  addGrid(maxX, countGroups(unitCount, maxX * zAfterX, maxY), zAfterX);
  addGrid(countGroups(unitCount, maxY * zAfterY, maxX), maxY, zAfterY);
  addGrid(xAfterZ, countGroups(unitCount, maxZ * xAfterZ, maxY), maxZ);
  addGrid(countGroups(unitCount, maxZ * yAfterZ, maxX), yAfterZ, maxZ);
  grids.push(singleUnit);
  return grids;
};

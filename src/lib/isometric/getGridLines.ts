import type { Block } from '@/domain/arrangement/types';

import { AXES, type Axis, type Cuboid, sliceCuboid } from './cuboids';

/** In view units. Denser lines would merge into a dark area. */
const MIN_LINE_SPACING = 4;

/** Returns the unit boundaries on `axis`: both ends, and every nth one between if units are thin. */
const getGridCoordinates = ({ position, unitSize, unitCounts }: Block, axis: Axis): number[] => {
  const stride = Math.ceil(MIN_LINE_SPACING / unitSize[axis]);
  const intervalCount = Math.max(1, Math.floor(unitCounts[axis] / stride));

  return Array.from(
    { length: intervalCount + 1 },
    (_, index) =>
      position[axis] + Math.round((index * unitCounts[axis]) / intervalCount) * unitSize[axis],
  );
};

/** Returns the outline of `face`, which is normal to `faceAxis`, and the lines between its units. */
export const getGridLines = (block: Block, face: Cuboid, faceAxis: Axis): Cuboid[] =>
  AXES.filter((axis) => axis !== faceAxis).flatMap((axis) =>
    getGridCoordinates(block, axis).map((coordinate) => sliceCuboid(face, axis, coordinate)),
  );

// A pinwheel is four equal grids around a square hole, each a quarter turn from the one before:
//
//   D D C C C     No straight cut separates them, so placing the largest grid first never finds it.
//   D D C C C
//   D D . B B
//   A A A B B
//   A A A B B
import { AXES, OTHER_AXES } from '../problem/geometry';
import type { Axis, ScaledBlock, Triple } from '../problem/types';
import type { Pattern } from './types';

const GRID_COUNT = 4;

// Bounds the number of patterns. Units that are small enough to exceed it pack well as grids.
const MAX_ROW_LENGTH = 6;

/** Builds a triple from its values on the two axes across `axis`, and on `axis` itself. */
const createTriple = (axis: Axis, first: number, second: number, along: number): Triple => {
  if (axis === 'x') return { x: along, y: first, z: second };
  return axis === 'y' ? { x: first, y: along, z: second } : { x: first, y: second, z: along };
};

export const listPinwheelPatterns = (
  unitSize: Triple,
  unitCount: number,
  spaceSize: Triple,
): Pattern[] => {
  const pinwheels: Pattern[] = [];
  const maxUnitsPerGrid = Math.floor(unitCount / GRID_COUNT);
  if (maxUnitsPerGrid === 0) return pinwheels;

  for (const axis of AXES) {
    const length = unitSize[OTHER_AXES[axis][0]];
    const width = unitSize[OTHER_AXES[axis][1]];
    const maxSide = Math.min(spaceSize[OTHER_AXES[axis][0]], spaceSize[OTHER_AXES[axis][1]]);
    const maxLayerCount = Math.floor(spaceSize[axis] / unitSize[axis]);

    // The rotation with length and width exchanged gives the mirror image.
    if (length <= width || maxLayerCount === 0) continue;

    const maxRowLength = Math.min(MAX_ROW_LENGTH, maxUnitsPerGrid, (maxSide - width) / length);
    for (let rowLength = 1; rowLength <= maxRowLength; rowLength++) {
      const gridLength = rowLength * length;
      const rowCount = Math.floor(
        Math.min((maxSide - gridLength) / width, maxUnitsPerGrid / rowLength),
      );
      const gridWidth = rowCount * width;

      // Two by two grids in one rotation would fit as well, and are simpler.
      if (2 * Math.max(gridLength, gridWidth) <= maxSide) continue;

      const layerCount = Math.min(
        maxLayerCount,
        Math.floor(maxUnitsPerGrid / (rowLength * rowCount)),
      );
      const side = gridLength + gridWidth;
      pinwheels.push({
        size: createTriple(axis, side, side, layerCount * unitSize[axis]),
        unitCount: GRID_COUNT * rowLength * rowCount * layerCount,
        unitSize,
        unitCounts: createTriple(axis, rowLength, rowCount, layerCount),
        pinwheelAxis: axis,
      });
    }
  }
  return pinwheels;
};

/** Returns the four blocks of the pinwheel that starts with `first` and turns around `axis`. */
export const createPinwheelBlocks = (first: ScaledBlock, axis: Axis): ScaledBlock[] => {
  const [firstAxis, secondAxis] = OTHER_AXES[axis];
  const { position, unitSize, unitCounts } = first;
  const length = unitSize[firstAxis] * unitCounts[firstAxis];
  const width = unitSize[secondAxis] * unitCounts[secondAxis];

  const turnTriple = (triple: Triple): Triple =>
    createTriple(axis, triple[secondAxis], triple[firstAxis], triple[axis]);
  const getPosition = (firstOffset: number, secondOffset: number): Triple =>
    createTriple(
      axis,
      position[firstAxis] + firstOffset,
      position[secondAxis] + secondOffset,
      position[axis],
    );

  const turned = { ...first, unitSize: turnTriple(unitSize), unitCounts: turnTriple(unitCounts) };
  return [
    first,
    { ...turned, position: getPosition(length, 0) },
    { ...first, position: getPosition(width, length) },
    { ...turned, position: getPosition(0, width) },
  ];
};

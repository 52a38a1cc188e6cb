import { buildBlock } from '@test/buildBlock';
import fc from 'fast-check';

import type { Block, Vector } from '@/domain/arrangement/types';
import { getBlockEnd } from '@/domain/guide/getBlockEnd';

import { FACE_NAMES } from './cuboids';
import { getVisibleFaces, type VisibleFace } from './getVisibleFaces';

const AXES = [0, 1, 2] as const;

// Lines of sight through the plane z = 0. The offsets keep them off the edges of integer blocks.
const RAY_ORIGINS = Array.from({ length: 32 * 32 }, (_, index): Vector => [
  (index % 32) / 2 - 7.9,
  Math.floor(index / 32) / 2 - 7.7,
  0,
]);

/** Returns the face that the viewer sees on the line of sight through `origin`, if any. */
const castRay = (blocks: Block[], origin: Vector): string[] =>
  blocks
    .flatMap((block, blockIndex) => {
      const entry = Math.max(...AXES.map((axis) => block.position[axis] - origin[axis]));
      const exits = AXES.map((axis) => getBlockEnd(block)[axis] - origin[axis]);
      const exit = Math.min(...exits);

      return entry < exit
        ? { exit, label: `${blockIndex} ${FACE_NAMES[exits.indexOf(exit)]}` }
        : [];
    })
    .sort((first, second) => second.exit - first.exit)
    .slice(0, 1)
    .map((hit) => hit.label);

const findDrawnFaces = (faces: VisibleFace[], [x, y, z]: Vector): string[] => {
  const [a, b, c] = [x - y, y - z, z - x];

  return faces.flatMap((face) =>
    face.areas
      .filter(
        ({ minA, maxA, minB, maxB, minC, maxC }) =>
          minA < a && a < maxA && minB < b && b < maxB && minC < c && c < maxC,
      )
      .map(() => `${face.blockIndex} ${face.name}`),
  );
};

const expectToMatchRayCasting = (blocks: Block[]) => {
  const faces = getVisibleFaces(blocks);

  expect(RAY_ORIGINS.map((origin) => findDrawnFaces(faces, origin))).toEqual(
    RAY_ORIGINS.map((origin) => castRay(blocks, origin)),
  );
};

const isIntersecting = (block: Block, other: Block) =>
  AXES.every(
    (axis) =>
      block.position[axis] < getBlockEnd(other)[axis] &&
      other.position[axis] < getBlockEnd(block)[axis],
  );

const createVectorArbitrary = (min: number, max: number) =>
  fc.tuple(fc.integer({ min, max }), fc.integer({ min, max }), fc.integer({ min, max }));

const disjointBlocksArbitrary = fc
  .array(
    fc
      .record({ position: createVectorArbitrary(0, 5), unitSize: createVectorArbitrary(1, 3) })
      .map(buildBlock),
    { minLength: 30, maxLength: 60 },
  )
  .map((blocks) =>
    blocks.filter(
      (block, index) => !blocks.slice(0, index).some((other) => isIntersecting(block, other)),
    ),
  );

const countTopLines = (block: Block) =>
  getVisibleFaces([block]).find((face) => face.name === 'top')?.lines.length;

it('agrees with ray casting for any disjoint blocks', () => {
  fc.assert(fc.property(disjointBlocksArbitrary, expectToMatchRayCasting), {
    seed: 1,
    numRuns: 60,
  });
});

it('agrees with ray casting for hundreds of blocks', () => {
  const blocks = Array.from({ length: 6 ** 3 }, (_, index) =>
    buildBlock({
      position: [index % 6, Math.floor(index / 6) % 6, Math.floor(index / 36)],
      unitSize: [1, index % 4 === 0 ? 0.5 : 1, index % 7 === 0 ? 0.5 : 1],
    }),
  );

  expectToMatchRayCasting(blocks);
});

it('agrees with ray casting for three blocks that hide each other in a cycle', () => {
  expectToMatchRayCasting([
    buildBlock({ position: [0, 0, 1], unitSize: [3, 1, 1] }),
    buildBlock({ position: [1, 0, 0], unitSize: [1, 3, 1] }),
    buildBlock({ position: [0, 1, 0], unitSize: [1, 1, 3] }),
  ]);
});

it('omits a face that is covered apart from floating-point error', () => {
  const faces = getVisibleFaces([
    buildBlock({ unitSize: [10, 10, 0.1], unitCounts: [1, 1, 3] }),
    buildBlock({ position: [0, 0, 0.3] }),
  ]);

  expect(faces.filter((face) => face.blockIndex === 0).map((face) => face.name)).toEqual([
    'right',
    'left',
  ]);
});

it('omits the grid lines that another block hides', () => {
  const faces = getVisibleFaces([
    buildBlock({ unitCounts: [3, 1, 1] }),
    buildBlock({ position: [0, 0, 10], unitSize: [15, 10, 10] }),
  ]);
  const topLines = faces.find((face) => face.blockIndex === 0 && face.name === 'top')?.lines ?? [];

  // A line across the top at x has the constant coordinate z - x, where z is 10.
  const lineXs = topLines.filter(({ minC, maxC }) => minC === maxC).map(({ minC }) => 10 - minC);

  expect(new Set(lineXs)).toEqual(new Set([20, 30]));
});

it('draws a line at every unit boundary', () => {
  expect(countTopLines(buildBlock({ unitCounts: [3, 2, 1] }))).toBe(4 + 3);
});

it('draws only outlines when there are more than 100 blocks', () => {
  const blocks = Array.from({ length: 101 }, (_, index) =>
    buildBlock({ position: [0, 10 * index, 0], unitCounts: [3, 1, 1] }),
  );

  const topFaces = getVisibleFaces(blocks).filter((face) => face.name === 'top');

  expect(topFaces.find((face) => face.blockIndex === 100)?.lines).toHaveLength(4);
});

it('thins out the lines between 999 thin units', () => {
  expect(countTopLines(buildBlock({ unitSize: [0.1, 10, 10], unitCounts: [999, 1, 1] }))).toBe(
    25 + 2,
  );
});

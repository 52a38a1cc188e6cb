import { createProblem } from '../problem/createProblem';
import type { ScaledBlock } from '../problem/types';
import { runSteps } from '../runSteps';
import { buildBox, buildItem } from '../testSupport/builders';
import { compactBlocks, MAX_BLOCK_COUNT } from './compactBlocks';

/** A row of `count` cubes of side 2 along x. */
const buildRow = (x: number, y: number, z: number, count: number): ScaledBlock => ({
  item: createProblem(buildBox(20, 20, 20), [buildItem(2, 2, 2)]).items[0],
  position: { x, y, z },
  unitSize: { x: 2, y: 2, z: 2 },
  unitCounts: { x: count, y: 1, z: 1 },
});

const runCompaction = (blocks: ScaledBlock[]) => runSteps(compactBlocks(blocks, 'nearestCorner'));

it('moves a free block to the origin', () => {
  expect(runCompaction([buildRow(5, 6, 7, 2)])).toEqual([buildRow(0, 0, 0, 2)]);
});

it('splits off the units that overhang their support', () => {
  const blocks = runCompaction([buildRow(0, 0, 0, 1), buildRow(0, 0, 2, 3)]);

  expect(blocks).toEqual([buildRow(0, 0, 0, 1), buildRow(2, 0, 0, 2), buildRow(0, 0, 2, 1)]);
});

it('does not rest a unit on an overlap that is a rounding error', () => {
  const side = 1e12;
  const lower = { ...buildRow(0, 0, 0, 1), unitSize: { x: side + 1, y: 2, z: 2 } };
  const upper = { ...buildRow(0, 0, 2, 2), unitSize: { x: side, y: 2, z: 2 } };

  const blocks = runCompaction([lower, upper]);

  expect(blocks.map(({ position }) => position)).toContainEqual({ x: side, y: 0, z: 0 });
});

it('keeps a block whole on two supports of one height', () => {
  const blocks = [buildRow(0, 0, 0, 1), buildRow(2, 0, 0, 2), buildRow(0, 0, 2, 3)];

  expect(runCompaction(blocks)).toEqual(blocks);
});

it('leaves out the highest blocks beyond MAX_BLOCK_COUNT', () => {
  const stack = Array.from({ length: MAX_BLOCK_COUNT + 1 }, (_, index) =>
    buildRow(0, 0, 2 * index, 1),
  );

  expect(runCompaction(stack)).toEqual(stack.slice(0, -1));
});

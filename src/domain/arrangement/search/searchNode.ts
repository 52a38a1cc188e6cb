import { RELATIVE_TOLERANCE } from '../problem/integerScale';
import type { Problem, ScaledBlock, Triple } from '../problem/types';
import { canHold, createBoxSpace, type Space, subtractBlock } from './emptySpaces';
import { createItemSequence, isSameSequence, type ItemSequence } from './itemSequence';
import { createBlocks, type Placement } from './placements';
import type { Strategy } from './types';

/** A partial arrangement. Immutable, so that the search can return to it. */
export type SearchNode = {
  strategy: Strategy;
  parent: SearchNode | null;
  addedBlocks: readonly ScaledBlock[];
  spaces: readonly Space[];

  /** Starts with the item that is being placed. `null` once every item is placed or skipped. */
  sequence: ItemSequence | null;
  remainingCount: number;
  skippedVolume: number;
};

export const createRootNode = ({ boxSize, items }: Problem, strategy: Strategy): SearchNode => {
  const { getPriority } = strategy;
  const sequence = createItemSequence(
    items.slice().sort((a, b) => getPriority(b) - getPriority(a)),
  );
  return {
    strategy,
    parent: null,
    addedBlocks: [],
    spaces: [createBoxSpace(boxSize)],
    sequence,
    remainingCount: sequence?.item.count ?? 0,
    skippedVolume: 0,
  };
};

/** Different priorities often give the same order, and so the same search tree. */
export const isSameRoot = (a: SearchNode, b: SearchNode): boolean =>
  a.strategy.getScore === b.strategy.getScore &&
  a.strategy.comparedSpaceCount === b.strategy.comparedSpaceCount &&
  a.strategy.anchor === b.strategy.anchor &&
  a.strategy.hasPinwheels === b.strategy.hasPinwheels &&
  a.strategy.hasOverhangs === b.strategy.hasOverhangs &&
  isSameSequence(a.sequence, b.sequence);

export const applyPlacement = (
  node: SearchNode,
  { item, next }: ItemSequence,
  placement: Placement,
  boxSize: Triple,
): SearchNode => {
  const { strategy, skippedVolume } = node;
  const addedBlocks = createBlocks(item, placement, strategy.anchor, boxSize);
  const unplacedCount = node.remainingCount - placement.pattern.unitCount;
  const sequence = unplacedCount > 0 ? node.sequence : next;
  const remainingCount = unplacedCount > 0 ? unplacedCount : (next?.item.count ?? 0);
  const spaces = sequence
    ? addedBlocks.reduce(
        (spacesLeft, block) =>
          subtractBlock(spacesLeft, block, sequence.smallestSides, strategy.hasOverhangs),
        node.spaces,
      )
    : [];
  return { strategy, parent: node, addedBlocks, spaces, sequence, remainingCount, skippedVolume };
};

/** Leaves out the remaining units of the current item. */
export const skipItem = (node: SearchNode, { item, next }: ItemSequence): SearchNode => ({
  strategy: node.strategy,
  parent: node,
  addedBlocks: [],
  spaces: node.spaces,
  sequence: next,
  remainingCount: next?.item.count ?? 0,
  skippedVolume: node.skippedVolume + node.remainingCount * item.unitVolume,
});

/** A lower bound on the volume that any completion of `node` leaves out. */
export const getLeastSkippedVolume = (node: SearchNode, { item, next }: ItemSequence): number => {
  let capacity = 0;
  for (const space of node.spaces) {
    if (!canHold(space, item)) continue;
    capacity += Math.floor((space.volume / item.unitVolume) * (1 + RELATIVE_TOLERANCE));
  }

  let volume = node.skippedVolume + Math.max(0, node.remainingCount - capacity) * item.unitVolume;
  for (let later = next; later; later = later.next) {
    const laterItem = later.item;
    if (node.spaces.some((space) => canHold(space, laterItem))) continue;
    volume += laterItem.count * laterItem.unitVolume;
  }
  return volume;
};

export const listBlocks = (node: SearchNode): ScaledBlock[] => {
  const blocks: ScaledBlock[] = [];
  for (let ancestor: SearchNode | null = node; ancestor; ancestor = ancestor.parent) {
    blocks.push(...ancestor.addedBlocks);
  }
  return blocks.reverse();
};

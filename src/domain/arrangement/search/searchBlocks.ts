import type { Problem, ScaledBlock } from '../problem/types';
import type { Steps } from '../types';
import type { ItemSequence } from './itemSequence';
import { listPlacements, type Placement } from './placements';
import {
  applyPlacement,
  createRootNode,
  getLeastSkippedVolume,
  isSameRoot,
  listBlocks,
  type SearchNode,
  skipItem,
} from './searchNode';
import type { Strategy } from './types';

export type SearchLimits = {
  maxIterations: number;

  /** The search stops at this count too, but only once it has finished one greedy pass. */
  softMaxIterations: number;

  /** The search stops at an arrangement that leaves out no more than this volume. */
  targetSkippedVolume: number;
};

export type SearchResult = { blocks: ScaledBlock[]; isComplete: boolean; iterationCount: number };

/** A placement that a greedy pass ranked below its choice. */
type Branch = { node: SearchNode; sequence: ItemSequence; placement: Placement };

type SearchState = {
  problem: Problem;
  limits: SearchLimits;
  iterationCount: number;
  bestNode: SearchNode | null;

  /** Indexed by discrepancy: the sum of the ranks of the placements from the root, best being 0. */
  branches: Branch[][];
};

const shouldStop = ({ limits, iterationCount, bestNode }: SearchState): boolean =>
  iterationCount >= limits.maxIterations ||
  (bestNode !== null &&
    (iterationCount >= limits.softMaxIterations ||
      bestNode.skippedVolume <= limits.targetSkippedVolume));

const canImprove = (node: SearchNode, { bestNode }: SearchState): boolean =>
  bestNode === null ||
  (node.sequence ? getLeastSkippedVolume(node, node.sequence) : node.skippedVolume) <
    bestNode.skippedVolume;

/** Takes the best placement until the items run out, and records the others as branches. */
function* runGreedyPass(start: SearchNode, discrepancy: number, state: SearchState): Steps<void> {
  let node = start;
  while (node.sequence && !shouldStop(state)) {
    yield;
    state.iterationCount++;
    if (!canImprove(node, state)) return;

    const { sequence, remainingCount, spaces, strategy } = node;
    const placements = listPlacements(sequence.item, remainingCount, spaces, strategy);
    placements.forEach((placement, rank) => {
      if (rank > 0) (state.branches[discrepancy + rank] ??= []).push({ node, sequence, placement });
    });
    node = placements[0]
      ? applyPlacement(node, sequence, placements[0], state.problem.boxSize)
      : skipItem(node, sequence);
  }

  // An interrupted pass is kept only if there is no other.
  if (state.bestNode === null || (!node.sequence && canImprove(node, state))) state.bestNode = node;
}

/**
 * Limited discrepancy search: one greedy pass per strategy, then the passes that depart least from
 * those, and so on. Returns the blocks that leave out the least volume. They do not overlap, but
 * are not yet supported.
 */
export function* searchBlocks(
  problem: Problem,
  strategies: readonly Strategy[],
  limits: SearchLimits,
): Steps<SearchResult> {
  const state: SearchState = { problem, limits, iterationCount: 0, bestNode: null, branches: [] };
  const roots: SearchNode[] = [];
  for (const strategy of strategies) {
    if (shouldStop(state)) break;
    const root = createRootNode(problem, strategy);
    if (roots.some((other) => isSameRoot(root, other))) continue;
    roots.push(root);
    yield* runGreedyPass(root, 0, state);
  }

  for (let discrepancy = 1; discrepancy < state.branches.length; discrepancy++) {
    for (const { node, sequence, placement } of state.branches[discrepancy] ?? []) {
      if (shouldStop(state)) break;
      const child = applyPlacement(node, sequence, placement, problem.boxSize);
      yield* runGreedyPass(child, discrepancy, state);
    }
  }

  const { bestNode, iterationCount } = state;
  return {
    blocks: bestNode ? listBlocks(bestNode) : [],
    isComplete: bestNode?.sequence === null && bestNode.skippedVolume === 0,
    iterationCount,
  };
}

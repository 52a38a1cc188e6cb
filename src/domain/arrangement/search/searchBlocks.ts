import type { Problem } from '../problem/types';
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
import type { SearchResult, StopCondition, Strategy } from './types';

/** The result before any search. Every arrangement improves on it. */
export const EMPTY_RESULT: SearchResult = {
  blocks: [],
  anchor: 'origin',
  skippedVolume: Infinity,
  iterationCount: 0,
};

type SearchLimits = {
  maxIterations: number;

  /** Not called until there is an arrangement to return. */
  shouldStopEarly: StopCondition;
};

/** A placement that a greedy pass ranked below its choice. */
type Branch = { node: SearchNode; sequence: ItemSequence; placement: Placement };

type SearchState = {
  problem: Problem;
  limits: SearchLimits;

  /** The best arrangement so far, and the iterations used so far. */
  result: SearchResult;

  /** Indexed by discrepancy: the sum of the ranks of the placements from the root, best being 0. */
  branches: Branch[][];
};

const shouldStop = ({ limits, result: { iterationCount, skippedVolume } }: SearchState): boolean =>
  skippedVolume === 0 ||
  iterationCount >= limits.maxIterations ||
  (skippedVolume < Infinity && limits.shouldStopEarly(iterationCount, skippedVolume));

/** Takes the best placement until the items run out, and records the others as branches. */
function* runGreedyPass(start: SearchNode, discrepancy: number, state: SearchState): Steps<void> {
  const { problem, result, branches } = state;
  let node = start;
  while (node.sequence && !shouldStop(state)) {
    yield;
    result.iterationCount++;

    const { sequence, remainingCount, spaces, strategy } = node;
    const hasBound = result.skippedVolume < Infinity;
    if (hasBound && getLeastSkippedVolume(node, sequence) >= result.skippedVolume) return;

    const placements = listPlacements(sequence.item, remainingCount, spaces, strategy);
    placements.forEach((placement, rank) => {
      if (rank > 0) (branches[discrepancy + rank] ??= []).push({ node, sequence, placement });
    });
    node = placements[0]
      ? applyPlacement(node, sequence, placements[0], problem.boxSize)
      : skipItem(node, sequence);
  }

  // An interrupted pass leaves out the items that it did not reach.
  while (node.sequence) node = skipItem(node, node.sequence);
  if (node.skippedVolume < result.skippedVolume) {
    result.blocks = listBlocks(node);
    result.anchor = node.strategy.anchor;
    result.skippedVolume = node.skippedVolume;
  }
}

/**
 * Limited discrepancy search: one greedy pass per strategy, then the passes that depart least from
 * those, and so on. It continues from the arrangement and the iteration count of `previousResult`.
 */
export function* searchBlocks(
  problem: Problem,
  strategies: readonly Strategy[],
  previousResult: SearchResult,
  limits: SearchLimits,
): Steps<SearchResult> {
  const state: SearchState = { problem, limits, result: { ...previousResult }, branches: [] };
  const roots: SearchNode[] = [];
  for (const strategy of strategies) {
    if (shouldStop(state)) return state.result;
    const root = createRootNode(problem, strategy);
    if (roots.some((other) => isSameRoot(root, other))) continue;
    roots.push(root);
    yield* runGreedyPass(root, 0, state);
  }

  for (let discrepancy = 1; discrepancy < state.branches.length; discrepancy++) {
    for (const { node, sequence, placement } of state.branches[discrepancy] ?? []) {
      if (shouldStop(state)) return state.result;
      const child = applyPlacement(node, sequence, placement, problem.boxSize);
      yield* runGreedyPass(child, discrepancy, state);
    }
  }
  return state.result;
}

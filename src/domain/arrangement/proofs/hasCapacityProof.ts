import type { Problem } from '../problem/types';
import { hasConflictProof } from './hasConflictProof';
import { hasSlotProof } from './hasSlotProof';
import { hasStackingProof } from './hasStackingProof';
import { hasVolumeProof } from './hasVolumeProof';

/** The proofs that cost less than one greedy pass of the search. */
export const hasLinearTimeProof = (problem: Problem): boolean =>
  hasVolumeProof(problem) || hasStackingProof(problem);

/** Whether the items that fit in the box one at a time provably do not fit together. */
export const hasCapacityProof = (problem: Problem): boolean =>
  hasLinearTimeProof(problem) || hasConflictProof(problem) || hasSlotProof(problem);

import type { Problem } from '../problem/types';
import { hasConflictProof } from './hasConflictProof';
import { hasSlotProof } from './hasSlotProof';
import { hasStackingProof } from './hasStackingProof';
import { hasVolumeProof } from './hasVolumeProof';

/** Whether the items that fit in the box one at a time provably do not fit together. */
export const hasCapacityProof = (problem: Problem): boolean =>
  hasVolumeProof(problem) ||
  hasStackingProof(problem) ||
  hasConflictProof(problem) ||
  hasSlotProof(problem);

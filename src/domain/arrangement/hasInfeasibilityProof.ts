import type { Dimensions } from '@/domain/records/types';

import { createProblem } from './problem/createProblem';
import { hasCapacityProof } from './proofs/hasCapacityProof';
import type { ArrangementItem } from './types';

/** Whether `findArrangement` would return `infeasible`. Runs the proofs only, without a search. */
export const hasInfeasibilityProof = (
  box: Dimensions,
  items: readonly ArrangementItem[],
): boolean => {
  const problem = createProblem(box, items);
  return problem.hasOversizedItem || hasCapacityProof(problem);
};

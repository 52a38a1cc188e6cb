import { roundHalfUp } from '@/domain/numbers/decimalArithmetic';
import type { PackPlan } from '@/domain/records/types';

import type { BudgetState } from './types';

// Subtraction keeps the absolute error of its operands, which are at most 10,000.
const DIFFERENCE_DECIMAL_COUNT = 10;

/** Returns 0 if the estimate is within the budget, or if either is blank. */
export const getOverBudgetAmount = ({ postageEstimate, postageBudget }: PackPlan): number =>
  postageEstimate !== null && postageBudget !== null && postageEstimate > postageBudget
    ? roundHalfUp(postageEstimate - postageBudget, DIFFERENCE_DECIMAL_COUNT)
    : 0;

export const exceedsSaleValue = ({ postageBudget, saleValue }: PackPlan): boolean =>
  postageBudget !== null && saleValue !== null && postageBudget > saleValue;

export const getBudgetState = (plan: PackPlan): BudgetState => {
  if (getOverBudgetAmount(plan) > 0) return 'overBudget';
  if (exceedsSaleValue(plan)) return 'exceedsSaleValue';
  if (plan.postageEstimate === null || plan.postageBudget === null) return 'unset';

  return 'withinBudget';
};

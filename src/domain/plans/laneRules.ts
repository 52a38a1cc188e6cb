import type { Board, PlanView } from '@/domain/board/types';
import { LANES } from '@/domain/records/enums';
import { updateRecord } from '@/domain/records/recordLists';
import type { AppData, Lane, OperationContext } from '@/domain/records/types';

export type MoveRefusal = 'hasBlockers' | 'notPacked';

export const isBlocked = (view: PlanView): boolean => view.evaluation.blockers.length > 0;

/** Returns `null` if the plan can move to `lane`. A move back is always allowed. */
export const getMoveRefusal = (view: PlanView, lane: Lane): MoveRefusal | null => {
  if (LANES.indexOf(lane) <= LANES.indexOf(view.plan.lane)) return null;
  if (lane === 'handedOff' && view.plan.lane !== 'packed') return 'notPacked';

  return isBlocked(view) ? 'hasBlockers' : null;
};

/** A blocked plan can move back to Ready or Packed; the lane fallback then takes it to Planning. */
export const movePlan = (
  data: AppData,
  view: PlanView,
  lane: Lane,
  { timestamp }: OperationContext,
): AppData => {
  if (lane === view.plan.lane || getMoveRefusal(view, lane)) return data;

  const handedOffAt = lane === 'handedOff' ? timestamp : null;

  return {
    ...data,
    plans: updateRecord(data.plans, view.plan.id, { lane, handedOffAt, updatedAt: timestamp }),
  };
};

/** Returns the plans that must go back to Planning: those in Ready or Packed with a blocker. */
export const findFallbackPlans = (board: Board): PlanView[] =>
  [...board.ready, ...board.packed].filter(isBlocked);

export const applyLaneFallback = (
  data: AppData,
  fallbackPlans: readonly PlanView[],
  { timestamp }: OperationContext,
): AppData => {
  if (fallbackPlans.length === 0) return data;

  const planIds = new Set(fallbackPlans.map((view) => view.plan.id));

  return {
    ...data,
    plans: data.plans.map((plan) =>
      planIds.has(plan.id) ? { ...plan, lane: 'planning', updatedAt: timestamp } : plan,
    ),
  };
};

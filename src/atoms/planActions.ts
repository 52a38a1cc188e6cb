import { atom } from 'jotai';

import { findPlanView } from '@/domain/board/boardQueries';
import type { PlanView } from '@/domain/board/types';
import { getMoveRefusal, movePlan } from '@/domain/plans/laneRules';
import { type CopyMode, copyPlan, createPlan, deletePlan } from '@/domain/plans/planOperations';
import type { Lane } from '@/domain/records/types';
import { formatPacket } from '@/lib/format/formatPacket';

import { formatterAtom } from './appData';
import { boardAtom } from './board';
import { commitAtom, updateDataAtom } from './commit';
import { servicesAtom } from './services';
import { dismissUndoToastsAtom, showToastAtom } from './toasts';

/** Returns the id of the new plan. */
export const createPlanAtom = atom(null, (get, set): string => {
  const planId = get(servicesAtom).generateId();
  set(updateDataAtom, (data, context) => createPlan(data, planId, context));

  return planId;
});

/** Returns the id of the copy. */
export const copyPlanAtom = atom(null, (get, set, sourceId: string, mode: CopyMode): string => {
  const planId = get(servicesAtom).generateId();
  set(updateDataAtom, (data, context) => copyPlan(data, { sourceId, planId, mode }, context));

  return planId;
});

export const deletePlanAtom = atom(null, (_get, set, planId: string) => {
  set(dismissUndoToastsAtom);
  set(updateDataAtom, (data) => deletePlan(data, planId));
});

/** Flushes the pending save, whose lane fallback can move the plan, and returns the plan's view. */
const flushPlanAtom = atom(null, (get, set, planId: string): PlanView | undefined => {
  set(commitAtom);

  return findPlanView(get(boardAtom), planId);
});

export const movePlanAtom = atom(null, (get, set, planId: string, lane: Lane) => {
  const view = set(flushPlanAtom, planId);
  if (!view || getMoveRefusal(view, lane)) return;

  if (lane === 'handedOff') set(dismissUndoToastsAtom);
  set(updateDataAtom, (data, context) => movePlan(data, view, lane, context));
  get(servicesAtom).haptics.playLightImpact();
});

/**
 * Copies the packet, and resolves to whether it was copied. With `lane`, the packet reads as it
 * will in that lane, and nothing is copied if the plan cannot move there.
 */
export const copyPacketAtom = atom(
  null,
  async (get, set, planId: string, lane?: Lane): Promise<boolean> => {
    const { clipboard, getCurrentTime } = get(servicesAtom);
    const view = set(flushPlanAtom, planId);
    if (!view || (lane && getMoveRefusal(view, lane))) return false;

    const plan = { ...view.plan, lane: lane ?? view.plan.lane };
    try {
      await clipboard.copyText(
        formatPacket({ ...view, plan }, get(formatterAtom), getCurrentTime()),
      );
    } catch {
      set(showToastAtom, { message: 'Could not copy', tone: 'warning' });

      return false;
    }
    set(showToastAtom, { message: 'Packet copied', tone: 'success' });

    return true;
  },
);

/** Copies the packet as it reads once handed off, then hands off. A failed copy moves nothing. */
export const handOffPlanAtom = atom(null, async (_get, set, planId: string): Promise<void> => {
  if (await set(copyPacketAtom, planId, 'handedOff')) set(movePlanAtom, planId, 'handedOff');
});

import type { AppData } from '@/domain/records/types';

import { buildBoard, compareNewestFirst } from './buildBoard';
import { mapLanes } from './mapLanes';
import type { Board } from './types';

/** Returns the records of both lists that lie between their common prefix and common suffix. */
const findChangedRecords = <T>(before: readonly T[], after: readonly T[]): T[] => {
  if (before === after) return [];

  let start = 0;
  let beforeEnd = before.length;
  let afterEnd = after.length;
  while (start < beforeEnd && before[start] === after[start]) start += 1;
  while (beforeEnd > start && afterEnd > start && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd -= 1;
    afterEnd -= 1;
  }

  return [...before.slice(start, beforeEnd), ...after.slice(start, afterEnd)];
};

/**
 * Returns the board of `after`, given `board`, the board of `before`. Only the plans whose records
 * changed are evaluated again; the other views, and lanes without a change, keep their identity.
 */
export const updateBoard = (board: Board, before: AppData, after: AppData): Board => {
  if (before.boxes !== after.boxes || before.settings !== after.settings) return buildBoard(after);

  const changedIds = new Set([
    ...findChangedRecords(before.plans, after.plans).map((plan) => plan.id),
    ...findChangedRecords(before.items, after.items).map((item) => item.planId),
    ...findChangedRecords(before.checklist, after.checklist).map((item) => item.planId),
  ]);
  const changedViews = buildBoard({
    ...after,
    plans: after.plans.filter((plan) => changedIds.has(plan.id)),
    items: after.items.filter((item) => changedIds.has(item.planId)),
    checklist: after.checklist.filter((item) => changedIds.has(item.planId)),
  });

  return mapLanes((lane) => {
    const keptViews = board[lane].filter((view) => !changedIds.has(view.plan.id));
    const isUnchanged = keptViews.length === board[lane].length && changedViews[lane].length === 0;

    return isUnchanged
      ? board[lane]
      : [...changedViews[lane], ...keptViews].sort(compareNewestFirst);
  });
};

import type { EvaluationSettings } from '@/domain/evaluation/types';
import { findRecordIndex } from '@/domain/records/recordLists';
import type { AppData } from '@/domain/records/types';

import { findPlanView } from './boardQueries';
import { buildBoard, compareNewestFirst, createPlanView } from './buildBoard';
import { findChangedRecords } from './findChangedRecords';
import { mapLanes } from './mapLanes';
import type { Board } from './types';

// Each changed plan is looked up by a scan, so beyond this count a full rebuild is faster.
const MAX_CHANGED_PLAN_COUNT = 50;

const findChangedPlanIds = (before: AppData, after: AppData): Set<string> =>
  new Set([
    ...findChangedRecords(before.plans, after.plans).map((plan) => plan.id),
    ...findChangedRecords(before.items, after.items).map((item) => item.planId),
    ...findChangedRecords(before.checklist, after.checklist).map((item) => item.planId),
  ]);

const hasSameEvaluationSettings = (
  first: EvaluationSettings,
  second: EvaluationSettings,
): boolean =>
  first.dimDivisor === second.dimDivisor &&
  first.voidThreshold === second.voidThreshold &&
  first.tightThreshold === second.tightThreshold;

const applySettings = (board: Board, settings: EvaluationSettings): Board =>
  mapLanes((lane) => board[lane].map((view) => createPlanView({ ...view, settings })));

const replaceViews = (
  board: Board,
  before: AppData,
  after: AppData,
  planIds: Set<string>,
): Board => {
  const oldViews = [...planIds].flatMap((planId) => findPlanView(board, planId) ?? []);

  // The rows of an unchanged collection come from the old views, which saves a scan of it.
  const newViews = buildBoard({
    ...after,
    plans: [...planIds].flatMap((id) => after.plans[findRecordIndex(after.plans, id)] ?? []),
    items:
      before.items === after.items
        ? oldViews.flatMap((view) => view.items)
        : after.items.filter((item) => planIds.has(item.planId)),
    checklist:
      before.checklist === after.checklist
        ? oldViews.flatMap((view) => view.checklist)
        : after.checklist.filter((item) => planIds.has(item.planId)),
  });

  return mapLanes((lane) => {
    const isChanged = newViews[lane].length > 0 || oldViews.some(({ plan }) => plan.lane === lane);
    if (!isChanged) return board[lane];

    const keptViews = board[lane].filter(({ plan }) => !planIds.has(plan.id));

    return [...newViews[lane], ...keptViews].sort(compareNewestFirst);
  });
};

/**
 * Returns the board of `after`, given `board`, the board of `before`. Only the plans whose records
 * changed are evaluated again; the other views, and lanes without a change, keep their identity.
 */
export const updateBoard = (board: Board, before: AppData, after: AppData): Board => {
  if (before.boxes !== after.boxes) return buildBoard(after);

  const planIds = findChangedPlanIds(before, after);
  if (planIds.size > MAX_CHANGED_PLAN_COUNT) return buildBoard(after);

  const updatedBoard = planIds.size === 0 ? board : replaceViews(board, before, after, planIds);

  return hasSameEvaluationSettings(before.settings, after.settings)
    ? updatedBoard
    : applySettings(updatedBoard, after.settings);
};

import { isBlocked } from '@/domain/plans/laneRules';
import { LANES } from '@/domain/records/enums';
import type { PackPlan } from '@/domain/records/types';
import { normalizeForSearch } from '@/domain/text/normalizeForSearch';

import { mapLanes } from './mapLanes';
import { memoizeByIdentity } from './memoizeByIdentity';
import type { Board, PlanView } from './types';

export type BoardFilter = { query: string; isBlockedOnly: boolean };

// Each keystroke of a search reads every title, so a title is normalized only once.
const getSearchText = memoizeByIdentity((plan: PackPlan) => normalizeForSearch(plan.title));

// An edit leaves the long Handed off lane as it is, so it is not counted again.
const countBlockedViews = memoizeByIdentity(
  (views: readonly PlanView[]) => views.filter(isBlocked).length,
);

export const isFilterActive = ({ query, isBlockedOnly }: BoardFilter): boolean =>
  isBlockedOnly || query.trim() !== '';

export const filterBoard = (board: Board, filter: BoardFilter): Board => {
  if (!isFilterActive(filter)) return board;

  const searchText = normalizeForSearch(filter.query);
  const isMatch = (view: PlanView): boolean =>
    (!filter.isBlockedOnly || isBlocked(view)) && getSearchText(view.plan).includes(searchText);

  return mapLanes((lane) => board[lane].filter(isMatch));
};

export const findPlanView = (board: Board, planId: string): PlanView | undefined => {
  for (const lane of LANES) {
    const view = board[lane].find(({ plan }) => plan.id === planId);
    if (view) return view;
  }

  return undefined;
};

export const countPlans = (board: Board): number =>
  LANES.reduce((count, lane) => count + board[lane].length, 0);

export const countBlockedPlans = (board: Board): number =>
  LANES.reduce((count, lane) => count + countBlockedViews(board[lane]), 0);

import type { PlanView } from '@/domain/board/types';
import { getOverBudgetAmount } from '@/domain/evaluation/budget';
import { countDoneItems } from '@/domain/evaluation/findBlockers';
import type { Blocker, NextAction } from '@/domain/evaluation/types';
import { isHandedOff } from '@/domain/plans/isHandedOff';
import { isBlocked } from '@/domain/plans/laneRules';
import type { Box, ChecklistItem } from '@/domain/records/types';

import type { Formatter } from './createFormatter';
import { formatCount } from './formatCount';

const BLOCKER_TEXTS = {
  noBox: 'No box chosen',
  noItems: 'No items',
  overstuffed: 'Box is overstuffed',
  voidRisk: 'Void risk: too much empty room',
  noDestination: 'Destination note is empty',
  noPackNotes: 'Fragile items have no pack notes',
  noEstimate: 'Postage estimate is missing',
  overBudget: 'Postage estimate is over budget',
  exceedsSaleValue: 'Postage exceeds sale value',
  checklistIncomplete: 'Checklist is not complete',
};

const ACTION_TEXTS = {
  noBox: 'Choose a box',
  noItems: 'Add an item',
  overstuffed: 'Choose a larger box or remove items',
  voidRisk: 'Choose a smaller box',
  noDestination: 'Add a destination note',
  noPackNotes: 'Add pack notes for fragile items',
  noEstimate: 'Enter a postage estimate',
  overBudget: 'Lower the postage or raise the budget',
  exceedsSaleValue: 'Lower the budget or check the sale value',
  moveToReady: 'Move to Ready',
  markPacked: 'Seal and mark Packed',
  handOff: 'Copy packet and hand off',
  done: 'Done',
};

export const describeBlocker = (blocker: Blocker): string =>
  blocker.kind === 'itemDoesNotFit'
    ? `Item ${blocker.itemName} does not fit any orientation`
    : BLOCKER_TEXTS[blocker.kind];

export const describeNextAction = (action: NextAction): string => {
  if (action.kind === 'itemDoesNotFit') return `Choose a box that fits ${action.itemName}`;
  if (action.kind === 'checklistIncomplete') {
    return `Tick remaining ${formatCount(action.remainingCount, 'checklist item')}`;
  }

  return ACTION_TEXTS[action.kind];
};

/** The blockers of a handed-off plan can be cleared only after it moves back. */
export const describePlanAction = (view: PlanView): string =>
  isHandedOff(view.plan) && isBlocked(view)
    ? 'Move back to Planning'
    : describeNextAction(view.evaluation.nextAction);

export const describeBlockerCount = (count: number): string =>
  count === 0 ? 'No blockers' : formatCount(count, 'blocker');

export const describeBudgetState = ({ plan, evaluation }: PlanView, formatter: Formatter): string =>
  ({
    overBudget: `Over by ${formatter.formatAmount(getOverBudgetAmount(plan))}`,
    exceedsSaleValue: 'Exceeds sale value',
    unset: 'Unset',
    withinBudget: 'Within budget',
  })[evaluation.budgetState];

export const describeChecklistProgress = (checklist: readonly ChecklistItem[]): string =>
  `${countDoneItems(checklist)} of ${checklist.length} ready`;

export const describeFallback = (views: readonly PlanView[]): string => {
  const [view] = views;
  const blocker = view?.evaluation.blockers[0];

  return views.length === 1 && blocker
    ? `“${view.plan.title}” moved back to Planning: ${describeBlocker(blocker)}`
    : `${views.length} plans moved back to Planning because they now have blockers`;
};

export const getBoxName = (box: Box): string => box.name ?? 'Custom box';

export const describeBoxSize = (box: Box, formatter: Formatter): string =>
  `${formatter.formatDimensions(box)} · tare ${formatter.formatWeight(box.tare)}`;

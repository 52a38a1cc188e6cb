import type { ChecklistItem } from '@/domain/records/types';

import { exceedsSaleValue, getOverBudgetAmount } from './budget';
import { fitsInAnyOrientation } from './geometry';
import type { Blocker, PlanInput, VoidState } from './types';

export const countDoneItems = (checklist: readonly ChecklistItem[]): number =>
  checklist.reduce((count, item) => (item.done ? count + 1 : count), 0);

/** A blocker that another box can clear. */
export const isFitBlocker = ({ kind }: Blocker): boolean =>
  kind === 'itemDoesNotFit' || kind === 'overstuffed' || kind === 'voidRisk';

/** Whether the volume or a single item already rules the box out. */
export const isBoxTooSmall = (blockers: readonly Blocker[]): boolean =>
  blockers.some(({ kind }) => kind === 'itemDoesNotFit' || kind === 'overstuffed');

/** Returns every blocker that applies, in the order in which the packer should clear them. */
export const findBlockers = (
  { plan, box, items, checklist }: PlanInput,
  voidState: VoidState | null,
  hasFragileItem: boolean,
): Blocker[] => {
  const overBudgetAmount = getOverBudgetAmount(plan);
  const remainingCount = checklist.length - countDoneItems(checklist);
  const blockers: Blocker[] = [];

  if (!box) blockers.push({ kind: 'noBox' });
  if (items.length === 0) blockers.push({ kind: 'noItems' });
  for (const item of items) {
    if (box && !fitsInAnyOrientation(item, box)) {
      blockers.push({ kind: 'itemDoesNotFit', itemId: item.id, itemName: item.name });
    }
  }
  if (voidState === 'overstuffed' || voidState === 'voidRisk') blockers.push({ kind: voidState });
  if (plan.destinationNote.trim() === '') blockers.push({ kind: 'noDestination' });
  if (hasFragileItem && plan.packNotes.trim() === '') blockers.push({ kind: 'noPackNotes' });
  if (plan.postageEstimate === null) blockers.push({ kind: 'noEstimate' });
  if (overBudgetAmount > 0) blockers.push({ kind: 'overBudget', amount: overBudgetAmount });
  if (exceedsSaleValue(plan)) blockers.push({ kind: 'exceedsSaleValue' });
  if (remainingCount > 0) blockers.push({ kind: 'checklistIncomplete', remainingCount });

  return blockers;
};

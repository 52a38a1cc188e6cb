import { getPresetBox } from '@/domain/boxes/presetOperations';
import { evaluatePlan } from '@/domain/evaluation/evaluatePlan';
import type { PlanInput } from '@/domain/evaluation/types';
import { compareSortIndex } from '@/domain/records/recordLists';
import type { AppData, Box, PackPlan } from '@/domain/records/types';
import { compareDescending } from '@/domain/text/compareDescending';

import { mapLanes } from './mapLanes';
import type { Board, PlanView } from './types';

/** Returns the rows of each plan, in order of `sortIndex`. */
const groupByPlanId = <T extends { planId: string; sortIndex: number }>(
  rows: readonly T[],
): Map<string, T[]> => {
  const groups = new Map<string, T[]>();
  const unsortedGroups = new Set<T[]>();
  for (const row of rows) {
    let group = groups.get(row.planId);
    if (!group) {
      group = [];
      groups.set(row.planId, group);
    }

    // Most rows are stored in order, and sorting every group would slow the launch.
    if (row.sortIndex !== group.length) unsortedGroups.add(group);
    group.push(row);
  }
  for (const group of unsortedGroups) group.sort(compareSortIndex);

  return groups;
};

export const createPlanView = (input: PlanInput): PlanView => ({
  plan: input.plan,
  box: input.box,
  items: input.items,
  checklist: input.checklist,
  settings: input.settings,
  evaluation: evaluatePlan(input),
});

export const compareNewestFirst = (first: PlanView, second: PlanView): number =>
  compareDescending(
    first.plan.handedOffAt ?? first.plan.createdAt,
    second.plan.handedOffAt ?? second.plan.createdAt,
  ) || compareDescending(first.plan.id, second.plan.id);

export const buildBoard = ({ boxes, plans, items, checklist, settings }: AppData): Board => {
  const boxByPresetId = new Map(boxes.map((preset) => [preset.id, getPresetBox(preset)]));
  const itemsByPlanId = groupByPlanId(items);
  const checklistByPlanId = groupByPlanId(checklist);

  const getBox = ({ boxPresetId, customBox }: PackPlan): Box | null =>
    boxPresetId === null
      ? customBox && { ...customBox, name: null }
      : (boxByPresetId.get(boxPresetId) ?? null);

  const board = mapLanes((): PlanView[] => []);
  for (const plan of plans) {
    board[plan.lane].push(
      createPlanView({
        plan,
        box: getBox(plan),
        items: itemsByPlanId.get(plan.id) ?? [],
        checklist: checklistByPlanId.get(plan.id) ?? [],
        settings,
      }),
    );
  }

  return mapLanes((lane) => board[lane].sort(compareNewestFirst));
};

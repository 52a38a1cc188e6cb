import { getPresetBox } from '@/domain/boxes/presetOperations';
import { evaluatePlan } from '@/domain/evaluation/evaluatePlan';
import type { PlanInput } from '@/domain/evaluation/types';
import { sortRecords } from '@/domain/records/recordLists';
import type { AppData, Box, PackPlan } from '@/domain/records/types';
import { compareDescending } from '@/domain/text/compareDescending';

import { mapLanes } from './mapLanes';
import type { Board, PlanView } from './types';

const groupByPlanId = <T extends { planId: string }>(rows: readonly T[]): Map<string, T[]> => {
  const groups = new Map<string, T[]>();
  for (const row of rows) {
    const group = groups.get(row.planId);
    if (group) group.push(row);
    else groups.set(row.planId, [row]);
  }

  return groups;
};

export const createPlanView = (input: PlanInput): PlanView => ({
  ...input,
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

  const views = plans.map((plan) =>
    createPlanView({
      plan,
      box: getBox(plan),
      items: sortRecords(itemsByPlanId.get(plan.id) ?? []),
      checklist: sortRecords(checklistByPlanId.get(plan.id) ?? []),
      settings,
    }),
  );

  return mapLanes((lane) =>
    views.filter(({ plan }) => plan.lane === lane).sort(compareNewestFirst),
  );
};

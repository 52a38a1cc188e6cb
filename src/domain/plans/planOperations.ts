import { DEFAULT_PLAN_TITLE } from '@/domain/records/defaults';
import {
  findRecordIndex,
  removeRecords,
  sortRecords,
  updateRecord,
} from '@/domain/records/recordLists';
import type { AppData, OperationContext, PackPlan } from '@/domain/records/types';

import { isHandedOff } from './isHandedOff';

type EditableFields = Omit<
  PackPlan,
  'id' | 'lane' | 'createdAt' | 'updatedAt' | 'handedOffAt' | 'boxPresetId' | 'customBox'
>;

/** A plan has a preset or a custom box, never both, so the two fields change together. */
type BoxChoice =
  | { boxPresetId: string; customBox: null }
  | { boxPresetId: null; customBox: PackPlan['customBox'] };

export type PlanChanges = Partial<EditableFields> | BoxChoice;

/** `repeat` is a new order of the same goods; `duplicate` is another carton of the same order. */
export type CopyMode = 'repeat' | 'duplicate';

const BLANK_ORDER = { orderRef: '', destinationNote: '', postageEstimate: null };

const getInitialState = (
  id: string,
  timestamp: string,
): Pick<PackPlan, 'id' | 'lane' | 'createdAt' | 'updatedAt' | 'handedOffAt'> => ({
  id,
  lane: 'planning',
  createdAt: timestamp,
  updatedAt: timestamp,
  handedOffAt: null,
});

/** A deleted plan and a handed-off plan accept no edit. */
export const isPlanEditable = (data: AppData, planId: string): boolean => {
  const plan = data.plans[findRecordIndex(data.plans, planId)];

  return plan !== undefined && !isHandedOff(plan);
};

export const createPlan = (
  data: AppData,
  planId: string,
  { timestamp, generateId }: OperationContext,
): AppData => {
  const plan: PackPlan = {
    ...getInitialState(planId, timestamp),
    ...BLANK_ORDER,
    title: DEFAULT_PLAN_TITLE,
    category: 'other',
    packNotes: '',
    dimNote: '',
    boxPresetId: null,
    customBox: null,
    fillerWeight: 0,
    saleValue: null,
    postageBudget: null,
  };
  const checklist = data.settings.defaultChecklist.map((label, sortIndex) => ({
    id: generateId(),
    planId,
    label,
    done: false,
    sortIndex,
  }));

  return { ...data, plans: [...data.plans, plan], checklist: [...data.checklist, ...checklist] };
};

export const copyPlan = (
  data: AppData,
  { sourceId, planId, mode }: { sourceId: string; planId: string; mode: CopyMode },
  { timestamp, generateId }: OperationContext,
): AppData => {
  const source = data.plans.find((plan) => plan.id === sourceId);
  if (!source) return data;

  const copyRows = <T extends { planId: string; sortIndex: number }>(rows: T[]): T[] =>
    sortRecords(rows.filter((row) => row.planId === sourceId)).map((row) => ({
      ...row,
      id: generateId(),
      planId,
    }));
  const plan = {
    ...source,
    ...getInitialState(planId, timestamp),
    ...(mode === 'repeat' && BLANK_ORDER),
  };
  const checklist = copyRows(data.checklist).map((item) => ({ ...item, done: false }));

  return {
    ...data,
    plans: [...data.plans, plan],
    items: [...data.items, ...copyRows(data.items)],
    checklist: [...data.checklist, ...checklist],
  };
};

const refersToMissingPreset = (data: AppData, changes: PlanChanges): boolean =>
  'boxPresetId' in changes &&
  changes.boxPresetId !== null &&
  !data.boxes.some((preset) => preset.id === changes.boxPresetId);

export const updatePlan = (
  data: AppData,
  planId: string,
  changes: PlanChanges,
  { timestamp }: OperationContext,
): AppData =>
  isPlanEditable(data, planId) && !refersToMissingPreset(data, changes)
    ? {
        ...data,
        plans: updateRecord<PackPlan>(data.plans, planId, { ...changes, updatedAt: timestamp }),
      }
    : data;

export const deletePlan = (data: AppData, planId: string): AppData => ({
  ...data,
  plans: removeRecords(data.plans, (plan) => plan.id === planId),
  items: removeRecords(data.items, (item) => item.planId === planId),
  checklist: removeRecords(data.checklist, (item) => item.planId === planId),
});

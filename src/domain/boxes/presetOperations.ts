import { isHandedOff } from '@/domain/plans/isHandedOff';
import {
  getNextSortIndex,
  removeRecords,
  reorderRecords,
  updateRecord,
} from '@/domain/records/recordLists';
import type {
  AppData,
  BoxPreset,
  CustomBox,
  OperationContext,
  PackPlan,
} from '@/domain/records/types';

export type PresetValues = CustomBox & { name: string };

export const getPresetBox = (preset: BoxPreset): PresetValues => ({
  name: preset.name,
  l: preset.innerL,
  w: preset.innerW,
  h: preset.innerH,
  tare: preset.tareWeight,
});

const getPresetFields = ({
  name,
  l,
  w,
  h,
  tare,
}: PresetValues): Pick<BoxPreset, 'name' | 'innerL' | 'innerW' | 'innerH' | 'tareWeight'> => ({
  name,
  innerL: l,
  innerW: w,
  innerH: h,
  tareWeight: tare,
});

const hasSameMeasurements = (first: CustomBox, second: CustomBox): boolean =>
  first.l === second.l &&
  first.w === second.w &&
  first.h === second.h &&
  first.tare === second.tare;

/** Gives each matching plan that uses `preset` a custom box with the preset's measurements. */
const detachPreset = (
  plans: PackPlan[],
  preset: BoxPreset,
  isMatch: (plan: PackPlan) => boolean,
): PackPlan[] => {
  const { l, w, h, tare } = getPresetBox(preset);
  const isAffected = (plan: PackPlan): boolean => plan.boxPresetId === preset.id && isMatch(plan);
  if (!plans.some(isAffected)) return plans;

  return plans.map((plan) =>
    isAffected(plan) ? { ...plan, boxPresetId: null, customBox: { l, w, h, tare } } : plan,
  );
};

export const addPreset = (
  data: AppData,
  presetId: string,
  values: PresetValues,
  { timestamp }: OperationContext,
): AppData => {
  const preset = {
    id: presetId,
    ...getPresetFields(values),
    sortIndex: getNextSortIndex(data.boxes),
    createdAt: timestamp,
    updatedAt: timestamp,
  };

  return { ...data, boxes: [...data.boxes, preset] };
};

/** Handed-off plans keep the old measurements as a custom box, so that their record stays true. */
export const updatePreset = (
  data: AppData,
  presetId: string,
  values: PresetValues,
  { timestamp }: OperationContext,
): AppData => {
  const preset = data.boxes.find(({ id }) => id === presetId);
  if (!preset) return data;

  return {
    ...data,
    boxes: updateRecord(data.boxes, presetId, { ...getPresetFields(values), updatedAt: timestamp }),
    plans: hasSameMeasurements(getPresetBox(preset), values)
      ? data.plans
      : detachPreset(data.plans, preset, isHandedOff),
  };
};

export const deletePreset = (data: AppData, presetId: string): AppData => {
  const preset = data.boxes.find(({ id }) => id === presetId);
  if (!preset) return data;

  return {
    ...data,
    boxes: removeRecords(data.boxes, ({ id }) => id === presetId),
    plans: detachPreset(data.plans, preset, () => true),
  };
};

export const reorderPresets = (data: AppData, orderedIds: readonly string[]): AppData => ({
  ...data,
  boxes: reorderRecords(data.boxes, orderedIds),
});

export const countPlansByPreset = (plans: readonly PackPlan[]): Map<string, number> => {
  const counts = new Map<string, number>();
  for (const { boxPresetId } of plans) {
    if (boxPresetId !== null) counts.set(boxPresetId, (counts.get(boxPresetId) ?? 0) + 1);
  }

  return counts;
};

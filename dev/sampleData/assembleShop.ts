import { DateTime } from 'luxon';

import { addPreset, type PresetValues } from '@/domain/boxes/presetOperations';
import { createPlan } from '@/domain/plans/planOperations';
import { itemOperations, type ItemValues } from '@/domain/plans/rowOperations';
import { EMPTY_APP_DATA } from '@/domain/records/defaults';
import { updateRecord } from '@/domain/records/recordLists';
import type { AppData, PackPlan } from '@/domain/records/types';

import { createRandom } from './createRandom';

const HOURS_BETWEEN_PLANS = 7;

export type SamplePlan = Partial<PackPlan> & {
  items: ItemValues[];

  /** How many checklist items are ticked. Without it, all are. */
  doneCount?: number;
};

/** A preset's id is its name. `samplePlans` are listed newest first. */
export const assembleShop = (
  presets: readonly PresetValues[],
  samplePlans: readonly SamplePlan[],
): AppData => {
  const { generateId } = createRandom(1);
  const getTimestamp = (age: number): string =>
    DateTime.utc()
      .minus({ hours: age * HOURS_BETWEEN_PLANS })
      .toISO();

  let data = EMPTY_APP_DATA;
  for (const preset of presets) {
    data = addPreset(data, preset.name, preset, {
      timestamp: getTimestamp(samplePlans.length),
      generateId,
    });
  }

  samplePlans.forEach(({ items, doneCount = Infinity, ...fields }, age) => {
    const planId = generateId();
    const context = { timestamp: getTimestamp(age + 1), generateId };
    const handedOffAt = fields.lane === 'handedOff' ? getTimestamp(age) : null;

    data = createPlan(data, planId, context);
    for (const item of items) data = itemOperations.add(data, planId, item, context);
    data = {
      ...data,
      plans: updateRecord<PackPlan>(data.plans, planId, { ...fields, handedOffAt }),
      checklist: data.checklist.map((item) =>
        item.planId === planId ? { ...item, done: item.sortIndex < doneCount } : item,
      ),
    };
  });

  return data;
};

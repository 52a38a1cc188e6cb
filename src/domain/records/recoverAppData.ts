import { z } from 'zod';

import { createRecordSchemas } from './createRecordSchemas';
import { DEFAULT_DIVISORS, DEFAULT_SETTINGS } from './defaults';
import { areThresholdsOrdered } from './thresholds';
import type { AppData, Settings, UnitSystem } from './types';
import { type RawCollections, validateCollections } from './validateCollections';

/** Keeps each valid field of `rawSettings`, and uses the default for the others. */
const recoverSettings = (rawSettings: unknown, unitSystem: UnitSystem): Settings => {
  const defaults = { ...DEFAULT_SETTINGS, unitSystem, dimDivisor: DEFAULT_DIVISORS[unitSystem] };
  const { shape } = createRecordSchemas(unitSystem).settings;
  const fields = z
    .object({
      dimDivisor: shape.dimDivisor.catch(defaults.dimDivisor),
      voidThreshold: shape.voidThreshold.catch(defaults.voidThreshold),
      tightThreshold: shape.tightThreshold.catch(defaults.tightThreshold),
      defaultChecklist: shape.defaultChecklist.catch(defaults.defaultChecklist),
      currency: shape.currency.catch(defaults.currency),
    })
    .safeParse(rawSettings).data;
  const settings = { ...defaults, ...fields };

  return areThresholdsOrdered(settings)
    ? settings
    : {
        ...settings,
        voidThreshold: defaults.voidThreshold,
        tightThreshold: defaults.tightThreshold,
      };
};

/**
 * Returns the valid part of damaged data, whose numbers are in `unitSystem`. A plan whose preset
 * is lost stays, without a box. The items and the checklist of a lost plan are dropped.
 */
export const recoverAppData = (collections: RawCollections, unitSystem: UnitSystem): AppData => {
  const { boxes, plans, items, checklist } = validateCollections(collections, unitSystem).data;
  const presetIds = new Set(boxes.map((preset) => preset.id));
  const planIds = new Set(plans.map((plan) => plan.id));

  return {
    boxes,
    plans: plans.map((plan) =>
      plan.boxPresetId === null || presetIds.has(plan.boxPresetId)
        ? plan
        : { ...plan, boxPresetId: null },
    ),
    items: items.filter((item) => planIds.has(item.planId)),
    checklist: checklist.filter((item) => planIds.has(item.planId)),
    settings: recoverSettings(collections.settings, unitSystem),
  };
};

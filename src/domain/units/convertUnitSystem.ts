import { removeFloatError } from '@/domain/numbers/decimalArithmetic';
import { DEFAULT_DIVISORS } from '@/domain/records/defaults';
import type { AppData, Dimensions, Settings, UnitSystem } from '@/domain/records/types';

import { convertQuantity } from './convertQuantity';

export const hasCustomDivisor = ({ dimDivisor, unitSystem }: Settings): boolean =>
  removeFloatError(dimDivisor) !== DEFAULT_DIVISORS[unitSystem];

/** A custom divisor is kept as its equivalent; the default becomes the default of `unitSystem`. */
export const convertDivisor = (settings: Settings, unitSystem: UnitSystem): number =>
  hasCustomDivisor(settings)
    ? convertQuantity(settings.dimDivisor, 'divisor', unitSystem)
    : DEFAULT_DIVISORS[unitSystem];

export const convertUnitSystem = (data: AppData, unitSystem: UnitSystem): AppData => {
  if (unitSystem === data.settings.unitSystem) return data;

  const convertLength = (length: number): number => convertQuantity(length, 'length', unitSystem);
  const convertWeight = (weight: number): number => convertQuantity(weight, 'weight', unitSystem);
  const convertDimensions = ({ l, w, h }: Dimensions): Dimensions => ({
    l: convertLength(l),
    w: convertLength(w),
    h: convertLength(h),
  });

  return {
    boxes: data.boxes.map((preset) => ({
      ...preset,
      innerL: convertLength(preset.innerL),
      innerW: convertLength(preset.innerW),
      innerH: convertLength(preset.innerH),
      tareWeight: convertWeight(preset.tareWeight),
    })),
    plans: data.plans.map((plan) => ({
      ...plan,
      fillerWeight: convertWeight(plan.fillerWeight),
      customBox: plan.customBox && {
        ...convertDimensions(plan.customBox),
        tare: convertWeight(plan.customBox.tare),
      },
    })),
    items: data.items.map((item) => ({
      ...item,
      ...convertDimensions(item),
      unitWeight: convertWeight(item.unitWeight),
    })),
    checklist: data.checklist,
    settings: {
      ...data.settings,
      unitSystem,
      dimDivisor: convertDivisor(data.settings, unitSystem),
    },
  };
};

import type { UnitSystem } from '@/domain/records/types';

import { METRIC_FACTORS, type Quantity } from './conversionFactors';

/** Converts `value` from the other unit system into `targetSystem`, at full precision. */
export const convertQuantity = (
  value: number,
  quantity: Quantity,
  targetSystem: UnitSystem,
): number => {
  const factor = METRIC_FACTORS[quantity];
  const convertedValue = targetSystem === 'metric' ? value * factor : value / factor;

  // A positive value that underflows to 0 would fail validation at the next launch.
  return value > 0 ? Math.max(convertedValue, Number.MIN_VALUE) : value;
};

import type { PackPlan } from '@/domain/records/types';

/** A handed-off plan is read-only until it is moved back. */
export const isHandedOff = (plan: PackPlan): boolean => plan.lane === 'handedOff';

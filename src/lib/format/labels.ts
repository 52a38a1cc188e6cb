import type { FitStatus } from '@/domain/boxes/rankBoxes';
import type { VoidState } from '@/domain/evaluation/types';
import type { Category, Lane, UnitSystem } from '@/domain/records/types';

export type UnitLabels = Record<'system' | 'length' | 'weight' | 'volume' | 'divisor', string>;

export const BLANK_VALUE = '—';

export const UNIT_LABELS: Record<UnitSystem, UnitLabels> = {
  metric: { system: 'Metric', length: 'cm', weight: 'kg', volume: 'cm³', divisor: 'cm³/kg' },
  imperial: { system: 'Imperial', length: 'in', weight: 'lb', volume: 'in³', divisor: 'in³/lb' },
};

export const LANE_LABELS: Record<Lane, string> = {
  planning: 'Planning',
  ready: 'Ready',
  packed: 'Packed',
  handedOff: 'Handed off',
};

export const CATEGORY_LABELS: Record<Category, string> = {
  fragile: 'Fragile',
  wholesale: 'Wholesale',
  resale: 'Resale',
  return: 'Return',
  gift: 'Gift',
  restock: 'Restock',
  other: 'Other',
};

export const VOID_STATE_LABELS: Record<VoidState, string> = {
  voidRisk: 'Void risk',
  good: 'Good',
  tight: 'Tight',
  overstuffed: 'Overstuffed',
};

export const FIT_STATUS_LABELS: Record<FitStatus, string> = {
  bestFit: 'Best fit',
  good: VOID_STATE_LABELS.good,
  tight: VOID_STATE_LABELS.tight,
  voidRisk: VOID_STATE_LABELS.voidRisk,
  checking: 'Checking',
  unknown: 'Try by hand',
  infeasible: "Won't fit together",
  tooSmall: 'Too small',
};

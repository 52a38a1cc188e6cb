import type { AppData, Settings, UnitSystem } from './types';

export const DEFAULT_PLAN_TITLE = 'Untitled plan';

export const DEFAULT_DIVISORS: Record<UnitSystem, number> = { metric: 5000, imperial: 139 };

export const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'metric',
  dimDivisor: DEFAULT_DIVISORS.metric,
  voidThreshold: 60,
  tightThreshold: 95,
  defaultChecklist: ['Items counted', 'Items wrapped and cushioned', 'Address checked'],
  currency: 'USD',
};

export const EMPTY_APP_DATA: AppData = {
  boxes: [],
  plans: [],
  items: [],
  checklist: [],
  settings: DEFAULT_SETTINGS,
};

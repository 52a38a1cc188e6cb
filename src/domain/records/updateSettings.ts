import type { AppData, Settings } from './types';

/** The unit system is changed by `convertUnitSystem`, which converts the records with it. */
export const updateSettings = (
  data: AppData,
  changes: Partial<Omit<Settings, 'unitSystem'>>,
): AppData => ({ ...data, settings: { ...data.settings, ...changes } });

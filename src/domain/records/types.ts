import type { z } from 'zod';

import type {
  boxPresetSchema,
  checklistItemSchema,
  customBoxSchema,
  packItemSchema,
  packPlanSchema,
  settingsSchema,
} from './recordSchemas';

export type BoxPreset = z.infer<typeof boxPresetSchema>;
export type CustomBox = z.infer<typeof customBoxSchema>;
export type PackPlan = z.infer<typeof packPlanSchema>;
export type PackItem = z.infer<typeof packItemSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export type Lane = PackPlan['lane'];
export type Category = PackPlan['category'];
export type UnitSystem = Settings['unitSystem'];

export type Dimensions = { l: number; w: number; h: number };

/** The box of a plan. `name` is `null` for a custom box. */
export type Box = CustomBox & { name: string | null };

export type AppData = {
  boxes: BoxPreset[];
  plans: PackPlan[];
  items: PackItem[];
  checklist: ChecklistItem[];
  settings: Settings;
};

export type CollectionName = keyof AppData;

/** The time and the id source of an operation, passed in so that the operation stays pure. */
export type OperationContext = { timestamp: string; generateId: () => string };

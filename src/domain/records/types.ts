import type { z } from 'zod';

import type { createRecordSchemas } from './createRecordSchemas';
import type { CATEGORIES, LANES, UNIT_SYSTEMS } from './enums';

export type RecordSchemas = ReturnType<typeof createRecordSchemas>;

export type BoxPreset = z.infer<RecordSchemas['boxes']>;
export type PackPlan = z.infer<RecordSchemas['plans']>;
export type PackItem = z.infer<RecordSchemas['items']>;
export type ChecklistItem = z.infer<RecordSchemas['checklist']>;
export type Settings = z.infer<RecordSchemas['settings']>;

export type Lane = (typeof LANES)[number];
export type Category = (typeof CATEGORIES)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export type Dimensions = { l: number; w: number; h: number };
export type CustomBox = NonNullable<PackPlan['customBox']>;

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

import { z } from 'zod';

import { createRecordSchemas } from './createRecordSchemas';
import type { RecordSchemas, UnitSystem } from './types';

const schemasByUnitSystem: Partial<Record<UnitSystem, RecordSchemas>> = {};

const compileSchemas = ({
  boxes,
  plans,
  items,
  checklist,
  settings,
}: RecordSchemas): RecordSchemas => ({
  boxes: z.compile(boxes),
  plans: z.compile(plans),
  items: z.compile(items),
  checklist: z.compile(checklist),
  settings,
});

/** Returns the record schemas, compiled on first use: a launch validates every stored record. */
export const getCompiledSchemas = (unitSystem: UnitSystem): RecordSchemas =>
  (schemasByUnitSystem[unitSystem] ??= compileSchemas(createRecordSchemas(unitSystem)));

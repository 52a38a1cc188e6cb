import { SCHEMA_VERSION } from '@/domain/records/enums';
import type { AppData } from '@/domain/records/types';

export const serializeBackup = (data: AppData, exportedAt: string): string =>
  JSON.stringify({ schemaVersion: SCHEMA_VERSION, exportedAt, ...data });

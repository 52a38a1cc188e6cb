import { z } from 'zod';

import { SCHEMA_VERSION } from '@/domain/records/enums';
import type { AppData } from '@/domain/records/types';
import { type InvalidRecord, validateCollections } from '@/domain/records/validateCollections';
import { parseJson } from '@/domain/text/parseJson';

import { hasTooManyBrackets, hasTooManyRecords, MAX_BACKUP_BYTE_COUNT } from './backupLimits';

const BYTE_ORDER_MARK = /^\uFEFF/;

const recordListSchema = z.custom<unknown[]>(Array.isArray);
const newerVersionSchema = z.object({ schemaVersion: z.int().gt(SCHEMA_VERSION) });
const backupSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  boxes: recordListSchema,
  plans: recordListSchema,
  items: recordListSchema,
  checklist: recordListSchema,
  settings: z.custom<unknown>((settings) => settings !== undefined),
});

type FileFailureReason = 'tooLarge' | 'tooComplex' | 'notJson' | 'newerVersion';

export type BackupFailure = { ok: false; invalidRecordCount: number } & (
  | { reason: FileFailureReason }
  | { reason: 'notBackup'; invalidKey: string }
  | { reason: 'invalidRecords'; examples: InvalidRecord[] }
);

export type BackupResult = { ok: true; data: AppData } | BackupFailure;

export const createBackupFailure = (reason: FileFailureReason): BackupFailure => ({
  ok: false,
  reason,
  invalidRecordCount: 0,
});

export const parseBackup = (text: string): BackupResult => {
  if (text.length > MAX_BACKUP_BYTE_COUNT) return createBackupFailure('tooLarge');
  if (hasTooManyBrackets(text)) return createBackupFailure('tooComplex');

  const json = parseJson(text.replace(BYTE_ORDER_MARK, ''));
  if (json === undefined) return createBackupFailure('notJson');
  if (newerVersionSchema.safeParse(json).success) return createBackupFailure('newerVersion');

  const backup = backupSchema.safeParse(json);
  if (!backup.success) {
    const invalidKey = String(backup.error.issues[0]?.path[0] ?? 'schemaVersion');

    return { ok: false, reason: 'notBackup', invalidRecordCount: 0, invalidKey };
  }
  if (hasTooManyRecords(backup.data)) return createBackupFailure('tooComplex');

  const { data, invalidRecordCount, examples } = validateCollections(backup.data);

  return invalidRecordCount === 0
    ? { ok: true, data }
    : { ok: false, reason: 'invalidRecords', invalidRecordCount, examples };
};

import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/backupLimits';
import { type BackupResult, createBackupFailure, parseBackup } from '@/domain/backup/parseBackup';
import type { PickedFile } from '@/lib/types/DeviceServices';

const decodeUtf8 = (bytes: Uint8Array): string | null => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
};

/** Rejects only if `file` cannot be read. */
export const readBackupFile = async (file: PickedFile): Promise<BackupResult> => {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return createBackupFailure('tooLarge');

  const text = decodeUtf8(await file.readBytes());

  return text === null ? createBackupFailure('notJson') : parseBackup(text);
};

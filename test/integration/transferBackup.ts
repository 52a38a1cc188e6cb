import { exportDataAtom } from '@/atoms/backup';
import { replaceDataAtom } from '@/atoms/lifecycle';
import { readBackupFile } from '@/storage/readBackupFile';

export const exportBackup = async ({ store, files }) => {
  await store.set(exportDataAtom);

  return files.shareFile.mock.lastCall[1];
};

/** Imports `content`, text or bytes, as the screens do. Returns the result of reading it. */
export const importBackup = async ({ store }, content) => {
  const bytes = Buffer.from(content);
  const result = await readBackupFile({ byteCount: bytes.length, readBytes: async () => bytes });
  if (result.ok) store.set(replaceDataAtom, result.data);

  return result;
};

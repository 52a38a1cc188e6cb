import { useSetAtom, useStore } from 'jotai';

import { appDataAtom } from '@/atoms/appData';
import { exportDataAtom } from '@/atoms/backup';
import { loadFailureAtom, replaceDataAtom } from '@/atoms/lifecycle';
import { showToastAtom } from '@/atoms/toasts';
import { Dialog } from '@/components/overlays/Dialog';
import type { AppData } from '@/domain/records/types';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useShowOverlay } from '@/hooks/useOverlay';
import { describeBackupFailure, describeRecordCounts } from '@/lib/format/backupText';
import { readBackupFile } from '@/storage/readBackupFile';

type BackupTask = 'export' | 'import';

type BackupActions = { runningTask: BackupTask | null; onExport: () => void; onImport: () => void };

export const useBackupActions = (): BackupActions => {
  const store = useStore();
  const { files } = useDeviceServices();
  const showOverlay = useShowOverlay();
  const { runningTaskName, runTask } = useExclusiveTask<BackupTask>();

  const exportData = useSetAtom(exportDataAtom);
  const replaceData = useSetAtom(replaceDataAtom);
  const showToast = useSetAtom(showToastAtom);

  const showImportError = (cause: string): void =>
    showOverlay(<Dialog title="Could not import" message={`${cause}\n\nNothing was changed.`} />);

  const handleReplace = (data: AppData): void => {
    if (replaceData(data)) showToast({ message: 'Backup imported', tone: 'success' });
    else showImportError('The backup could not be saved on this device. Check its free space.');
  };

  const confirmImport = (data: AppData): void => {
    const currentCounts = store.get(loadFailureAtom)
      ? 'data that did not open'
      : describeRecordCounts(store.get(appDataAtom));

    showOverlay(
      <Dialog
        title="Replace everything with this backup?"
        message={`On this device: ${currentCounts}.\nIn the backup: ${describeRecordCounts(data)}.\n\nSettings are replaced too. This cannot be undone.`}
        actions={[{ label: 'Replace', tone: 'destructive', onPress: () => handleReplace(data) }]}
      />,
    );
  };

  const importBackup = async (): Promise<void> => {
    try {
      const file = await files.pickFile();
      if (!file) return;

      const result = await readBackupFile(file);
      if (result.ok) confirmImport(result.data);
      else showImportError(describeBackupFailure(result));
    } catch {
      showImportError('The file could not be opened. Save it to this device and try again.');
    }
  };

  const exportBackup = async (): Promise<void> => {
    try {
      await exportData();
    } catch {
      showOverlay(
        <Dialog
          title="Could not export"
          message="The file could not be created or shared. Check the free space on this device and try again."
        />,
      );
    }
  };

  return {
    runningTask: runningTaskName,
    onExport: () => runTask('export', exportBackup),
    onImport: () => runTask('import', importBackup),
  };
};

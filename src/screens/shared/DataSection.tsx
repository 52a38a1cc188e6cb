import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { eraseDataAtom } from '@/atoms/lifecycle';
import { ActionRow } from '@/components/form/ActionRow';
import { FormSection } from '@/components/form/FormSection';
import { Dialog } from '@/components/overlays/Dialog';
import { useShowOverlay } from '@/hooks/useOverlay';

import { useBackupActions } from './useBackupActions';

type DataSectionProps = {
  title?: string;
  footer?: string;

  /** Without it, there is no export row. */
  exportLabel?: string;
};

export const DataSection = ({ title, footer, exportLabel }: DataSectionProps): ReactElement => {
  const showOverlay = useShowOverlay();
  const { runningTask, onExport, onImport } = useBackupActions();

  const eraseData = useSetAtom(eraseDataAtom);

  const handleErase = (): void => {
    if (eraseData()) return;

    showOverlay(
      <Dialog
        title="Could not erase"
        message="The files could not be deleted. Restart the app and try again."
      />,
    );
  };

  const handleErasePress = (): void =>
    showOverlay(
      <Dialog
        title="Erase all data?"
        message="Every plan, box and setting is removed from this device. This cannot be undone, so export first if you may need them."
        actions={[{ label: 'Erase everything', tone: 'destructive', onPress: handleErase }]}
      />,
    );

  return (
    <FormSection title={title} footer={footer}>
      {exportLabel && (
        <ActionRow
          label={exportLabel}
          icon="export"
          isBusy={runningTask === 'export'}
          onPress={onExport}
        />
      )}
      <ActionRow
        label="Import from a file"
        icon="import"
        isBusy={runningTask === 'import'}
        onPress={onImport}
      />
      <ActionRow label="Erase all data" icon="delete" isDestructive onPress={handleErasePress} />
    </FormSection>
  );
};

import type { ReactElement } from 'react';

import { ActionRow } from '@/components/form/ActionRow';
import { FormSection } from '@/components/form/FormSection';
import { useBackupActions } from '@/screens/shared/useBackupActions';

import { ErrorPage } from './ErrorPage';

type CrashScreenProps = { onRetry: () => void };

export const CrashScreen = ({ onRetry }: CrashScreenProps): ReactElement => {
  const { runningTask, onExport } = useBackupActions();

  return (
    <ErrorPage
      title="Something went wrong"
      message="Boxwright could not show that screen. Your plans and boxes are still here."
    >
      <FormSection>
        <ActionRow label="Try again" icon="reset" onPress={() => onRetry()} />
        <ActionRow
          label="Export all data"
          icon="export"
          isBusy={runningTask === 'export'}
          onPress={onExport}
        />
      </FormSection>
    </ErrorPage>
  );
};

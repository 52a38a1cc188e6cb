import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { loadDataAtom } from '@/atoms/lifecycle';
import { ActionRow } from '@/components/form/ActionRow';
import { FormSection } from '@/components/form/FormSection';
import { DataSection } from '@/screens/shared/DataSection';
import type { LoadFailure } from '@/storage/loadAppData';

import { ErrorPage } from './ErrorPage';
import { RecoverSection } from './RecoverSection';

const TEXTS: Record<LoadFailure['status'], { title: string; message: string }> = {
  damaged: {
    title: 'Some data cannot be read',
    message: 'Nothing has been overwritten. Export a copy as it is stored before you go on.',
  },
  newerVersion: {
    title: 'Your data is from a newer version',
    message: 'Update Boxwright to open it. Nothing has been overwritten.',
  },
  unavailable: {
    title: 'Your data could not be opened',
    message: 'Nothing has been overwritten. Check the free space on this device, then try again.',
  },
};

type RecoveryScreenProps = { failure: LoadFailure };

export const RecoveryScreen = ({ failure }: RecoveryScreenProps): ReactElement => {
  const loadData = useSetAtom(loadDataAtom);

  const isUnavailable = failure.status === 'unavailable';

  return (
    <ErrorPage {...TEXTS[failure.status]}>
      {isUnavailable && (
        <FormSection>
          <ActionRow label="Try again" icon="reset" onPress={() => loadData()} />
        </FormSection>
      )}
      {failure.status === 'damaged' && <RecoverSection collections={failure.collections} />}
      <DataSection exportLabel={isUnavailable ? undefined : 'Export data as stored'} />
    </ErrorPage>
  );
};

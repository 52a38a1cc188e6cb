import { useSetAtom } from 'jotai';
import { type ReactElement, useMemo } from 'react';

import { replaceDataAtom } from '@/atoms/lifecycle';
import { ActionRow } from '@/components/form/ActionRow';
import { FormSection } from '@/components/form/FormSection';
import { Dialog } from '@/components/overlays/Dialog';
import { DEFAULT_SETTINGS } from '@/domain/records/defaults';
import { UNIT_SYSTEMS } from '@/domain/records/enums';
import { recoverAppData } from '@/domain/records/recoverAppData';
import type { UnitSystem } from '@/domain/records/types';
import { type RawCollections, readUnitSystem } from '@/domain/records/validateCollections';
import { useShowOverlay } from '@/hooks/useOverlay';
import { describeRecordCounts } from '@/lib/format/backupText';
import { formatCount } from '@/lib/format/formatCount';
import { UNIT_LABELS } from '@/lib/format/labels';

type RecoverSectionProps = { collections: RawCollections };

/** Offers to go on with the readable records, if there are any. */
export const RecoverSection = ({ collections }: RecoverSectionProps): ReactElement | null => {
  const showOverlay = useShowOverlay();

  const replaceData = useSetAtom(replaceDataAtom);

  const storedUnitSystem = readUnitSystem(collections.settings);
  const readableData = useMemo(
    () => recoverAppData(collections, storedUnitSystem ?? DEFAULT_SETTINGS.unitSystem),
    [collections, storedUnitSystem],
  );

  const handleRecover = (unitSystem: UnitSystem): void => {
    if (replaceData(recoverAppData(collections, unitSystem))) return;

    showOverlay(
      <Dialog
        title="Could not save"
        message="Nothing was changed. Check the free space on this device and try again."
      />,
    );
  };

  // Without the stored unit system the numbers are ambiguous, so the packer names it.
  const handleContinue = (): void =>
    showOverlay(
      <Dialog
        title="Continue without the damaged records?"
        message={`The damaged records are removed for good, so export first if you may need them. Damaged settings go back to their defaults.${storedUnitSystem ? '' : '\n\nWhich units were you using?'}`}
        actions={(storedUnitSystem ? [storedUnitSystem] : UNIT_SYSTEMS).map((unitSystem) => ({
          label: storedUnitSystem
            ? 'Continue'
            : `Continue in ${UNIT_LABELS[unitSystem].system.toLowerCase()} units`,
          tone: 'destructive',
          onPress: () => handleRecover(unitSystem),
        }))}
      />,
    );

  if (readableData.plans.length + readableData.boxes.length === 0) return null;

  return (
    <FormSection
      footer={`Still readable: ${describeRecordCounts(readableData)}, with ${formatCount(readableData.checklist.length, 'checklist item')}.`}
    >
      <ActionRow label="Continue without damaged records" icon="next" onPress={handleContinue} />
    </FormSection>
  );
};

import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { updateDataAtom } from '@/atoms/commit';
import { ActionRow } from '@/components/form/ActionRow';
import { FormSection } from '@/components/form/FormSection';
import { Dialog } from '@/components/overlays/Dialog';
import { deletePreset, getPresetBox, updatePreset } from '@/domain/boxes/presetOperations';
import type { BoxPreset } from '@/domain/records/types';
import { useOverlayState, useShowOverlay } from '@/hooks/useOverlay';
import { BoxFormSheet } from '@/screens/shared/BoxFormSheet';

type EditPresetSheetProps = { preset: BoxPreset; planCount: number };

const describeDeletion = (planCount: number): string => {
  if (planCount === 0) return 'No plan uses this box.';

  return planCount === 1
    ? '1 plan uses this box. It keeps the size and tare as a custom box.'
    : `${planCount} plans use this box. They keep the size and tare as a custom box.`;
};

export const EditPresetSheet = ({ preset, planCount }: EditPresetSheetProps): ReactElement => {
  const { close } = useOverlayState();
  const showOverlay = useShowOverlay();

  const updateData = useSetAtom(updateDataAtom);

  const handleDelete = (): void => {
    close();
    updateData((data) => deletePreset(data, preset.id));
  };

  const handleDeletePress = (): void =>
    showOverlay(
      <Dialog
        title={`Delete “${preset.name}”?`}
        message={describeDeletion(planCount)}
        actions={[{ label: 'Delete', tone: 'destructive', onPress: handleDelete }]}
      />,
    );

  return (
    <BoxFormSheet
      title="Edit box preset"
      hasName
      initialValues={getPresetBox(preset)}
      note={
        planCount > 0
          ? 'Open plans follow a new size or tare. Handed-off plans keep the old one.'
          : undefined
      }
      onSave={(values) =>
        updateData((data, context) => updatePreset(data, preset.id, values, context))
      }
    >
      <FormSection>
        <ActionRow label="Delete box" icon="delete" isDestructive onPress={handleDeletePress} />
      </FormSection>
    </BoxFormSheet>
  );
};

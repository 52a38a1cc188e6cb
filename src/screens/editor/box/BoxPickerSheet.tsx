import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { updateDataAtom } from '@/atoms/commit';
import { ActionRow } from '@/components/form/ActionRow';
import { FormSection } from '@/components/form/FormSection';
import { Sheet } from '@/components/overlays/sheet/Sheet';
import { SheetScrollView } from '@/components/overlays/sheet/SheetScrollView';
import type { PresetValues } from '@/domain/boxes/presetOperations';
import { updatePlan } from '@/domain/plans/planOperations';
import { useOverlayState, useShowOverlay } from '@/hooks/useOverlay';
import { usePlanView } from '@/hooks/usePlanView';
import { countUnits } from '@/lib/format/arrangementText';
import { BoxFormSheet } from '@/screens/shared/BoxFormSheet';
import { NewPresetSheet } from '@/screens/shared/NewPresetSheet';

import { BoxOptions } from './BoxOptions';

type BoxPickerSheetProps = { planId: string };

const describeContents = (unitCount: number): string => {
  if (unitCount === 0) return 'No items to fit yet';

  return unitCount === 1 ? 'For this item' : `For these ${unitCount} items`;
};

export const BoxPickerSheet = ({ planId }: BoxPickerSheetProps): ReactElement | null => {
  const { close } = useOverlayState();
  const showOverlay = useShowOverlay();
  const view = usePlanView(planId);

  const updateData = useSetAtom(updateDataAtom);

  if (!view) return null;

  const { customBox } = view.plan;

  const handleSaveCustomBox = ({ l, w, h, tare }: PresetValues): void => {
    const changes = { boxPresetId: null, customBox: { l, w, h, tare } };
    updateData((data, context) => updatePlan(data, planId, changes, context));
    close();
  };

  const handleCustomBox = (): void =>
    showOverlay(
      <BoxFormSheet
        title="Custom box"
        hasName={false}
        initialValues={customBox ?? undefined}
        onSave={handleSaveCustomBox}
      />,
    );

  return (
    <Sheet title="Choose a box" subtitle={describeContents(countUnits(view.items))}>
      <SheetScrollView>
        <BoxOptions view={view} onSelected={close} />
        <FormSection>
          <ActionRow
            label={customBox ? 'Edit custom box size' : 'Custom box size'}
            icon="customBox"
            onPress={handleCustomBox}
          />
          <ActionRow
            label="New box preset"
            icon="add"
            onPress={() => showOverlay(<NewPresetSheet planId={planId} onSaved={close} />)}
          />
        </FormSection>
      </SheetScrollView>
    </Sheet>
  );
};

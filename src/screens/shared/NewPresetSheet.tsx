import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { updateDataAtom } from '@/atoms/commit';
import { addPreset, type PresetValues } from '@/domain/boxes/presetOperations';
import { updatePlan } from '@/domain/plans/planOperations';
import type { CustomBox } from '@/domain/records/types';

import { BoxFormSheet } from './BoxFormSheet';

type NewPresetSheetProps = {
  /** The plan that gets the new preset as its box. */
  planId?: string;
  initialBox?: CustomBox;
  onSaved?: () => void;
};

export const NewPresetSheet = ({
  planId,
  initialBox,
  onSaved,
}: NewPresetSheetProps): ReactElement => {
  const updateData = useSetAtom(updateDataAtom);

  const handleSave = (values: PresetValues): void => {
    updateData((data, context) => {
      const boxPresetId = context.generateId();
      const dataWithPreset = addPreset(data, boxPresetId, values, context);

      return planId === undefined
        ? dataWithPreset
        : updatePlan(dataWithPreset, planId, { boxPresetId, customBox: null }, context);
    });
    onSaved?.();
  };

  return (
    <BoxFormSheet title="New box preset" hasName initialValues={initialBox} onSave={handleSave} />
  );
};

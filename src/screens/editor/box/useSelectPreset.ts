import { useSetAtom } from 'jotai';

import { updateDataAtom } from '@/atoms/commit';
import { updatePlan } from '@/domain/plans/planOperations';

export const useSelectPreset = (planId: string): ((boxPresetId: string) => void) => {
  const updateData = useSetAtom(updateDataAtom);

  return (boxPresetId) =>
    updateData((data, context) =>
      updatePlan(data, planId, { boxPresetId, customBox: null }, context),
    );
};

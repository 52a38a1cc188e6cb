import { useSetAtom } from 'jotai';

import { updateDataAtom } from '@/atoms/commit';
import { useMenu } from '@/components/overlays/menu/useMenu';
import { updatePlan } from '@/domain/plans/planOperations';
import { CATEGORIES } from '@/domain/records/enums';
import type { PackPlan } from '@/domain/records/types';
import { CATEGORY_LABELS } from '@/lib/format/labels';

export const useCategoryMenu = (plan: PackPlan): ReturnType<typeof useMenu> => {
  const updateData = useSetAtom(updateDataAtom);

  return useMenu('Category', () => [
    CATEGORIES.map((category) => ({
      label: CATEGORY_LABELS[category],
      isSelected: category === plan.category,
      onSelect: () =>
        updateData((data, context) => updatePlan(data, plan.id, { category }, context)),
    })),
  ]);
};

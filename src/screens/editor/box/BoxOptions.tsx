import type { ReactElement } from 'react';

import { FormSection } from '@/components/form/FormSection';
import { AppText } from '@/components/text/AppText';
import type { PlanView } from '@/domain/board/types';
import { findLargestBox } from '@/screens/shared/findLargestBox';

import { BoxOptionRow } from './BoxOptionRow';
import { useBoxRanking } from './useBoxRanking';
import { useSelectPreset } from './useSelectPreset';

type BoxOptionsProps = { view: PlanView; onSelected: () => void };

export const BoxOptions = ({ view, onSelected }: BoxOptionsProps): ReactElement => {
  const rankedBoxes = useBoxRanking(view);
  const selectPreset = useSelectPreset(view.plan.id);

  const largestBox = findLargestBox(rankedBoxes.map(({ box }) => box));

  if (rankedBoxes.length === 0) {
    return (
      <AppText variant="subtitle" color="textSecondary" className="px-6 text-center">
        You have no box presets yet. Save the sizes you stock, and the best fit is picked for each
        parcel.
      </AppText>
    );
  }

  return (
    <FormSection>
      {rankedBoxes.map((rankedBox) => (
        <BoxOptionRow
          key={rankedBox.presetId}
          rankedBox={rankedBox}
          largestBox={largestBox}
          hasItems={view.items.length > 0}
          isSelected={rankedBox.presetId === view.plan.boxPresetId}
          onSelect={() => {
            selectPreset(rankedBox.presetId);
            onSelected();
          }}
        />
      ))}
    </FormSection>
  );
};

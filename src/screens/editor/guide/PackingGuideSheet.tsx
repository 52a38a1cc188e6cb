import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatterAtom } from '@/atoms/appData';
import { ArrangementDiagram } from '@/components/diagram/ArrangementDiagram';
import { FormSection } from '@/components/form/FormSection';
import { Sheet } from '@/components/overlays/sheet/Sheet';
import { SheetScrollView } from '@/components/overlays/sheet/SheetScrollView';
import type { Arrangement } from '@/domain/arrangement/types';
import { getPackingSteps } from '@/domain/guide/getPackingSteps';
import type { Box, PackItem } from '@/domain/records/types';
import { describePlacement, describeUnits } from '@/lib/format/arrangementText';
import { getBoxName } from '@/lib/format/planText';

import { GuideSummary } from './GuideSummary';
import { StepControls } from './StepControls';
import { StepRow } from './StepRow';

// In a shorter window, the previous step would push the active one out of view.
const MIN_HEIGHT_FOR_ADJACENT_STEPS = 600;
const DIAGRAM_HEIGHT_RATIO = 0.28;

type PackingGuideSheetProps = { box: Box; items: readonly PackItem[]; arrangement: Arrangement };

export const PackingGuideSheet = ({
  box,
  items,
  arrangement,
}: PackingGuideSheetProps): ReactElement => {
  const { height } = useWindowDimensions();

  const formatter = useAtomValue(formatterAtom);

  const [activeIndex, setActiveIndex] = useState(0);

  const steps = useMemo(
    () =>
      getPackingSteps(arrangement.blocks).map((step, index) => ({
        index,
        itemIndex: step.itemIndex,
        units: describeUnits({ itemIndex: step.itemIndex, count: step.unitCount }, items),
        placement: describePlacement(step, items, formatter),
      })),
    [arrangement, formatter, items],
  );

  const adjacentCount = height >= MIN_HEIGHT_FOR_ADJACENT_STEPS ? 1 : 0;
  const visibleCount = 2 * adjacentCount + 1;
  const firstIndex = Math.max(
    Math.min(activeIndex - adjacentCount, steps.length - visibleCount),
    0,
  );
  const activeStep = steps[activeIndex];

  return (
    <Sheet
      title="Packing guide"
      subtitle={`${getBoxName(box)} · ${formatter.formatDimensions(box)}`}
    >
      <SheetScrollView>
        <View className="rounded-xl bg-surface p-3">
          <ArrangementDiagram
            box={box}
            blocks={arrangement.blocks}
            activeBlockIndex={activeIndex}
            height={Math.round(height * DIAGRAM_HEIGHT_RATIO)}
            accessibilityLabel={`Diagram of this step. ${activeStep?.units ?? ''}. ${activeStep?.placement ?? ''}`}
          />
        </View>
        <FormSection>
          {steps.slice(firstIndex, firstIndex + visibleCount).map((step) => (
            <StepRow
              key={step.index}
              {...step}
              activeIndex={activeIndex}
              onSelect={setActiveIndex}
            />
          ))}
        </FormSection>
        <GuideSummary items={items} arrangement={arrangement} />
      </SheetScrollView>
      <StepControls index={activeIndex} stepCount={steps.length} onChange={setActiveIndex} />
    </Sheet>
  );
};

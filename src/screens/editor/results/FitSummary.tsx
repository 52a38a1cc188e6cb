import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatterAtom } from '@/atoms/appData';
import { ArrangementDiagram } from '@/components/diagram/ArrangementDiagram';
import { AppText } from '@/components/text/AppText';
import { Chip } from '@/components/text/Chip';
import type { Arrangement, Block } from '@/domain/arrangement/types';
import type { PlanView } from '@/domain/board/types';
import { VOID_STATE_STYLES } from '@/lib/constants/statusStyles';
import { describeArrangement } from '@/lib/format/arrangementText';
import { VOID_STATE_LABELS } from '@/lib/format/labels';
import { getBoxName } from '@/lib/format/planText';

const DIAGRAM_HEIGHT = 148;
const PLACEHOLDER_BOX = { l: 30, w: 24, h: 16 };
const NO_BLOCKS: Block[] = [];

// A longer value is set smaller, so that it stays on one line beside the diagram.
const MAX_DISPLAY_TEXT_LENGTH = 5;

type FitSummaryProps = { view: PlanView; arrangement: Arrangement | undefined };

export const FitSummary = ({ view, arrangement }: FitSummaryProps): ReactElement => {
  const formatter = useAtomValue(formatterAtom);

  const { box, items, evaluation } = view;
  const { fitPct, voidState, itemVolume, boxVolume } = evaluation;
  const fitText = formatter.formatTenths(fitPct);
  const contents = items.length > 0 ? describeArrangement(arrangement, items) : 'It is empty';

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <View className="min-w-[42%] max-w-full items-start gap-1">
        <AppText variant="subtitle" color="textSecondary" numberOfLines={2} className="max-w-full">
          {box ? `Fit in ${getBoxName(box)}` : 'Fit'}
        </AppText>
        <AppText
          color={fitPct === null ? 'textTertiary' : 'textPrimary'}
          variant={
            fitPct === null || fitText.length > MAX_DISPLAY_TEXT_LENGTH ? 'heading' : 'display'
          }
          className="max-w-full"
        >
          {fitText}
          {fitPct !== null && <AppText variant="title"> %</AppText>}
        </AppText>
        {voidState && (
          <Chip label={VOID_STATE_LABELS[voidState]} {...VOID_STATE_STYLES[voidState]} />
        )}
        <View className="mt-1 max-w-full">
          <AppText variant="caption" color="textSecondary">
            Items {formatter.formatVolume(itemVolume)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Box {formatter.formatVolume(boxVolume)}
          </AppText>
        </View>
      </View>
      <View className={`min-w-28 flex-1 ${box ? '' : 'opacity-30'}`}>
        <ArrangementDiagram
          box={box ?? PLACEHOLDER_BOX}
          blocks={arrangement?.blocks ?? NO_BLOCKS}
          height={DIAGRAM_HEIGHT}
          accessibilityLabel={box ? `Diagram of the box. ${contents}` : 'No box to draw yet'}
        />
      </View>
    </View>
  );
};

import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatterAtom } from '@/atoms/appData';
import { Touchable } from '@/components/buttons/Touchable';
import { BoxThumbnail } from '@/components/diagram/BoxThumbnail';
import { AppText } from '@/components/text/AppText';
import { Chip } from '@/components/text/Chip';
import { Icon } from '@/components/text/Icon';
import type { RankedBox } from '@/domain/boxes/rankBoxes';
import type { Dimensions } from '@/domain/records/types';
import { FIT_STATUS_COLORS } from '@/lib/constants/statusStyles';
import { FIT_STATUS_LABELS } from '@/lib/format/labels';

type BoxOptionRowProps = {
  rankedBox: RankedBox;
  largestBox: Dimensions | undefined;
  hasItems: boolean;
  isSelected: boolean;
  onSelect: () => void;
};

export const BoxOptionRow = ({
  rankedBox: { box, evaluation, fitStatus },
  largestBox,
  hasItems,
  isSelected,
  onSelect,
}: BoxOptionRowProps): ReactElement => {
  const formatter = useAtomValue(formatterAtom);

  const size = formatter.formatDimensions(box);
  const metricsText = `${formatter.formatFit(evaluation.fitPct)} · ${formatter.formatBillableWeight(evaluation.billableWeight)}`;
  const fitDetails = hasItems ? [FIT_STATUS_LABELS[fitStatus], metricsText] : [];

  return (
    <Touchable
      role="radio"
      aria-label={[box.name, size, ...fitDetails].join(', ')}
      aria-checked={isSelected}
      className="flex-row items-center gap-2.5 py-2.5 pl-3 pr-4"
      onPress={onSelect}
    >
      <BoxThumbnail box={box} size={52} referenceBox={largestBox} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <View className="max-w-full flex-row items-center gap-1">
            <AppText variant="cardTitle" className="shrink">
              {box.name}
            </AppText>
            {isSelected && <Icon name="success" size={17} color="accent" />}
          </View>
          {hasItems && (
            <Chip
              label={FIT_STATUS_LABELS[fitStatus]}
              color={FIT_STATUS_COLORS[fitStatus]}
              icon={fitStatus === 'bestFit' ? 'bestFit' : undefined}
            />
          )}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="caption" color="textSecondary" className="max-w-full">
            {size}
          </AppText>
          {hasItems && (
            <AppText variant="chip" color="textSecondary" className="max-w-full">
              {metricsText}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
};

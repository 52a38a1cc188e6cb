import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import type { Lane } from '@/domain/records/types';
import { useColorTokens } from '@/hooks/useColorTokens';
import { LANE_STYLES } from '@/lib/constants/statusStyles';
import { LANE_LABELS } from '@/lib/format/labels';
import { describeLane } from '@/screens/board/describeLane';

type LaneHeadingProps = { lane: Lane; planCount: number };

export const LaneHeading = ({ lane, planCount }: LaneHeadingProps): ReactElement => {
  const tokens = useColorTokens();

  return (
    <View
      accessible
      role="heading"
      aria-label={describeLane(lane, planCount)}
      className="flex-row items-center gap-2 px-1"
    >
      <View
        className="size-2.5 rounded-full"
        style={{ backgroundColor: tokens[LANE_STYLES[lane].color] }}
      />
      <AppText variant="cardTitle" className="flex-1">
        {LANE_LABELS[lane]}
      </AppText>
      <AppText variant="subtitle" color="textSecondary">
        {planCount}
      </AppText>
    </View>
  );
};

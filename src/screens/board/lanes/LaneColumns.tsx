import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FadingViewport } from '@/components/layout/FadingViewport';
import type { Board } from '@/domain/board/types';
import { LANES } from '@/domain/records/enums';

import { LaneHeading } from './LaneHeading';
import { LANE_GAP } from './laneLayout';
import { LaneList } from './LaneList';

type LaneColumnsProps = { board: Board; isFiltered: boolean };

export const LaneColumns = ({ board, isFiltered }: LaneColumnsProps): ReactElement => (
  <View className="flex-1 flex-row px-4 pt-3" style={{ gap: LANE_GAP }}>
    {LANES.map((lane) => (
      <View key={lane} className="flex-1">
        <LaneHeading lane={lane} planCount={board[lane].length} />
        <FadingViewport>
          <LaneList lane={lane} views={board[lane]} isFiltered={isFiltered} />
        </FadingViewport>
      </View>
    ))}
  </View>
);

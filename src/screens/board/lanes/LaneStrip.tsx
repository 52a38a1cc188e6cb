import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import type { Board } from '@/domain/board/types';
import { LANES } from '@/domain/records/enums';
import type { Lane } from '@/domain/records/types';
import { TAB_ROLE } from '@/lib/constants/accessibility';
import { LANE_STYLES } from '@/lib/constants/statusStyles';
import { LANE_LABELS } from '@/lib/format/labels';
import { describeLane } from '@/screens/board/describeLane';

type LaneStripProps = { board: Board; activeLane?: Lane; onSelect: (lane: Lane) => void };

export const LaneStrip = ({ board, activeLane, onSelect }: LaneStripProps): ReactElement => (
  <ScrollView
    horizontal
    role="tablist"
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    className="shrink-0 grow-0"
    contentContainerClassName="grow px-4 pt-2.5"
  >
    {LANES.map((lane) => {
      const isActive = lane === activeLane;

      return (
        <Touchable
          key={lane}
          role={TAB_ROLE}
          aria-label={describeLane(lane, board[lane].length)}
          aria-selected={isActive}
          className={`min-h-row grow flex-col-reverse items-center justify-center rounded-xl px-1.5 py-1 ${isActive ? 'bg-surface' : ''}`}
          onPress={() => onSelect(lane)}
        >
          <AppText variant="chip" color={isActive ? 'textPrimary' : 'textSecondary'}>
            {LANE_LABELS[lane]}
          </AppText>
          <AppText variant="title" color={LANE_STYLES[lane].color}>
            {board[lane].length}
          </AppText>
        </Touchable>
      );
    })}
  </ScrollView>
);

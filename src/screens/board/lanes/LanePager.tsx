import { useAtom } from 'jotai';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { activeLaneAtom } from '@/atoms/boardControls';
import { FadingViewport } from '@/components/layout/FadingViewport';
import type { Board } from '@/domain/board/types';
import { LANES } from '@/domain/records/enums';
import type { Lane } from '@/domain/records/types';
import type { ScrollHandler } from '@/hooks/useScrollOffset';
import { PAGE_MARGIN } from '@/lib/constants/layout';

import { LANE_GAP } from './laneLayout';
import { LaneList } from './LaneList';
import { LaneStrip } from './LaneStrip';

const NEXT_LANE_VISIBLE_WIDTH = 28;
const MAX_LANE_WIDTH = 400;

type LanePagerProps = { board: Board; width: number };

/** Lanes that are swiped, with the next one partly visible, under the lane strip. */
export const LanePager = ({ board, width }: LanePagerProps): ReactElement => {
  const isMotionReduced = useReducedMotion();

  const [activeLane, setActiveLane] = useAtom(activeLaneAtom);

  const pagerRef = useRef<ScrollView>(null);
  const scrolledLaneRef = useRef<Lane>('planning');

  const laneWidth = Math.min(
    width - PAGE_MARGIN - LANE_GAP - NEXT_LANE_VISIBLE_WIDTH,
    MAX_LANE_WIDTH,
  );
  const pageWidth = laneWidth + LANE_GAP;

  const scrollToLane = (lane: Lane, animated: boolean): void => {
    pagerRef.current?.scrollTo({ x: LANES.indexOf(lane) * pageWidth, animated });
  };

  const followActiveLane = useEffectEvent((lane: Lane) => {
    if (lane !== scrolledLaneRef.current) scrollToLane(lane, false);
  });

  useEffect(() => followActiveLane(activeLane), [activeLane]);

  const handleScroll: ScrollHandler = ({ nativeEvent }) => {
    const lane = LANES[Math.round(nativeEvent.contentOffset.x / pageWidth)];
    if (!lane || lane === scrolledLaneRef.current) return;

    scrolledLaneRef.current = lane;
    setActiveLane(lane);
  };

  return (
    <>
      <LaneStrip
        board={board}
        activeLane={activeLane}
        onSelect={(lane) => scrollToLane(lane, !isMotionReduced)}
      />
      <FadingViewport>
        <ScrollView
          ref={pagerRef}
          horizontal
          snapToInterval={pageWidth}
          disableIntervalMomentum
          decelerationRate="fast"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          contentContainerStyle={{
            gap: LANE_GAP,
            paddingLeft: PAGE_MARGIN,
            paddingRight: width - PAGE_MARGIN - laneWidth,
          }}
          onScroll={handleScroll}
          onContentSizeChange={() => scrollToLane(activeLane, false)}
        >
          {LANES.map((lane) => (
            <View key={lane} style={{ width: laneWidth }}>
              <LaneList lane={lane} views={board[lane]} />
            </View>
          ))}
        </ScrollView>
      </FadingViewport>
    </>
  );
};

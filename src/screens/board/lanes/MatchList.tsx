import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { FadingViewport } from '@/components/layout/FadingViewport';
import type { Board } from '@/domain/board/types';
import { LANES } from '@/domain/records/enums';
import type { Lane } from '@/domain/records/types';
import { HEADER_FADE_HEIGHT } from '@/lib/constants/layout';

import { CardList, type CardListRow } from './CardList';
import { LaneStrip } from './LaneStrip';

type MatchListProps = { board: Board };

/** Every match in one list, grouped by lane, so that none hides in another column. */
export const MatchList = ({ board }: MatchListProps): ReactElement => {
  const listRef = useRef<FlashListRef<CardListRow>>(null);

  const rows = useMemo(
    () =>
      LANES.filter((lane) => board[lane].length > 0).flatMap<CardListRow>((lane) => [
        { lane, planCount: board[lane].length },
        ...board[lane],
      ]),
    [board],
  );

  const handleSelectLane = (lane: Lane): void => {
    const index = rows.findIndex((row) => 'lane' in row && row.lane === lane);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewOffset: -HEADER_FADE_HEIGHT });
  };

  return (
    <>
      <LaneStrip board={board} onSelect={handleSelectLane} />
      <FadingViewport>
        <View className="flex-1 px-4">
          <CardList listRef={listRef} rows={rows} />
        </View>
      </FadingViewport>
    </>
  );
};

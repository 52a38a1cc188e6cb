import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type Ref, useCallback } from 'react';
import { View } from 'react-native';

import type { PlanView } from '@/domain/board/types';
import type { Lane } from '@/domain/records/types';
import { useFloatingBarLayout } from '@/hooks/useFloatingBarLayout';
import { HEADER_FADE_HEIGHT } from '@/lib/constants/layout';
import { useBoardContext } from '@/screens/board/BoardContext';
import { PlanCard } from '@/screens/board/card/PlanCard';

import { LaneHeading } from './LaneHeading';

// By default the list would hold its position and leave a new first card above the viewport.
const POSITION_OPTIONS = { disabled: true };

export type CardListRow = PlanView | { lane: Lane; planCount: number };

type CardListProps = { listRef?: Ref<FlashListRef<CardListRow>>; rows: readonly CardListRow[] };

const getRowKey = (row: CardListRow): string => ('plan' in row ? `plan-${row.plan.id}` : row.lane);
const getRowType = (row: CardListRow): string => ('plan' in row ? 'card' : 'heading');

/** A recycling list of cards, with lane headings between them where `rows` has any. */
export const CardList = memo(function CardList({ listRef, rows }: CardListProps): ReactElement {
  const { selectedPlanId, onOpenPlan, onScroll } = useBoardContext();
  const { contentPadding } = useFloatingBarLayout();

  const renderItem = useCallback(
    ({ item: row }: { item: CardListRow }) => (
      <View className="pb-2.5">
        {'plan' in row ? (
          <PlanCard
            view={row}
            isSelected={row.plan.id === selectedPlanId}
            onOpenPlan={onOpenPlan}
          />
        ) : (
          <LaneHeading lane={row.lane} planCount={row.planCount} />
        )}
      </View>
    ),
    [selectedPlanId, onOpenPlan],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderItem}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      contentContainerStyle={{ paddingTop: HEADER_FADE_HEIGHT, paddingBottom: contentPadding }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      onScroll={onScroll}
    />
  );
});

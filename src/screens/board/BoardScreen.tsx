import { useIsFocused } from '@react-navigation/native';
import { useAtom, useSetAtom } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { boardFilterAtom, NO_FILTER } from '@/atoms/boardControls';
import { createPlanAtom } from '@/atoms/planActions';
import { CapsuleButton } from '@/components/buttons/CapsuleButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { PageHeader } from '@/components/headers/PageHeader';
import { EmptyState } from '@/components/layout/EmptyState';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Page } from '@/components/layout/Page';
import {
  countBlockedPlans,
  countPlans,
  filterBoard,
  isFilterActive,
} from '@/domain/board/boardQueries';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useScrollOffset } from '@/hooks/useScrollOffset';
import type { OpenPlan } from '@/lib/types/OpenPlan';

import { BoardContext } from './BoardContext';
import { BoardFilters } from './BoardFilters';
import { FilterEmptyState } from './FilterEmptyState';
import { LaneColumns } from './lanes/LaneColumns';
import { hasWidthForColumns } from './lanes/laneLayout';
import { LanePager } from './lanes/LanePager';
import { MatchList } from './lanes/MatchList';
import { useBoard } from './useBoard';

const MIN_INLINE_FILTER_WIDTH = 660;

type BoardScreenProps = { width: number; selectedPlanId?: string; onOpenPlan: OpenPlan };

export const BoardScreen = ({
  width,
  selectedPlanId,
  onOpenPlan,
}: BoardScreenProps): ReactElement => {
  const board = useBoard(useIsFocused());
  const [scrollOffset, handleScroll] = useScrollOffset();

  const [filter, setFilter] = useAtom(boardFilterAtom);
  const createPlan = useSetAtom(createPlanAtom);

  const matches = useMemo(() => filterBoard(board, filter), [board, filter]);
  const blockedCount = useMemo(() => countBlockedPlans(board), [board]);
  const context = useMemo(
    () => ({ selectedPlanId, onOpenPlan, onScroll: handleScroll }),
    [selectedPlanId, onOpenPlan, handleScroll],
  );

  const planCount = countPlans(board);
  const hasInlineFilters = width >= MIN_INLINE_FILTER_WIDTH;
  const subtitle =
    planCount === 0
      ? 'Nothing to pack'
      : `${planCount - board.handedOff.length} open · ${blockedCount} blocked`;

  const newPlanProps = useDoubleTapGuard(() => onOpenPlan(createPlan(), { isNew: true }));

  const renderBody = (): ReactElement => {
    if (planCount === 0) {
      return (
        <FormScrollView>
          <EmptyState
            title="No pack plans yet"
            message="Plan a parcel to check its fit, weight and postage before you seal the box."
          >
            <CapsuleButton label="New plan" icon="add" onPress={newPlanProps.onPress} />
          </EmptyState>
        </FormScrollView>
      );
    }
    if (countPlans(matches) === 0) {
      return <FilterEmptyState filter={filter} onClear={() => setFilter(NO_FILTER)} />;
    }
    if (hasWidthForColumns(width))
      return <LaneColumns board={matches} isFiltered={isFilterActive(filter)} />;
    if (isFilterActive(filter)) return <MatchList board={matches} />;

    return <LanePager board={matches} width={width} />;
  };

  const filters = planCount > 0 && (
    <BoardFilters filter={filter} blockedCount={blockedCount} onChange={setFilter} />
  );

  return (
    <Page>
      <PageHeader title="Plans" subtitle={subtitle} scrollOffset={scrollOffset}>
        {hasInlineFilters && <View className="w-3/5 max-w-md">{filters}</View>}
        <RoundButton icon="add" label="New plan" isPrimary {...newPlanProps} />
      </PageHeader>
      {!hasInlineFilters && <View className="px-4 pt-2.5">{filters}</View>}
      <BoardContext value={context}>{renderBody()}</BoardContext>
    </Page>
  );
};

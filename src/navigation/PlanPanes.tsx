import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { BoardScreen } from '@/screens/board/BoardScreen';

import { useOpenPlan } from './useOpenPlan';

type PlanPanesProps = { openPlanId: string | undefined; children: ReactNode };

/**
 * Puts the board beside the stack in a large window. The stack keeps its position in the tree in
 * both layouts, so the open plan and its drafts survive rotation and split view.
 */
export const PlanPanes = ({ openPlanId, children }: PlanPanesProps): ReactElement => {
  const { isTwoPane, contentWidth, planPaneWidth } = useWindowLayout();
  const openPlan = useOpenPlan();

  const paneWidth = openPlanId === undefined ? 0 : planPaneWidth;
  const paneStyle = { width: paneWidth, borderLeftWidth: paneWidth && StyleSheet.hairlineWidth };

  return (
    <View className="flex-1 flex-row">
      {isTwoPane && (
        <BoardScreen
          width={contentWidth - paneWidth}
          selectedPlanId={openPlanId}
          onOpenPlan={openPlan}
        />
      )}
      <View
        className="overflow-hidden border-separator"
        style={isTwoPane ? paneStyle : { flex: 1 }}
      >
        {children}
      </View>
    </View>
  );
};

import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { ScrollHandler } from '@/hooks/useScrollOffset';
import type { OpenPlan } from '@/lib/types/OpenPlan';

type BoardContextValue = {
  selectedPlanId: string | undefined;
  onOpenPlan: OpenPlan;
  onScroll: ScrollHandler;
};

export const BoardContext = createContext<BoardContextValue | null>(null);

export const useBoardContext = (): BoardContextValue =>
  useRequiredContext(BoardContext, 'BoardScreen');

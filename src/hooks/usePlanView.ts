import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { boardAtom } from '@/atoms/board';
import { findPlanView } from '@/domain/board/boardQueries';
import type { PlanView } from '@/domain/board/types';

/** Returns `undefined` once the plan is deleted. */
export const usePlanView = (planId: string): PlanView | undefined =>
  useAtomValue(useMemo(() => atom((get) => findPlanView(get(boardAtom), planId)), [planId]));

import { atom, useAtomValue, useStore } from 'jotai';
import { useMemo } from 'react';

import { boardAtom } from '@/atoms/board';
import type { Board } from '@/domain/board/types';

/** Keeps the last board while `isVisible` is false, so that edits elsewhere do not render the lanes. */
export const useBoard = (isVisible: boolean): Board => {
  const store = useStore();

  return useAtomValue(
    useMemo(() => (isVisible ? boardAtom : atom(store.get(boardAtom))), [isVisible, store]),
  );
};

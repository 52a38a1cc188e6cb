import { atom, useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { useMemo } from 'react';

import { itemsAtom, plansAtom } from '@/atoms/appData';
import { buildItemSuggestions, type ItemSuggestion } from '@/domain/plans/itemSuggestions';
import { isShallowEqual } from '@/lib/collections/isShallowEqual';

/** Suggestions from the other plans, so that they neither move nor rebuild while this one is edited. */
export const useItemSuggestions = (planId: string): ItemSuggestion[] => {
  const suggestionsAtom = useMemo(() => {
    const otherItemsAtom = selectAtom(
      itemsAtom,
      (items) => items.filter((item) => item.planId !== planId),
      isShallowEqual,
    );
    const otherPlansAtom = selectAtom(
      plansAtom,
      (plans) => plans.filter((plan) => plan.id !== planId),
      isShallowEqual,
    );

    return atom((get) => buildItemSuggestions(get(otherItemsAtom), get(otherPlansAtom)));
  }, [planId]);

  return useAtomValue(suggestionsAtom);
};

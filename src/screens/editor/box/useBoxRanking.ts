import { useAtomValue } from 'jotai';

import { sortedPresetsAtom } from '@/atoms/appData';
import type { PlanView } from '@/domain/board/types';
import { evaluateBoxes, rankBoxes, type RankedBox } from '@/domain/boxes/rankBoxes';
import { isBoxTooSmall } from '@/domain/evaluation/findBlockers';
import { useArrangements } from '@/screens/editor/useArrangements';

/** Every preset with the fit of the plan's items in it, in display order. */
export const useBoxRanking = (view: PlanView): RankedBox[] => {
  const presets = useAtomValue(sortedPresetsAtom);

  const candidates = evaluateBoxes(view, presets);
  const getArrangement = useArrangements(
    candidates
      .filter(({ evaluation }) => !isBoxTooSmall(evaluation.blockers))
      .map(({ box }) => box),
    view.items,
  );

  return rankBoxes(candidates, ({ box }) => getArrangement(box));
};

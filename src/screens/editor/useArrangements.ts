import { useEffect, useEffectEvent, useState } from 'react';

import { getArrangementKey, getCachedArrangement } from '@/domain/arrangement/arrangementCache';
import { requestArrangement } from '@/domain/arrangement/requestArrangement';
import type { Arrangement, ArrangementItem } from '@/domain/arrangement/types';
import type { Dimensions } from '@/domain/records/types';

/**
 * Searches an arrangement of `items` in each of `boxes`, off the render path. The returned function
 * gives `undefined` until the result for the current sizes and counts is known, so it is never stale.
 */
export const useArrangements = (
  boxes: readonly Dimensions[],
  items: readonly ArrangementItem[],
): ((box: Dimensions) => Arrangement | undefined) => {
  // The cache is bounded, so results are also held here while they are on screen.
  const [results, setResults] = useState<ReadonlyMap<string, Arrangement>>(new Map());

  const keys = boxes.map((box) => getArrangementKey(box, items));
  const requestKey = keys.join('\n');

  const startRequests = useEffectEvent(() =>
    boxes.map((box) =>
      requestArrangement(box, items, (arrangement) =>
        setResults((current) =>
          new Map([...current].filter(([key]) => keys.includes(key))).set(
            getArrangementKey(box, items),
            arrangement,
          ),
        ),
      ),
    ),
  );

  useEffect(() => {
    const cancelFunctions = startRequests();

    return () => cancelFunctions.forEach((cancel) => cancel());
  }, [requestKey]);

  return (box) => {
    const key = getArrangementKey(box, items);

    return results.get(key) ?? getCachedArrangement(key);
  };
};

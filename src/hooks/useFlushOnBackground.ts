import { useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { commitAtom } from '@/atoms/commit';

/** Android stops timers in the background, so a pending save is written before that. */
export const useFlushOnBackground = (): void => {
  const commit = useSetAtom(commitAtom);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') commit();
    });

    return () => subscription.remove();
  }, [commit]);
};

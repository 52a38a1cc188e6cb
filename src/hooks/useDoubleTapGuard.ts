import { useEffect, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/constants/layout';

type GuardedPressProps<Values extends unknown[]> = {
  disabled: boolean;
  onPress: (...values: Values) => void;
};

/** Returns the props of a control that is disabled briefly after a press, so a double tap acts once. */
export const useDoubleTapGuard = <Values extends unknown[]>(
  onPress: (...values: Values) => void,
): GuardedPressProps<Values> => {
  const [isDisabled, setIsDisabled] = useState(false);

  useEffect(() => {
    if (!isDisabled) return undefined;

    const timeout = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_INTERVAL_MS);

    return () => clearTimeout(timeout);
  }, [isDisabled]);

  const handlePress = (...values: Values): void => {
    if (isDisabled) return;

    setIsDisabled(true);
    onPress(...values);
  };

  return { disabled: isDisabled, onPress: handlePress };
};

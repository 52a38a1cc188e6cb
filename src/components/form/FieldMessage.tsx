import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/text/AppText';

type FieldMessageProps = { error: string | undefined; hint?: string };

/** The line under an input: its error, or else its hint. */
export const FieldMessage = ({ error, hint }: FieldMessageProps): ReactElement | null => {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (!error && !hint) return null;

  return (
    <AppText variant="caption" color={error ? 'red' : 'textSecondary'} className="pb-2.5">
      {error ?? hint}
    </AppText>
  );
};

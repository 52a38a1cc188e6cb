import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type FieldMessageProps = { error: string | undefined; hint?: string };

/** The line under an input: its error, or else its hint. */
export const FieldMessage = ({ error, hint }: FieldMessageProps): ReactElement | null => {
  useAnnouncement(error);

  if (!error && !hint) return null;

  return (
    <AppText variant="caption" color={error ? 'red' : 'textSecondary'} className="pb-2.5">
      {error ?? hint}
    </AppText>
  );
};

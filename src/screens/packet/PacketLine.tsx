import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { BLOCKED_HEADER } from '@/lib/format/formatPacket';

type PacketLineProps = { line: string };

/** One line of the packet, word for word, with its label set apart. */
export const PacketLine = ({ line }: PacketLineProps): ReactElement => {
  if (line === BLOCKED_HEADER) {
    return (
      <AppText variant="title" color="red">
        {line}
      </AppText>
    );
  }

  const valueIndex = line.indexOf(':') + 1;
  const label = line.slice(0, valueIndex);

  return (
    <AppText selectable variant="body" color={label === '' ? 'textSecondary' : 'textPrimary'}>
      <AppText variant="label" color={label === 'Blocker:' ? 'red' : 'textSecondary'}>
        {label}
      </AppText>
      {line.slice(valueIndex)}
    </AppText>
  );
};

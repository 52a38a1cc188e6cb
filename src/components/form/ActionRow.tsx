import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColorTokens } from '@/hooks/useColorTokens';
import type { IconName } from '@/lib/constants/icons';

import { ListRow } from './ListRow';

type ActionRowProps = {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress: () => void;
};

export const ActionRow = ({
  label,
  icon,
  isDestructive = false,
  isBusy = false,
  onPress,
}: ActionRowProps): ReactElement => {
  const tokens = useColorTokens();

  return (
    <ListRow
      label={label}
      labelColor={isDestructive ? 'red' : 'accent'}
      icon={icon}
      aria-busy={isBusy}
      trailing={isBusy && <ActivityIndicator aria-label="Working" color={tokens.accent} />}
      onPress={onPress}
    />
  );
};

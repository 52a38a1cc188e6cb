import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/text/Icon';
import { useColorTokens } from '@/hooks/useColorTokens';
import type { ColorName } from '@/lib/constants/colors';
import type { IconName } from '@/lib/constants/icons';

type RoundIconProps = { icon: IconName; color: ColorName };

export const RoundIcon = ({ icon, color }: RoundIconProps): ReactElement => {
  const tokens = useColorTokens();

  return (
    <View
      className="size-roundButton items-center justify-center rounded-full"
      style={{ backgroundColor: tokens[color] }}
    >
      <Icon name={icon} size={24} color="textOnColor" />
    </View>
  );
};

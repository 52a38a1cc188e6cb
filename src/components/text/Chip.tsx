import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColorTokens } from '@/hooks/useColorTokens';
import { applyOpacity, type ColorName } from '@/lib/constants/colors';
import type { IconName } from '@/lib/constants/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';

const TINT_OPACITY = 0.07;

export type ChipProps = {
  label: string;
  color: ColorName;
  icon?: IconName;
  isFilled?: boolean;
  isLarge?: boolean;
};

export const Chip = ({ label, color, icon, isFilled, isLarge }: ChipProps): ReactElement => {
  const tokens = useColorTokens();

  const contentColor = isFilled ? 'textOnColor' : color;

  return (
    <View className="max-w-full shrink rounded-full bg-surface">
      <View
        className={`flex-row items-center gap-1 rounded-full border ${isLarge ? 'min-h-9 px-3' : 'min-h-6 px-2'}`}
        style={{
          borderColor: tokens[color],
          backgroundColor: applyOpacity(tokens[color], isFilled ? 1 : TINT_OPACITY),
        }}
      >
        {icon && <Icon name={icon} size={isLarge ? 17 : 14} color={contentColor} />}
        <AppText
          variant={isLarge ? 'label' : 'chip'}
          color={contentColor}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
      </View>
    </View>
  );
};

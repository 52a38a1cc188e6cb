import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAnimatedPercentage } from '@/hooks/useAnimatedPercentage';
import { useColorTokens } from '@/hooks/useColorTokens';
import type { ColorName } from '@/lib/constants/colors';

type ProgressBarProps = { percentage: number; color: ColorName; trackColor?: ColorName };

/** Decorative: the same value is rendered beside it as text. */
export const ProgressBar = ({
  percentage,
  color,
  trackColor = 'fill',
}: ProgressBarProps): ReactElement => {
  const tokens = useColorTokens();
  const widthStyle = useAnimatedPercentage('width', Math.min(percentage, 100));

  return (
    <View
      className="h-1.5 grow overflow-hidden rounded-full"
      style={{ backgroundColor: tokens[trackColor] }}
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 3, backgroundColor: tokens[color] }, widthStyle]}
      />
    </View>
  );
};

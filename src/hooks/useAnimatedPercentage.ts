import type { ViewStyle } from 'react-native';
import { type AnimatedStyle, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/lib/constants/layout';

/** Returns a style whose `property` starts at `percentage` and eases to each new value. */
export const useAnimatedPercentage = (
  property: 'width' | 'left',
  percentage: number,
): AnimatedStyle<ViewStyle> =>
  useAnimatedStyle(() => ({
    [property]: withTiming(`${percentage}%`, { duration: ANIMATION_DURATION_MS }),
  }));

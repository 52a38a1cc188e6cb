import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/lib/constants/layout';

type FadeInViewProps = { isVisible?: boolean; style?: StyleProp<ViewStyle>; children?: ReactNode };

/** Fades in when it mounts, and out when `isVisible` becomes false. */
export const FadeInView = ({
  isVisible = true,
  style,
  children,
}: FadeInViewProps): ReactElement => {
  const opacity = useSharedValue(0);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: ANIMATION_DURATION_MS }));
  }, [isVisible, opacity]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
};

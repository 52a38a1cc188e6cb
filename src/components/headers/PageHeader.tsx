import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/text/AppText';

const COLLAPSE_RANGE = [0, 56];
const COLLAPSED_TITLE_SCALE = 0.7;
const COLLAPSED_TITLE_SHIFT = 9;

type PageHeaderProps = {
  title: string;
  subtitle: string;
  scrollOffset: SharedValue<number>;

  /** The controls to the right of the title. */
  children?: ReactNode;
};

/** A large title and subtitle that collapse to a small title as the page scrolls. */
export const PageHeader = ({
  title,
  subtitle,
  scrollOffset,
  children,
}: PageHeaderProps): ReactElement => {
  const titleStyle = useAnimatedStyle(() => {
    const progress = interpolate(scrollOffset.get(), COLLAPSE_RANGE, [0, 1], 'clamp');

    return {
      transform: [
        { translateY: progress * COLLAPSED_TITLE_SHIFT },
        { scale: 1 - progress * (1 - COLLAPSED_TITLE_SCALE) },
      ],
    };
  });
  const subtitleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() * 2, COLLAPSE_RANGE, [1, 0], 'clamp'),
  }));

  return (
    <View className="flex-row items-center gap-2 px-4">
      <View className="shrink grow">
        <Animated.View style={[{ transformOrigin: 'left center' }, titleStyle]}>
          <AppText role="heading" variant="pageTitle">
            {title}
          </AppText>
        </Animated.View>
        <Animated.View style={subtitleStyle}>
          <AppText variant="subtitle" color="textSecondary">
            {subtitle}
          </AppText>
        </Animated.View>
      </View>
      {children}
    </View>
  );
};

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFloatingBarLayout } from '@/hooks/useFloatingBarLayout';
import { FLOATING_BAR_HEIGHT, HEADER_FADE_HEIGHT } from '@/lib/constants/layout';

import { GradientOverlay } from './GradientOverlay';

type FadingViewportProps = { children: ReactNode };

/** Holds a scroll view whose content fades out under the header and under the floating bar. */
export const FadingViewport = ({ children }: FadingViewportProps): ReactElement => {
  const { barOffset } = useFloatingBarLayout();

  return (
    <View className="flex-1">
      {children}
      <GradientOverlay edge="top" height={HEADER_FADE_HEIGHT} />
      <GradientOverlay edge="bottom" height={barOffset + FLOATING_BAR_HEIGHT} />
    </View>
  );
};

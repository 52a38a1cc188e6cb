import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColorTokens } from '@/hooks/useColorTokens';
import { applyOpacity } from '@/lib/constants/colors';
import { POINTER_EVENTS } from '@/lib/constants/pointerEvents';

type GradientOverlayProps = { edge: 'top' | 'bottom'; height: number };

/** Fades scrolled content into the page color at one edge of the parent. */
export const GradientOverlay = ({ edge, height }: GradientOverlayProps): ReactElement => {
  const { background } = useColorTokens();

  const transparent = applyOpacity(background, 0);

  return (
    <View className="absolute inset-x-0" style={[POINTER_EVENTS.none, { [edge]: 0 }]}>
      <LinearGradient
        colors={edge === 'top' ? [background, transparent] : [transparent, background]}
        style={{ height }}
      />
    </View>
  );
};

import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { useColorTokens } from '@/hooks/useColorTokens';
import { applyOpacity, FLOATING_SHADOW } from '@/lib/constants/colors';

const TINT_OPACITY = 0.9;
const BORDER_OPACITY = 0.12;

type GlassSurfaceProps = { radius: number; children: ReactNode };

/** Liquid Glass where the system has it, and a blurred translucent surface elsewhere. */
export const GlassSurface = ({ radius, children }: GlassSurfaceProps): ReactElement => {
  const isDark = useColorScheme() === 'dark';
  const tokens = useColorTokens();

  if (isLiquidGlassAvailable()) {
    return <GlassView style={{ borderRadius: radius }}>{children}</GlassView>;
  }

  return (
    <View style={{ borderRadius: radius, boxShadow: FLOATING_SHADOW }}>
      <BlurView
        intensity={40}
        tint={isDark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, { borderRadius: radius, overflow: 'hidden' }]}
      />
      <View
        className="absolute inset-0 border"
        style={{
          borderRadius: radius,
          backgroundColor: applyOpacity(isDark ? tokens.fill : tokens.surface, TINT_OPACITY),
          borderColor: isDark ? applyOpacity(tokens.textPrimary, BORDER_OPACITY) : tokens.surface,
        }}
      />
      {children}
    </View>
  );
};

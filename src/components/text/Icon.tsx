import { SymbolView } from 'expo-symbols';
import semiBold from 'expo-symbols/androidWeights/semiBold';
import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';

import { useColorTokens } from '@/hooks/useColorTokens';
import type { ColorName } from '@/lib/constants/colors';
import { type IconName, ICONS } from '@/lib/constants/icons';

const WEIGHT = { ios: 'semibold', android: semiBold } as const;

// An SF Symbol fills its frame, while a Material Symbol has a margin inside it.
const SF_SYMBOL_SCALE = 0.85;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or the text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'textPrimary',
}: IconProps): ReactElement {
  const tokens = useColorTokens();

  // Android draws the symbol as text, which the font scale would enlarge past its frame.
  const symbolSize =
    Platform.OS === 'ios' ? size * SF_SYMBOL_SCALE : size / PixelRatio.getFontScale();
  const frame = { width: size, height: size };

  return (
    <View aria-hidden className="items-center justify-center" style={frame}>
      <SymbolView
        name={ICONS[name]}
        size={symbolSize}
        weight={WEIGHT}
        tintColor={tokens[color]}
        style={Platform.OS === 'ios' ? undefined : frame}
      />
    </View>
  );
});

import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { COLOR_SCHEMES } from '@/lib/constants/colors';
import { POINTER_EVENTS } from '@/lib/constants/pointerEvents';

export const ColorTokensContext = createContext(COLOR_SCHEMES.light);

type ColorSchemeProviderProps = {
  /** For content that floats above the page. */
  isElevated?: boolean;
  children: ReactNode;
};

/** Fills its parent, and gives the tokens to NativeWind classes and to `useColorTokens`. */
export const ColorSchemeProvider = ({
  isElevated = false,
  children,
}: ColorSchemeProviderProps): ReactElement => {
  const isDark = useColorScheme() === 'dark';

  const tokens = isDark ? COLOR_SCHEMES[isElevated ? 'darkElevated' : 'dark'] : COLOR_SCHEMES.light;
  const variables = useMemo(
    () =>
      vars(Object.fromEntries(Object.entries(tokens).map(([name, color]) => [`--${name}`, color]))),
    [tokens],
  );

  return (
    <ColorTokensContext value={tokens}>
      <View className="flex-1" style={[variables, POINTER_EVENTS.childrenOnly]}>
        {children}
      </View>
    </ColorTokensContext>
  );
};

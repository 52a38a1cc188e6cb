import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { GlassSurface } from '@/components/layout/GlassSurface';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useColorTokens } from '@/hooks/useColorTokens';
import { useFloatingBarLayout } from '@/hooks/useFloatingBarLayout';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { TAB_ROLE } from '@/lib/constants/accessibility';
import { applyOpacity } from '@/lib/constants/colors';
import { FLOATING_BAR_HEIGHT } from '@/lib/constants/layout';
import { POINTER_EVENTS } from '@/lib/constants/pointerEvents';

const TABS = [
  { name: 'Plans', icon: 'board' },
  { name: 'Boxes', icon: 'box' },
  { name: 'Settings', icon: 'settings' },
] as const;

const SELECTION_OPACITY = 0.07;

export const TabBar = ({ state, navigation }: BottomTabBarProps): ReactElement | null => {
  const tokens = useColorTokens();
  const { barOffset } = useFloatingBarLayout();
  const { isTwoPane, planPaneWidth } = useWindowLayout();

  const route = state.routes[state.index];
  const nestedRouteName = route && getFocusedRouteNameFromRoute(route);
  const isPlanOpen = nestedRouteName !== undefined && nestedRouteName !== 'Board';

  // In one pane, the action bar of the open plan takes this position.
  if (isPlanOpen && !isTwoPane) return null;

  return (
    <View
      className="absolute left-0 items-center"
      style={[
        POINTER_EVENTS.childrenOnly,
        { bottom: barOffset, right: isPlanOpen ? planPaneWidth : 0 },
      ]}
    >
      <GlassSurface radius={FLOATING_BAR_HEIGHT / 2}>
        <View role="tablist" className="flex-row p-1">
          {TABS.map(({ name, icon }) => {
            const isSelected = name === route?.name;
            const color = isSelected ? 'accent' : 'textPrimary';

            return (
              <Touchable
                key={name}
                role={TAB_ROLE}
                aria-label={name}
                aria-selected={isSelected}
                className="min-h-14 min-w-[88px] items-center justify-center gap-0.5 rounded-full px-2"
                style={{
                  backgroundColor: applyOpacity(tokens.accent, isSelected ? SELECTION_OPACITY : 0),
                }}
                onPress={() => navigation.navigate(name)}
              >
                <Icon name={icon} size={25} color={color} />
                <AppText variant="chip" color={color} maxFontSizeMultiplier={1.5}>
                  {name}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </GlassSurface>
    </View>
  );
};

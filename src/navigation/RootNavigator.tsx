import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';

import { dataGenerationAtom, loadFailureAtom } from '@/atoms/lifecycle';
import { useColorTokens } from '@/hooks/useColorTokens';
import { BoxesScreen } from '@/screens/boxes/BoxesScreen';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { PlansNavigator } from './PlansNavigator';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export const RootNavigator = (): ReactElement => {
  const { background } = useColorTokens();

  const loadFailure = useAtomValue(loadFailureAtom);
  const dataGeneration = useAtomValue(dataGenerationAtom);

  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  if (loadFailure) return <RecoveryScreen failure={loadFailure} />;

  return (
    <NavigationContainer key={dataGeneration} theme={theme} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Plans" component={PlansNavigator} />
        <Tabs.Screen name="Boxes" component={BoxesScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
};

import '../global.css';

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONTS } from '@/lib/constants/fonts';
import type { DeviceServices } from '@/lib/types/DeviceServices';
import { AppFrame } from '@/navigation/AppFrame';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ColorSchemeProvider } from '@/providers/ColorSchemeProvider';
import { DeviceServicesProvider } from '@/providers/DeviceServicesProvider';
import { CrashScreen } from '@/screens/recovery/CrashScreen';

type AppProps = { services: DeviceServices };

export const App = ({ services }: AppProps): ReactElement | null => {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  // If a font fails to load, the system font is the fallback.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceServicesProvider services={services}>
            <ColorSchemeProvider>
              <StatusBar style="auto" />
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <AppFrame>
                    <CrashScreen onRetry={resetErrorBoundary} />
                  </AppFrame>
                )}
              >
                <AppFrame>
                  <RootNavigator />
                </AppFrame>
              </ErrorBoundary>
            </ColorSchemeProvider>
          </DeviceServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

import { setBackgroundColorAsync } from 'expo-system-ui';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { commitAtom, hasSaveErrorAtom } from '@/atoms/commit';
import { dismissToastAtom, toastsAtom } from '@/atoms/toasts';
import { SaveBanner } from '@/components/overlays/notices/SaveBanner';
import { ToastStack } from '@/components/overlays/notices/ToastStack';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { useColorTokens } from '@/hooks/useColorTokens';
import { useFlushOnBackground } from '@/hooks/useFlushOnBackground';

type AppFrameProps = { children: ReactNode };

/** What surrounds every screen: the save banner, the overlays and the toasts. */
export const AppFrame = ({ children }: AppFrameProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const { background } = useColorTokens();
  useFlushOnBackground();

  const hasSaveError = useAtomValue(hasSaveErrorAtom);
  const toasts = useAtomValue(toastsAtom);
  const commit = useSetAtom(commitAtom);
  const dismissToast = useSetAtom(dismissToastAtom);

  // The banner takes the top inset and pushes everything down, so it covers no control.
  const contentInsets = useMemo(
    () => (hasSaveError ? { ...insets, top: 0 } : insets),
    [hasSaveError, insets],
  );

  // The root view shows during rotation.
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <View className="flex-1 bg-background">
      {hasSaveError && <SaveBanner onRetry={commit} />}
      <SafeAreaInsetsContext value={contentInsets}>
        <OverlayHost
          renderNotices={(hasOverlay) => (
            <ToastStack toasts={toasts} hasOverlay={hasOverlay} onDismiss={dismissToast} />
          )}
        >
          {children}
        </OverlayHost>
      </SafeAreaInsetsContext>
    </View>
  );
};

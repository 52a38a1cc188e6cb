import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { ANIMATION_DURATION_MS } from '@/lib/constants/layout';
import { POINTER_EVENTS } from '@/lib/constants/pointerEvents';
import { ColorSchemeProvider } from '@/providers/ColorSchemeProvider';
import { OverlayStateContext } from '@/providers/overlayContexts';

type OverlayLayerProps = {
  id: number;
  isTop: boolean;
  isClosing: boolean;
  onClose: (id: number) => void;
  onRemove: (id: number) => void;
  children: ReactNode;
};

export const OverlayLayer = ({
  id,
  isTop,
  isClosing,
  onClose,
  onRemove,
  children,
}: OverlayLayerProps): ReactElement => {
  const state = useMemo(() => ({ isClosing, close: () => onClose(id) }), [id, isClosing, onClose]);

  useEffect(() => {
    if (!isClosing) return undefined;

    const timeout = setTimeout(() => onRemove(id), ANIMATION_DURATION_MS);

    return () => clearTimeout(timeout);
  }, [id, isClosing, onRemove]);

  return (
    <OverlayStateContext value={state}>
      <View className="absolute inset-0" collapsable={false} aria-hidden={!isTop}>
        <ColorSchemeProvider isElevated>{children}</ColorSchemeProvider>

        {/* Takes the touches during the exit animation, so that a double tap acts once. */}
        <View className="absolute inset-0" style={!isClosing && POINTER_EVENTS.none} />
      </View>
    </OverlayStateContext>
  );
};

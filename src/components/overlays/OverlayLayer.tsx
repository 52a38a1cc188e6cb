import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ANIMATION_DURATION_MS, DOUBLE_TAP_INTERVAL_MS } from '@/lib/constants/layout';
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
  const [isOpen, setIsOpen] = useState(false);

  const state = useMemo(() => ({ isClosing, close: () => onClose(id) }), [id, isClosing, onClose]);

  useEffect(() => {
    const timeout = isClosing
      ? setTimeout(() => onRemove(id), ANIMATION_DURATION_MS)
      : setTimeout(() => setIsOpen(true), DOUBLE_TAP_INTERVAL_MS);

    return () => clearTimeout(timeout);
  }, [id, isClosing, onRemove]);

  return (
    <OverlayStateContext value={state}>
      <View className="absolute inset-0" collapsable={false} aria-hidden={!isTop}>
        <ColorSchemeProvider isElevated>{children}</ColorSchemeProvider>

        {/* Takes the touches while the overlay opens and closes, so a double tap confirms nothing. */}
        <View
          collapsable={false}
          className="absolute inset-0"
          style={isOpen && !isClosing && POINTER_EVENTS.none}
        />
      </View>
    </OverlayStateContext>
  );
};

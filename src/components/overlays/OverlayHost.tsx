import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { ShowOverlayContext } from '@/providers/overlayContexts';

import { OverlayLayer } from './OverlayLayer';

type OverlayEntry = { id: number; element: ReactElement; isClosing: boolean };

type OverlayHostProps = {
  /** Drawn above every overlay. */
  renderNotices: (hasOverlay: boolean) => ReactNode;
  children: ReactNode;
};

/**
 * Stacks sheets, menus and dialogs in the view tree. A native `Modal` would cover the toasts and
 * the save banner, and iOS shows only one at a time.
 */
export const OverlayHost = ({ renderNotices, children }: OverlayHostProps): ReactElement => {
  const lastIdRef = useRef(0);

  const [entries, setEntries] = useState<OverlayEntry[]>([]);

  const topEntry = entries.filter((entry) => !entry.isClosing).at(-1);

  const handleShow = useCallback((element: ReactElement) => {
    lastIdRef.current += 1;
    const entry = { id: lastIdRef.current, element, isClosing: false };

    Keyboard.dismiss();
    setEntries((current) => [...current, entry]);
  }, []);

  const handleClose = useCallback((id: number) => {
    Keyboard.dismiss();
    setEntries((current) =>
      current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
    );
  }, []);

  const handleRemove = useCallback((id: number) => {
    setEntries((current) => current.filter((entry) => entry.id !== id));
  }, []);

  return (
    <ShowOverlayContext value={handleShow}>
      <View className="flex-1 overflow-hidden">
        <View className="flex-1" collapsable={false} aria-hidden={topEntry !== undefined}>
          {children}
        </View>
        {entries.map((entry) => (
          <OverlayLayer
            key={entry.id}
            id={entry.id}
            isTop={entry === topEntry}
            isClosing={entry.isClosing}
            onClose={handleClose}
            onRemove={handleRemove}
          >
            {entry.element}
          </OverlayLayer>
        ))}
        {renderNotices(topEntry !== undefined)}
      </View>
    </ShowOverlayContext>
  );
};

import { createContext, type ReactElement } from 'react';

export type ShowOverlay = (overlay: ReactElement) => void;

export type OverlayState = {
  /** True from `close` until the exit animation ends. */
  isClosing: boolean;
  close: () => void;
};

export const ShowOverlayContext = createContext<ShowOverlay | null>(null);
export const OverlayStateContext = createContext<OverlayState | null>(null);

import {
  type OverlayState,
  OverlayStateContext,
  type ShowOverlay,
  ShowOverlayContext,
} from '@/providers/overlayContexts';

import { useRequiredContext } from './useRequiredContext';

/**
 * Returns a function that shows a sheet, a menu or a dialog above everything that is open. The
 * element keeps the props that it was shown with, so it reads changing data from atoms.
 */
export const useShowOverlay = (): ShowOverlay =>
  useRequiredContext(ShowOverlayContext, 'OverlayHost');

/** Returns the state of the overlay that contains the caller. */
export const useOverlayState = (): OverlayState =>
  useRequiredContext(OverlayStateContext, 'an overlay of OverlayHost');

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BAR_HEIGHT, MAX_FONT_SCALE, PAGE_MARGIN } from '@/lib/constants/layout';

// The bar may overlap the top of the home indicator's inset.
const INSET_OVERLAP = 10;

// In a window with less height than this beside the bar, the bar would cover the focused input.
const MIN_HEIGHT_WITH_KEYBOARD = 450;

type FloatingBarLayout = {
  /** From the bottom of the window to the bottom of the tab bar or the action bar. */
  barOffset: number;

  /** The space that the bar needs above the keyboard, or above `barOffset`. */
  barClearance: number;

  /** Whether the bar stays above the keyboard, instead of under it. */
  isAboveKeyboard: boolean;

  /** The bottom padding that lets scrolled content clear the bar. */
  contentPadding: number;
};

export const useFloatingBarLayout = (): FloatingBarLayout => {
  const { bottom } = useSafeAreaInsets();
  const { fontScale, height } = useWindowDimensions();

  const barOffset = Math.max(bottom - INSET_OVERLAP, PAGE_MARGIN);
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const barClearance = FLOATING_BAR_HEIGHT * textScale + PAGE_MARGIN;

  return {
    barOffset,
    barClearance,
    isAboveKeyboard: height - barClearance >= MIN_HEIGHT_WITH_KEYBOARD,
    contentPadding: barOffset + barClearance + PAGE_MARGIN,
  };
};

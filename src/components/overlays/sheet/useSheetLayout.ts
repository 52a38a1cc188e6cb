import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH } from '@/lib/constants/layout';

const TOP_GAP = 12;

type SheetLayout = {
  keyboardHeight: number;
  maxHeight: number;
  sideMargin: number;
  bottomPadding: number;
  onHostLayout: (event: LayoutChangeEvent) => void;
};

/** A sheet stands on the keyboard while that is open, and gives up height to stay on screen. */
export const useSheetLayout = (): SheetLayout => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  // The host is shorter than the window while the save banner shows.
  const [hostHeight, setHostHeight] = useState(height);

  return {
    keyboardHeight,
    maxHeight: hostHeight - insets.top - TOP_GAP - keyboardHeight,
    sideMargin: Math.max((width - MAX_FORM_WIDTH) / 2, insets.left, insets.right),
    bottomPadding: keyboardHeight > 0 ? 0 : insets.bottom,
    onHostLayout: (event) => setHostHeight(event.nativeEvent.layout.height),
  };
};

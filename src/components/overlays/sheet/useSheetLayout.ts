import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { MAX_FORM_WIDTH } from '@/lib/constants/layout';

const TOP_GAP = 12;

type SheetLayout = {
  keyboardHeight: number;
  maxHeight: number;
  sideMargin: number;
  bottomPadding: number;
  onHostLayout: (event: LayoutChangeEvent) => void;
};

/** A sheet is offset by `keyboardHeight`, which also reduces its `maxHeight`. */
export const useSheetLayout = (): SheetLayout => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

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

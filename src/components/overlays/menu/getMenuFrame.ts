import type { LayoutRectangle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

const MENU_WIDTH = 272;
const EDGE_GAP = 8;

type MenuFrame = { top: number; left: number; width: number; maxHeight: number };

const clamp = (value: number, min: number, max: number): number =>
  Math.max(min, Math.min(value, max));

/** Puts the menu under `anchor`, or above it if the height below is too small, inside the safe area. */
export const getMenuFrame = (
  anchor: LayoutRectangle | null,
  contentHeight: number,
  host: { width: number; height: number },
  insets: EdgeInsets,
): MenuFrame => {
  const { x, y, width, height } = anchor ?? { x: 0, y: 0, width: 0, height: 0 };
  const minTop = insets.top + EDGE_GAP;
  const maxBottom = host.height - insets.bottom - EDGE_GAP;
  const minLeft = insets.left + EDGE_GAP;
  const maxRight = host.width - insets.right - EDGE_GAP;

  const isAbove = y + height + contentHeight > maxBottom && y - contentHeight >= minTop;
  const rightAlignedLeft = x + width - MENU_WIDTH;

  return {
    top: clamp(isAbove ? y - contentHeight : y + height, minTop, maxBottom - contentHeight),
    left: clamp(rightAlignedLeft >= minLeft ? rightAlignedLeft : x, minLeft, maxRight - MENU_WIDTH),
    width: MENU_WIDTH,
    maxHeight: Math.max(maxBottom - minTop, 0),
  };
};

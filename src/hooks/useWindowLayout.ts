import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TWO_PANE_SIZE = { width: 700, height: 600 };
const PLAN_PANE = { widthRatio: 0.36, minWidth: 370, maxWidth: 480 };

type WindowLayout = {
  /** Whether an open plan sits to the right of the lanes. */
  isTwoPane: boolean;

  /** The window's width inside the safe area. */
  contentWidth: number;
  planPaneWidth: number;
};

export const useWindowLayout = (): WindowLayout => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  return {
    isTwoPane: width >= MIN_TWO_PANE_SIZE.width && height >= MIN_TWO_PANE_SIZE.height,
    contentWidth: width - insets.left - insets.right,
    planPaneWidth: Math.round(
      Math.min(Math.max(width * PLAN_PANE.widthRatio, PLAN_PANE.minWidth), PLAN_PANE.maxWidth),
    ),
  };
};

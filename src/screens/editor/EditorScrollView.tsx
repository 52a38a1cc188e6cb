import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { SharedValue } from 'react-native-reanimated';

import { FormScrollView } from '@/components/layout/FormScrollView';
import type { ScrollHandler } from '@/hooks/useScrollOffset';

type EditorScrollViewProps = {
  scrollOffset: SharedValue<number>;
  onScroll: ScrollHandler;
  heading: ReactNode;
  results: ReactNode;

  /** The sections under `results`. */
  children: ReactNode;
};

/**
 * An edit changes the height of `results`. The view scrolls by that change, so that the control
 * under the packer's finger does not move.
 */
export const EditorScrollView = ({
  scrollOffset,
  onScroll,
  heading,
  results,
  children,
}: EditorScrollViewProps): ReactElement => {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const resultsHeightRef = useRef(0);

  const touchedPartRef = useRef<'results' | 'sections' | null>(null);

  const handleResultsLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const heightChange = layout.height - resultsHeightRef.current;
    const isFirstLayout = resultsHeightRef.current === 0;
    const isScrolledPastResults = scrollOffset.get() > layout.y + layout.height / 2;
    resultsHeightRef.current = layout.height;
    if (isFirstLayout || !(touchedPartRef.current === 'sections' || isScrolledPastResults)) return;

    const offset = Math.max(scrollOffset.get() + heightChange, 0);
    scrollOffset.set(offset);
    scrollViewRef.current?.scrollTo({ y: offset, animated: false });
  };

  const recordTouch = (part: 'results' | 'sections'): boolean => {
    touchedPartRef.current = part;

    return false;
  };

  return (
    <FormScrollView scrollViewRef={scrollViewRef} onScroll={onScroll}>
      {heading}
      <View
        onLayout={handleResultsLayout}
        onStartShouldSetResponderCapture={() => recordTouch('results')}
      >
        {results}
      </View>
      <View className="gap-4" onStartShouldSetResponderCapture={() => recordTouch('sections')}>
        {children}
      </View>
    </FormScrollView>
  );
};

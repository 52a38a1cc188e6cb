import { useCallback } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Tracks a vertical scroll offset, for a header, without rendering again. */
export const useScrollOffset = (): [SharedValue<number>, ScrollHandler] => {
  const scrollOffset = useSharedValue(0);

  const handleScroll = useCallback<ScrollHandler>(
    (event) => scrollOffset.set(event.nativeEvent.contentOffset.y),
    [scrollOffset],
  );

  return [scrollOffset, handleScroll];
};

import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';

import { FocusViewport } from '@/components/layout/FocusViewport';
import { useScrollOffset } from '@/hooks/useScrollOffset';

type SheetScrollViewProps = { children: ReactNode };

export const SheetScrollView = ({ children }: SheetScrollViewProps): ReactElement => {
  const [scrollOffset, handleScroll] = useScrollOffset();

  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <FocusViewport
      onScrollBy={(distance) =>
        scrollViewRef.current?.scrollTo({ y: scrollOffset.get() + distance })
      }
    >
      <ScrollView
        ref={scrollViewRef}
        contentContainerClassName="gap-4 px-4 pb-4 pt-1"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {children}
      </ScrollView>
    </FocusViewport>
  );
};

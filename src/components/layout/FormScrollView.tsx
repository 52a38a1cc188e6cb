import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useFloatingBarLayout } from '@/hooks/useFloatingBarLayout';
import type { ScrollHandler } from '@/hooks/useScrollOffset';
import { HEADER_FADE_HEIGHT, ROW_HEIGHT } from '@/lib/constants/layout';

import { FadingViewport } from './FadingViewport';

type FormScrollViewProps = {
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  onScroll?: ScrollHandler;
  children: ReactNode;
};

/** The body of a page. Keeps the focused input and its message above the keyboard and the bar. */
export const FormScrollView = ({
  scrollViewRef,
  onScroll,
  children,
}: FormScrollViewProps): ReactElement => {
  const { barClearance, contentPadding, isAboveKeyboard } = useFloatingBarLayout();

  return (
    <FadingViewport>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={(isAboveKeyboard ? barClearance : 0) + ROW_HEIGHT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={onScroll}
      >
        <View
          className="w-full max-w-form gap-4 self-center px-4"
          style={{ paddingTop: HEADER_FADE_HEIGHT, paddingBottom: contentPadding }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </FadingViewport>
  );
};

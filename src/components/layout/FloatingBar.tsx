import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useFloatingBarLayout } from '@/hooks/useFloatingBarLayout';
import { POINTER_EVENTS } from '@/lib/constants/pointerEvents';

const KEYBOARD_GAP = 8;

type FloatingBarProps = { children: ReactNode };

/** Floats at the bottom of the page, and above the keyboard if the window is tall enough. */
export const FloatingBar = ({ children }: FloatingBarProps): ReactElement => {
  const { barOffset, isAboveKeyboard } = useFloatingBarLayout();

  return (
    <View
      className="absolute inset-0 justify-end"
      style={[POINTER_EVENTS.childrenOnly, { paddingBottom: barOffset }]}
    >
      <KeyboardStickyView enabled={isAboveKeyboard} offset={{ opened: barOffset - KEYBOARD_GAP }}>
        <View className="w-full max-w-form self-center px-4">{children}</View>
      </KeyboardStickyView>
    </View>
  );
};

import { type ReactElement, type ReactNode, useRef } from 'react';
import { type HostInstance, View } from 'react-native';

import { InputFocusContext } from '@/providers/InputFocusContext';

// The height under the input for its message, or for the fraction keys.
const MESSAGE_CLEARANCE = 72;

type FocusViewportProps = { onScrollBy: (distance: number) => void; children: ReactNode };

/** Keeps the focused input visible in a scroll view that shrinks when the keyboard opens. */
export const FocusViewport = ({ onScrollBy, children }: FocusViewportProps): ReactElement => {
  const viewportRef = useRef<View>(null);
  const inputRef = useRef<HostInstance | null>(null);

  const scrollInputIntoView = (): void => {
    viewportRef.current?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      inputRef.current?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
        const overflow = inputTop + inputHeight + MESSAGE_CLEARANCE - viewportTop - viewportHeight;
        const distance = Math.min(overflow, inputTop - viewportTop);
        if (distance > 0) onScrollBy(distance);
      });
    });
  };

  return (
    <InputFocusContext
      value={(input) => {
        inputRef.current = input;
        scrollInputIntoView();
      }}
    >
      <View
        ref={viewportRef}
        collapsable={false}
        className="shrink grow"
        onLayout={scrollInputIntoView}
      >
        {children}
      </View>
    </InputFocusContext>
  );
};

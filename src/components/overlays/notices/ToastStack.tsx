import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFloatingBarLayout } from '@/hooks/useFloatingBarLayout';
import { PAGE_MARGIN } from '@/lib/constants/layout';
import { POINTER_EVENTS } from '@/lib/constants/pointerEvents';
import type { Toast } from '@/lib/types/Toast';

import { ToastView } from './ToastView';

type ToastStackProps = { toasts: Toast[]; hasOverlay: boolean; onDismiss: (id: number) => void };

/** Shows toasts above the floating bar, or at the top while a sheet or the keyboard is there. */
export const ToastStack = ({ toasts, hasOverlay, onDismiss }: ToastStackProps): ReactElement => {
  const { top } = useSafeAreaInsets();
  const { barOffset, barClearance } = useFloatingBarLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const position =
    hasOverlay || isKeyboardVisible
      ? { top: Math.max(top, PAGE_MARGIN) }
      : { bottom: barOffset + barClearance };

  return (
    <View
      className="absolute w-full max-w-lg items-center gap-2 self-center px-4"
      style={[POINTER_EVENTS.childrenOnly, position]}
    >
      {toasts.map((toast) => (
        <ToastView key={toast.id} toast={toast} onDismiss={onDismiss} />
      ))}
    </View>
  );
};

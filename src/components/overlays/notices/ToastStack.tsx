import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFloatingBarLayout } from '@/hooks/useFloatingBarLayout';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { PAGE_MARGIN, ROUND_BUTTON_SIZE } from '@/lib/constants/layout';
import { POINTER_EVENTS } from '@/lib/constants/pointerEvents';
import type { Toast } from '@/lib/types/Toast';

import { ToastView } from './ToastView';

type ToastStackProps = { toasts: Toast[]; hasOverlay: boolean; onDismiss: (id: number) => void };

/** Shows toasts above the floating bar, or between the header's buttons while a sheet or the keyboard is there. */
export const ToastStack = ({ toasts, hasOverlay, onDismiss }: ToastStackProps): ReactElement => {
  const { top } = useSafeAreaInsets();
  const { barOffset, barClearance } = useFloatingBarLayout();
  const isKeyboardVisible = useKeyboardHeight() > 0;

  const position =
    hasOverlay || isKeyboardVisible
      ? { top: Math.max(top, PAGE_MARGIN), paddingHorizontal: PAGE_MARGIN + ROUND_BUTTON_SIZE }
      : { bottom: barOffset + barClearance, paddingHorizontal: PAGE_MARGIN };

  return (
    <View
      className="absolute w-full max-w-lg items-center gap-2 self-center"
      style={[POINTER_EVENTS.childrenOnly, position]}
    >
      {toasts.map((toast) => (
        <ToastView key={toast.id} toast={toast} onDismiss={onDismiss} />
      ))}
    </View>
  );
};

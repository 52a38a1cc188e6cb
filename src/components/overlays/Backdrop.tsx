import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { FadeInView } from '@/components/layout/FadeInView';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useOverlayState } from '@/hooks/useOverlay';

type BackdropProps = {
  opacity: number;

  /** Exposes the backdrop as a button, for an overlay that has no close button of its own. */
  label?: string;
  onDismiss: () => void;
};

/** Dims what lies under an overlay. A tap on it, or Android's back button, calls `onDismiss`. */
export const Backdrop = ({ opacity, label, onDismiss }: BackdropProps): ReactElement => {
  const { isClosing } = useOverlayState();

  useAndroidBack(!isClosing, onDismiss);

  return (
    <FadeInView isVisible={!isClosing} style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label={label}
        aria-hidden={!label}
        tabIndex={label ? 0 : -1}
        className="flex-1"
        style={{ backgroundColor: `rgba(0, 0, 0, ${opacity})` }}
        onPress={onDismiss}
      />
    </FadeInView>
  );
};

import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CapsuleButton, type CapsuleButtonProps } from '@/components/buttons/CapsuleButton';
import { FadeInView } from '@/components/layout/FadeInView';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOverlayState } from '@/hooks/useOverlay';
import { POINTER_EVENTS } from '@/lib/constants/pointerEvents';

import { Backdrop } from './Backdrop';

const DIALOG_STYLE = { width: '100%', maxWidth: 360, flexShrink: 1 } as const;

type DialogProps = {
  title: string;
  message: string;

  /** Each closes the dialog. With none, the dialog only informs. */
  actions?: CapsuleButtonProps[];
  cancelLabel?: string;
};

export const Dialog = ({
  title,
  message,
  actions = [],
  cancelLabel,
}: DialogProps): ReactElement => {
  const { top, bottom } = useSafeAreaInsets();
  const { isClosing, close } = useOverlayState();
  useAnnouncement(title);

  return (
    <>
      <Backdrop opacity={0.45} onDismiss={close} />
      <View
        className="flex-1 items-center justify-center p-5"
        style={[POINTER_EVENTS.childrenOnly, { marginTop: top, marginBottom: bottom }]}
      >
        <FadeInView isVisible={!isClosing} style={DIALOG_STYLE}>
          <View
            role="alertdialog"
            aria-modal
            aria-label={title}
            className="shrink overflow-hidden rounded-[30px] bg-surface"
            onAccessibilityEscape={close}
          >
            <ScrollView contentContainerClassName="gap-2 p-5">
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              <AppText variant="body" color="textSecondary" className="mb-3">
                {message}
              </AppText>
              {actions.map((action) => (
                <CapsuleButton
                  key={action.label}
                  {...action}
                  onPress={() => {
                    close();
                    action.onPress();
                  }}
                />
              ))}
              <CapsuleButton
                label={cancelLabel ?? (actions.length > 0 ? 'Cancel' : 'OK')}
                tone="neutral"
                onPress={close}
              />
            </ScrollView>
          </View>
        </FadeInView>
      </View>
    </>
  );
};

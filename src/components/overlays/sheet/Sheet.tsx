import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';

import { RoundButton } from '@/components/buttons/RoundButton';
import { TitleBar } from '@/components/headers/TitleBar';
import { Backdrop } from '@/components/overlays/Backdrop';
import { Dialog } from '@/components/overlays/Dialog';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOverlayState, useShowOverlay } from '@/hooks/useOverlay';
import { ANIMATION_DURATION_MS } from '@/lib/constants/layout';

import { SheetBackground } from './SheetBackground';
import { SheetHandle, SheetHeaderContext } from './SheetHandle';
import { useSheetLayout } from './useSheetLayout';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

type SheetProps = {
  title: string;
  subtitle?: string;

  /** Asks before closing, because typed text would be lost. */
  hasUnsavedChanges?: boolean;

  /** Without it, the sheet is sized to its content. */
  isFullHeight?: boolean;

  /** Adds the ✓ button. */
  onSave?: () => void;
  children: ReactNode;
};

export const Sheet = ({
  title,
  subtitle,
  hasUnsavedChanges = false,
  isFullHeight = false,
  onSave,
  children,
}: SheetProps): ReactElement => {
  const { isClosing, close } = useOverlayState();
  useAnnouncement(title);
  const showOverlay = useShowOverlay();
  const layout = useSheetLayout();

  const sheetRef = useRef<BottomSheet>(null);

  const [headerHeight, setHeaderHeight] = useState(0);

  const maxBodyHeight = Math.max(layout.maxHeight - headerHeight, 0);

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  const handleDismiss = (): void => {
    if (!hasUnsavedChanges) {
      close();

      return;
    }

    showOverlay(
      <Dialog
        title="Discard changes?"
        message="What you typed here has not been saved."
        actions={[{ label: 'Discard', tone: 'destructive', onPress: close }]}
        cancelLabel="Keep editing"
      />,
    );
  };

  const header = (
    <View
      className="pb-3 pt-4"
      onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
    >
      <TitleBar
        title={title}
        subtitle={subtitle}
        leading={<RoundButton icon="close" label="Close" onPress={handleDismiss} />}
        trailing={onSave && <RoundButton icon="check" label="Save" isPrimary onPress={onSave} />}
      />
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      className="flex-1"
      onAccessibilityEscape={handleDismiss}
      onLayout={layout.onHostLayout}
    >
      <Backdrop opacity={0.4} onDismiss={handleDismiss} />
      <SheetHeaderContext value={header}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          enableContentPanningGesture={false}
          enablePanDownToClose={!hasUnsavedChanges}
          bottomInset={layout.keyboardHeight}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          style={{ marginHorizontal: layout.sideMargin }}
          onClose={isClosing ? undefined : close}
        >
          <BottomSheetView>
            <View
              style={{
                height: isFullHeight ? maxBodyHeight : undefined,
                maxHeight: maxBodyHeight,
                paddingBottom: layout.bottomPadding,
              }}
            >
              {children}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </SheetHeaderContext>
    </View>
  );
};

import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeInView } from '@/components/layout/FadeInView';
import { Backdrop } from '@/components/overlays/Backdrop';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOverlayState } from '@/hooks/useOverlay';
import { FLOATING_SHADOW } from '@/lib/constants/colors';

import { getMenuFrame } from './getMenuFrame';
import { type MenuEntry, MenuRow } from './MenuRow';

type OverflowMenuProps = {
  title: string;

  /** The control that opened the menu. */
  anchor: View | null;
  groups: MenuEntry[][];
};

export const OverflowMenu = ({ title, anchor, groups }: OverflowMenuProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const { isClosing, close } = useOverlayState();
  useAnnouncement(title);

  const hostRef = useRef<View>(null);

  const [hostSize, setHostSize] = useState({ width: 0, height: 0 });
  const [anchorFrame, setAnchorFrame] = useState<LayoutRectangle | null>(null);
  const [contentHeight, setContentHeight] = useState(0);

  const isMeasured = anchorFrame !== null && contentHeight > 0;

  useEffect(() => {
    hostRef.current?.measureInWindow((hostX, hostY) => {
      anchor?.measureInWindow((x, y, width, height) => {
        setAnchorFrame({ x: x - hostX, y: y - hostY, width, height });
      });
    });
  }, [anchor, hostSize]);

  return (
    <View
      ref={hostRef}
      role="dialog"
      aria-modal
      aria-label={title}
      className="flex-1"
      onAccessibilityEscape={close}
      onLayout={(event) => setHostSize(event.nativeEvent.layout)}
    >
      <Backdrop opacity={0.2} label="Close menu" onDismiss={close} />
      <FadeInView
        isVisible={isMeasured && !isClosing}
        style={{
          position: 'absolute',
          ...getMenuFrame(anchorFrame, contentHeight, hostSize, insets),
        }}
      >
        <View
          className="shrink overflow-hidden rounded-[22px] bg-surface"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <ScrollView onContentSizeChange={(_width, height) => setContentHeight(height)}>
            {groups.map((entries, groupIndex) => (
              <View
                key={groupIndex}
                className={`py-1.5 ${groupIndex > 0 ? 'border-t-4 border-fill' : ''}`}
              >
                {entries.map((entry) => (
                  <MenuRow key={entry.label} {...entry} />
                ))}
              </View>
            ))}
          </ScrollView>
        </View>
      </FadeInView>
    </View>
  );
};

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RoundButton } from '@/components/buttons/RoundButton';
import type { MenuEntry } from '@/components/overlays/menu/MenuRow';
import { useMenu } from '@/components/overlays/menu/useMenu';
import { AppText } from '@/components/text/AppText';
import { useWindowLayout } from '@/hooks/useWindowLayout';

// The scroll offsets between which the large title passes under the header.
const TITLE_FADE_RANGE = [24, 48];

type EditorHeaderProps = {
  title: string;
  scrollOffset: SharedValue<number>;
  getMenuEntries: () => MenuEntry[];
  onClose: () => void;
  onOpenChecklist: () => void;
  onOpenPacket: () => void;
};

export const EditorHeader = ({
  title,
  scrollOffset,
  getMenuEntries,
  onClose,
  onOpenChecklist,
  onOpenPacket,
}: EditorHeaderProps): ReactElement => {
  const { isTwoPane } = useWindowLayout();
  const menuTrigger = useMenu('Plan menu', () => [getMenuEntries()]);

  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View className="z-10 w-full max-w-form flex-row items-center gap-2 self-center px-4 pb-1">
      <RoundButton icon={isTwoPane ? 'close' : 'back'} label="Close plan" onPress={onClose} />
      <Animated.View aria-hidden style={[{ flex: 1 }, titleStyle]}>
        <AppText variant="cardTitle" numberOfLines={1}>
          {title}
        </AppText>
      </Animated.View>
      <RoundButton icon="checklist" label="Checklist" onPress={onOpenChecklist} />
      <RoundButton icon="packet" label="Packet" onPress={onOpenPacket} />
      <RoundButton icon="more" label="Plan menu" {...menuTrigger} />
    </View>
  );
};

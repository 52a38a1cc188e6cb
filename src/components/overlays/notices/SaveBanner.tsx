import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChipButton } from '@/components/buttons/ChipButton';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const MESSAGE = 'Could not save, changes kept in memory';

type SaveBannerProps = { onRetry: () => void };

export const SaveBanner = ({ onRetry }: SaveBannerProps): ReactElement => {
  const { top, left, right } = useSafeAreaInsets();
  useAnnouncement(MESSAGE);

  return (
    <View
      className="bg-surface"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View
        role="alert"
        className="w-full max-w-form flex-row items-center gap-2 self-center px-4 py-1"
      >
        <Icon name="warning" size={20} color="red" />
        <AppText variant="label" color="red" className="flex-1">
          {MESSAGE}
        </AppText>
        <ChipButton label="Retry" color="red" isFilled isLarge onPress={onRetry} />
      </View>
    </View>
  );
};

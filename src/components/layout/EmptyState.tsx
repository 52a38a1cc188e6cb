import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BoxThumbnail } from '@/components/diagram/BoxThumbnail';
import { AppText } from '@/components/text/AppText';

const ILLUSTRATION_BOX = { l: 30, w: 24, h: 19 };
const ILLUSTRATION_SIZE = 140;
const MIN_ILLUSTRATION_WINDOW_HEIGHT = 500;

type EmptyStateProps = { title: string; message: string; children?: ReactNode };

export const EmptyState = ({ title, message, children }: EmptyStateProps): ReactElement => {
  const { height } = useWindowDimensions();

  const hasIllustration = height >= MIN_ILLUSTRATION_WINDOW_HEIGHT;

  return (
    <View
      className="max-w-sm items-center gap-1.5 self-center px-4"
      style={{ paddingTop: hasIllustration ? (height - MIN_ILLUSTRATION_WINDOW_HEIGHT) / 4 : 0 }}
    >
      {hasIllustration && <BoxThumbnail box={ILLUSTRATION_BOX} size={ILLUSTRATION_SIZE} />}
      <AppText role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </AppText>
      <AppText variant="subtitle" color="textSecondary" className="mb-3 text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
};

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

type TitleBarProps = { title: string; subtitle?: string; leading: ReactNode; trailing?: ReactNode };

/** A centered title between two round buttons. */
export const TitleBar = ({ title, subtitle, leading, trailing }: TitleBarProps): ReactElement => (
  <View className="flex-row items-center gap-2 px-4">
    {leading}
    <View className="flex-1">
      <AppText role="heading" variant="title" numberOfLines={2} className="text-center">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="subtitle" color="textSecondary" numberOfLines={2} className="text-center">
          {subtitle}
        </AppText>
      )}
    </View>
    <View className="w-roundButton">{trailing}</View>
  </View>
);

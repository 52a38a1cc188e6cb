import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';

type CardFooterProps = { blockerCount: number; nextAction: string };

export const CardFooter = ({ blockerCount, nextAction }: CardFooterProps): ReactElement => (
  <View
    className="mt-0.5 flex-row-reverse items-center gap-2 border-separator pt-2"
    style={{ borderTopWidth: StyleSheet.hairlineWidth }}
  >
    <AppText variant="emphasis" numberOfLines={3} className="flex-1">
      {nextAction}
    </AppText>
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full px-1.5 ${blockerCount > 0 ? 'bg-red' : 'bg-green'}`}
    >
      <AppText variant="chip" color="textOnColor">
        {blockerCount}
      </AppText>
    </View>
  </View>
);

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FadeInView } from '@/components/layout/FadeInView';
import { Icon } from '@/components/text/Icon';

type CircleToggleProps = { isOn: boolean };

/** The picture of a tick. The control around it carries the role and the state. */
export const CircleToggle = ({ isOn }: CircleToggleProps): ReactElement => (
  <View className="size-6">
    <View className="absolute inset-0 rounded-full border-[1.5px] border-textTertiary" />
    <FadeInView isVisible={isOn}>
      <View className="size-6 items-center justify-center rounded-full bg-accent">
        <Icon name="check" size={17} color="textOnColor" />
      </View>
    </FadeInView>
  </View>
);

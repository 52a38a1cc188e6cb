import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';

const FRACTIONS = ['⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

type FractionKeysProps = { onSelect: (fraction: string) => void };

/** The decimal pad has no slash, so eighths of an inch get keys of their own. */
export const FractionKeys = ({ onSelect }: FractionKeysProps): ReactElement => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="always"
    showsHorizontalScrollIndicator={false}
    contentContainerClassName="grow px-3.5"
  >
    {FRACTIONS.map((fraction) => (
      <Touchable
        key={fraction}
        className="min-h-touch min-w-touch grow px-0.5 py-1"
        onPress={() => onSelect(fraction)}
      >
        <View className="grow items-center justify-center rounded-full bg-fill">
          <AppText color="accent">{fraction}</AppText>
        </View>
      </Touchable>
    ))}
  </ScrollView>
);

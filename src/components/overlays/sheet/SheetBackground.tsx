import type { ReactElement } from 'react';
import { View } from 'react-native';

export const SheetBackground = (): ReactElement => (
  <View className="absolute inset-0 rounded-t-[34px] bg-background" />
);

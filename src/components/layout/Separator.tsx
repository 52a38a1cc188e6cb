import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export const Separator = (): ReactElement => (
  <View className="ml-4 bg-separator" style={{ height: StyleSheet.hairlineWidth }} />
);

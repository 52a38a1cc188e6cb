import { StyleSheet } from 'react-native';

export const POINTER_EVENTS = StyleSheet.create({
  none: { pointerEvents: 'none' },
  childrenOnly: { pointerEvents: 'box-none' },
});

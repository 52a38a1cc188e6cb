import type { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Android's back button hides the keyboard but keeps the focus, and `focus` then does nothing. */
export const focusInput = (input: TextInput | null): void => {
  if (input?.isFocused()) KeyboardController.setFocusTo('current');
  else input?.focus();
};

import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export type TouchableProps = PressableProps & { ref?: Ref<View> };

/** The base of every control: a button that dims while it is pressed. */
export const Touchable = ({ className = '', ...pressableProps }: TouchableProps): ReactElement => (
  <Pressable role="button" className={`active:opacity-60 ${className}`} {...pressableProps} />
);

import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import type { Draft } from '@/lib/fields/draft';

/** Connects an input to its state, which `useLiveField` or `useFormField` holds. */
export type FieldBinding<Value, Text = string> = {
  draft: Draft<Value, Text>;
  error: string | undefined;
  inputRef?: Ref<TextInput>;
  onChange: (draft: Draft<Value, Text>) => void;
  onFocus?: () => void;
  onBlur?: () => void;

  /** If given, the return key reads Next and calls it. */
  onNext?: () => void;
};

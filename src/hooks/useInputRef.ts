import { type Ref, type RefObject, useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';

/** Returns a ref for an input that the caller needs itself, and passes the input on to `outerRef`. */
export const useInputRef = (outerRef: Ref<TextInput> | undefined): RefObject<TextInput | null> => {
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle<TextInput | null, TextInput | null>(outerRef, () => inputRef.current, []);

  return inputRef;
};

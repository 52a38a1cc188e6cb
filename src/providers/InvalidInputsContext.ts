import { createContext, type RefObject } from 'react';
import type { TextInput } from 'react-native';

export type InputRef = RefObject<TextInput | null>;

/** Registers an input whose text is invalid, and returns the function that removes it. */
export const InvalidInputsContext = createContext<((inputRef: InputRef) => () => void) | null>(
  null,
);

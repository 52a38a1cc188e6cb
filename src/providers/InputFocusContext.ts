import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** Receives an input when it gains focus, and `null` when it loses it. */
export const InputFocusContext = createContext<((input: HostInstance | null) => void) | null>(null);

import type { ReactElement, ReactNode, RefObject } from 'react';
import { Pressable, type TextInput, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { POINTER_EVENTS } from '@/lib/constants/pointerEvents';

import { FieldMessage } from './FieldMessage';
import { focusInput } from './focusInput';

type FieldRowProps = {
  label: string;
  error?: string;
  hint?: string;

  /** The input that a tap on the row focuses. */
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
};

/** A label with its control to the right, or under it where both do not fit, and a message. */
export const FieldRow = ({
  label,
  error,
  hint,
  inputRef,
  children,
}: FieldRowProps): ReactElement => (
  <View className="px-4">
    <Pressable
      aria-hidden
      tabIndex={-1}
      className="absolute inset-0"
      onPress={() => focusInput(inputRef?.current ?? null)}
    />
    <View className="flex-row flex-wrap items-center gap-x-1" style={POINTER_EVENTS.childrenOnly}>
      <View className="max-w-full py-2" style={POINTER_EVENTS.none}>
        <AppText aria-hidden>{label}</AppText>
      </View>

      {/* A child that grows would make Yoga wrap this view onto its own line. */}
      <View
        className="min-h-row max-w-full grow flex-row items-center justify-end gap-1.5"
        style={POINTER_EVENTS.childrenOnly}
      >
        {children}
      </View>
    </View>
    {(error ?? hint) && (
      <View className="-mt-2">
        <FieldMessage error={error} hint={hint} />
      </View>
    )}
  </View>
);

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

import { FieldMessage } from './FieldMessage';

type FieldRowProps = { label: string; error?: string; hint?: string; children: ReactNode };

/** A label with its control to the right, or under it where both do not fit, and a message. */
export const FieldRow = ({ label, error, hint, children }: FieldRowProps): ReactElement => (
  <View className="px-4">
    <View className="flex-row flex-wrap items-center gap-x-1">
      <AppText aria-hidden className="max-w-full py-2">
        {label}
      </AppText>
      <View className="min-h-row max-w-full grow flex-row items-center justify-end gap-1.5">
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

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

import { FieldMessage } from './FieldMessage';

type FieldRowProps = { label: string; error?: string; hint?: string; children: ReactNode };

/** A label with its control to the right, and a message under both. */
export const FieldRow = ({ label, error, hint, children }: FieldRowProps): ReactElement => (
  <View className="px-4">
    <View className="min-h-row flex-row items-center justify-between gap-2">
      <AppText aria-hidden className="shrink py-2">
        {label}
      </AppText>
      {children}
    </View>
    <View className={error || hint ? '-mt-2.5' : ''}>
      <FieldMessage error={error} hint={hint} />
    </View>
  </View>
);

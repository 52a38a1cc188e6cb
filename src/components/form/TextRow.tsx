import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { BLANK_VALUE } from '@/lib/format/labels';

import { DraftInput, type DraftInputProps } from './DraftInput';
import { TextMessage } from './TextMessage';

type TextRowProps = DraftInputProps<string> & {
  label: string;
  maxLength: number;

  /** Whether the text wraps, and the return key starts a new line. */
  isNote?: boolean;
};

/** A label above a text input. */
export const TextRow = ({ label, isNote = false, ...inputProps }: TextRowProps): ReactElement => {
  const { binding, maxLength, readOnly } = inputProps;

  return (
    <View className="px-4">
      <AppText aria-hidden variant="caption" color="textSecondary" className="-mb-3 pt-2">
        {label}
      </AppText>
      <DraftInput
        aria-label={label}
        multiline={isNote || readOnly}
        className="px-0 pb-2.5 pt-3.5"
        {...(isNote && { returnKeyType: 'default', submitBehavior: 'newline' })}
        {...inputProps}
        {...(readOnly && { placeholder: BLANK_VALUE })}
      />
      <TextMessage draft={binding.draft} error={binding.error} maxLength={maxLength} />
    </View>
  );
};

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppTextInput } from '@/components/form/AppTextInput';
import { TextMessage } from '@/components/form/TextMessage';
import { Icon } from '@/components/text/Icon';
import { TEXT_FIELDS } from '@/lib/fields/textFields';

const LABEL = 'Add checklist item';
const { checklistLabel: labelField } = TEXT_FIELDS;

type NewChecklistRowProps = { onAdd: (label: string) => void };

/** Adds its text on return, and on blur, so that closing the sheet loses nothing. */
export const NewChecklistRow = ({ onAdd }: NewChecklistRowProps): ReactElement => {
  const [text, setText] = useState('');

  const result = labelField.parse(text);

  const handleAdd = (): void => {
    if (!result.ok) return;

    onAdd(result.value);
    setText('');
  };

  return (
    <View className="px-4">
      <View className="min-h-row flex-row items-center gap-2.5">
        <Icon name="add" size={24} color="accent" />
        <AppTextInput
          aria-label={LABEL}
          placeholder={LABEL}
          placeholderColor="accent"
          value={text}
          maxLength={labelField.maxLength}
          returnKeyType="done"
          submitBehavior={result.ok ? 'submit' : 'blurAndSubmit'}
          className="w-10 grow px-0"
          onChangeText={setText}
          onSubmitEditing={handleAdd}
          onBlur={handleAdd}
        />
      </View>
      <TextMessage
        draft={{ text }}
        error={result.ok || text.trim() === '' ? undefined : result.message}
        maxLength={labelField.maxLength}
      />
    </View>
  );
};

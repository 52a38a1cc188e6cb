import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { CircleToggle } from '@/components/form/CircleToggle';
import { DraftInput } from '@/components/form/DraftInput';
import { TextMessage } from '@/components/form/TextMessage';
import { useLiveField } from '@/hooks/useLiveField';
import { TEXT_FIELDS } from '@/lib/fields/textFields';

const { checklistLabel: labelField } = TEXT_FIELDS;

type ChecklistRowProps = {
  label: string;

  /** `undefined` in a list without ticks. */
  isDone: boolean | undefined;
  isReadOnly: boolean;
  onToggle: () => void;
  onRename: (label: string) => void;
  onDelete: () => void;
};

export const ChecklistRow = ({
  label,
  isDone,
  isReadOnly,
  onToggle,
  onRename,
  onDelete,
}: ChecklistRowProps): ReactElement => {
  const binding = useLiveField(labelField, label, onRename);

  return (
    <View className="min-h-row flex-row items-center">
      {isDone !== undefined && (
        <Touchable
          role="checkbox"
          aria-label={label}
          aria-checked={isDone}
          disabled={isReadOnly}
          className="min-h-row justify-center pl-4 pr-2.5"
          onPress={onToggle}
        >
          <CircleToggle isOn={isDone} />
        </Touchable>
      )}
      <View className={`flex-1 ${isDone === undefined ? 'pl-4' : ''}`}>
        <DraftInput
          aria-label={`Rename ${label}`}
          binding={binding}
          multiline
          maxLength={labelField.maxLength}
          readOnly={isReadOnly}
          color={isDone ? 'textSecondary' : 'textPrimary'}
          className="px-0 py-3"
        />
        <TextMessage draft={binding.draft} error={binding.error} maxLength={labelField.maxLength} />
      </View>
      {!isReadOnly && <IconButton icon="delete" label={`Delete ${label}`} onPress={onDelete} />}
    </View>
  );
};

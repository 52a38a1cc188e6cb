import { type ReactElement, useState } from 'react';

import { DraftInput } from '@/components/form/DraftInput';
import { TextMessage } from '@/components/form/TextMessage';
import type { PackPlan } from '@/domain/records/types';
import { TEXT_FIELDS } from '@/lib/fields/textFields';
import { usePlanField } from '@/screens/editor/usePlanField';

const { title: titleField } = TEXT_FIELDS;

type TitleInputProps = { plan: PackPlan; isNew: boolean };

export const TitleInput = ({ plan, isNew }: TitleInputProps): ReactElement => {
  const { binding, readOnly } = usePlanField(plan, 'title', titleField);

  const { draft, error } = binding;

  // Set as a range, because `selectTextOnFocus` has no effect on a multiline input on iOS.
  const [isSelected, setIsSelected] = useState(isNew);

  return (
    <>
      <DraftInput
        aria-label="Title"
        placeholder="Title"
        placeholderColor="textSecondary"
        variant="planTitle"
        binding={binding}
        readOnly={readOnly}
        maxLength={titleField.maxLength}
        multiline
        autoFocus={isNew}
        selection={isSelected && draft.source ? { start: 0, end: draft.text.length } : undefined}
        className="px-0 pb-1 pt-1.5"
        onChange={() => setIsSelected(false)}
        onSelectionChange={({ nativeEvent: { selection } }) => {
          if (selection.end > 0 && selection.end < draft.text.length) setIsSelected(false);
        }}
        onPressIn={() => setIsSelected(false)}
      />
      <TextMessage draft={draft} error={error} maxLength={titleField.maxLength} />
    </>
  );
};

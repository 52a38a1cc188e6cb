import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { fieldsAtom } from '@/atoms/appData';
import { editDataAtom } from '@/atoms/commit';
import { FormSection } from '@/components/form/FormSection';
import { NumberRow } from '@/components/form/NumberRow';
import type { Thresholds } from '@/domain/records/thresholds';
import type { Settings } from '@/domain/records/types';
import { updateSettings } from '@/domain/records/updateSettings';
import { useLiveField } from '@/hooks/useLiveField';
import type { FieldBinding } from '@/lib/types/FieldBinding';

const THRESHOLD_NAMES = ['voidThreshold', 'tightThreshold'] as const;

type ThresholdsSectionProps = { settings: Settings };

/** The two inputs form one field: they are saved together, and only while they are a valid pair. */
export const ThresholdsSection = ({ settings }: ThresholdsSectionProps): ReactElement => {
  const fields = useAtomValue(fieldsAtom);
  const editData = useSetAtom(editDataAtom);

  const [lastEditedName, setLastEditedName] = useState<keyof Thresholds>('voidThreshold');

  const { voidThreshold, tightThreshold } = settings;
  const pair = useLiveField(fields.thresholds, { voidThreshold, tightThreshold }, (thresholds) =>
    editData((data) => updateSettings(data, thresholds)),
  );

  const texts = pair.draft.text;
  const errorName =
    THRESHOLD_NAMES.find((name) => !fields[name].parse(texts[name]).ok) ?? lastEditedName;

  const bindThreshold = (name: keyof Thresholds): FieldBinding<number> => ({
    draft: { text: texts[name] },
    error: name === errorName ? pair.error : undefined,
    onChange: ({ text }) => {
      setLastEditedName(name);
      pair.onChange({ text: { ...texts, [name]: text } });
    },
    onFocus: pair.onFocus,
    onBlur: pair.onBlur,
  });

  return (
    <FormSection
      title="Fit"
      footer="How full a box should be. Both apply to every plan, handed-off ones too."
    >
      <NumberRow
        label="Void risk below"
        unit="%"
        inputMode="numeric"
        binding={bindThreshold('voidThreshold')}
      />
      <NumberRow
        label="Tight above"
        unit="%"
        inputMode="numeric"
        binding={bindThreshold('tightThreshold')}
      />
    </FormSection>
  );
};

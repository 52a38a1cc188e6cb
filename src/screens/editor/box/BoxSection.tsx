import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { fieldsAtom, formatterAtom } from '@/atoms/appData';
import { BoxThumbnail } from '@/components/diagram/BoxThumbnail';
import { ActionRow } from '@/components/form/ActionRow';
import { FormSection } from '@/components/form/FormSection';
import { ListRow } from '@/components/form/ListRow';
import { TextRow } from '@/components/form/TextRow';
import { WeightRow } from '@/components/form/WeightRow';
import { isHandedOff } from '@/domain/plans/isHandedOff';
import type { Box, PackPlan } from '@/domain/records/types';
import { useShowOverlay } from '@/hooks/useOverlay';
import { TEXT_FIELDS } from '@/lib/fields/textFields';
import { describeBoxSize, getBoxName } from '@/lib/format/planText';
import { usePlanField } from '@/screens/editor/usePlanField';
import { NewPresetSheet } from '@/screens/shared/NewPresetSheet';

import { BoxPickerSheet } from './BoxPickerSheet';

type BoxSectionProps = { plan: PackPlan; box: Box | null };

export const BoxSection = ({ plan, box }: BoxSectionProps): ReactElement => {
  const showOverlay = useShowOverlay();

  const { optionalWeight } = useAtomValue(fieldsAtom);
  const formatter = useAtomValue(formatterAtom);

  const filler = usePlanField(plan, 'fillerWeight', optionalWeight);
  const dimNote = usePlanField(plan, 'dimNote', TEXT_FIELDS.dimNote);

  const { customBox } = plan;
  const isReadOnly = isHandedOff(plan);
  const handleChoose = isReadOnly
    ? undefined
    : () => showOverlay(<BoxPickerSheet planId={plan.id} />);

  return (
    <FormSection title="Box">
      {box ? (
        <ListRow
          label={getBoxName(box)}
          caption={describeBoxSize(box, formatter)}
          leading={<BoxThumbnail box={box} size={44} />}
          onPress={handleChoose}
        />
      ) : (
        <ListRow
          label={isReadOnly ? 'None' : 'Choose a box'}
          labelColor={isReadOnly ? 'textSecondary' : 'accent'}
          icon="box"
          onPress={handleChoose}
        />
      )}
      {customBox && !isReadOnly && (
        <ActionRow
          label="Save as preset"
          icon="add"
          onPress={() => showOverlay(<NewPresetSheet planId={plan.id} initialBox={customBox} />)}
        />
      )}
      <WeightRow label="Filler weight" field={optionalWeight} {...filler} />
      <TextRow
        label="Dimensional-weight note"
        placeholder="A carrier's divisor or size rule"
        maxLength={TEXT_FIELDS.dimNote.maxLength}
        isNote
        {...dimNote}
      />
    </FormSection>
  );
};

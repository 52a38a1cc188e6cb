import { zodResolver } from '@hookform/resolvers/zod';
import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { fieldsAtom } from '@/atoms/appData';
import { FormSection } from '@/components/form/FormSection';
import { TextRow } from '@/components/form/TextRow';
import { WeightRow } from '@/components/form/WeightRow';
import { Sheet } from '@/components/overlays/sheet/Sheet';
import { SheetScrollView } from '@/components/overlays/sheet/SheetScrollView';
import type { PresetValues } from '@/domain/boxes/presetOperations';
import { useFormField } from '@/hooks/useFormField';
import { useOverlayState } from '@/hooks/useOverlay';
import { createDimensionDrafts, createDimensionSchemas } from '@/lib/fields/dimensionDrafts';
import { createDraft, createDraftSchema } from '@/lib/fields/draft';
import { TEXT_FIELDS } from '@/lib/fields/textFields';

import { SizeRow } from './SizeRow';

type BoxFormSheetProps = {
  title: string;

  /** A custom box has no name; `onSave` then receives an empty one. */
  hasName: boolean;
  initialValues?: Partial<PresetValues>;
  note?: string;
  onSave: (values: PresetValues) => void;

  /** Groups under the form. */
  children?: ReactNode;
};

/** The form of a preset and of a custom box. */
export const BoxFormSheet = ({
  title,
  hasName,
  initialValues = {},
  note = 'Measure the inside of the box. Tare is the weight of the empty box.',
  onSave,
  children,
}: BoxFormSheetProps): ReactElement => {
  const { close } = useOverlayState();

  const fields = useAtomValue(fieldsAtom);

  const form = useForm({
    resolver: zodResolver(
      z.object({
        name: createDraftSchema(TEXT_FIELDS.boxName),
        ...createDimensionSchemas(fields),
        tare: createDraftSchema(fields.optionalWeight),
      }),
    ),
    defaultValues: {
      name: hasName ? { text: initialValues.name ?? '' } : createDraft(TEXT_FIELDS.boxName, ''),
      ...createDimensionDrafts(fields, initialValues),
      tare: createDraft(fields.optionalWeight, initialValues.tare ?? 0),
    },
  });
  const name = useFormField(form, 'name', 'l');
  const l = useFormField(form, 'l', 'w');
  const w = useFormField(form, 'w', 'h');
  const h = useFormField(form, 'h', 'tare');
  const tare = useFormField(form, 'tare');

  const handleSave = form.handleSubmit((values) => {
    close();
    onSave(values);
  });

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={form.formState.isDirty}
      onSave={() => void handleSave()}
    >
      <SheetScrollView>
        <FormSection footer={note}>
          {hasName && (
            <TextRow
              label="Name"
              binding={name}
              placeholder="Small, Mailer, Shoe box…"
              maxLength={TEXT_FIELDS.boxName.maxLength}
              autoFocus={initialValues.name === undefined}
            />
          )}
          <SizeRow bindings={{ l, w, h }} autoFocus={!hasName && initialValues.l === undefined} />
          <WeightRow label="Tare weight" field={fields.optionalWeight} binding={tare} />
        </FormSection>
        {children}
      </SheetScrollView>
    </Sheet>
  );
};

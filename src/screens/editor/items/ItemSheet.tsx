import { zodResolver } from '@hookform/resolvers/zod';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { fieldsAtom } from '@/atoms/appData';
import { updateDataAtom } from '@/atoms/commit';
import { deleteWithUndoAtom } from '@/atoms/undo';
import { ActionRow } from '@/components/form/ActionRow';
import { FormSection } from '@/components/form/FormSection';
import { Sheet } from '@/components/overlays/sheet/Sheet';
import { SheetScrollView } from '@/components/overlays/sheet/SheetScrollView';
import { itemOperations, type ItemValues } from '@/domain/plans/rowOperations';
import type { PackItem } from '@/domain/records/types';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useOverlayState } from '@/hooks/useOverlay';

import { ItemFields } from './ItemFields';
import { createItemDrafts, createItemFormSchema } from './itemForm';

type ItemSheetProps = {
  planId: string;

  /** Without it, the sheet adds an item. */
  item?: PackItem;
};

export const ItemSheet = ({ planId, item }: ItemSheetProps): ReactElement => {
  const { close } = useOverlayState();

  const fields = useAtomValue(fieldsAtom);
  const updateData = useSetAtom(updateDataAtom);
  const deleteWithUndo = useSetAtom(deleteWithUndoAtom);

  const [lastAddedName, setLastAddedName] = useState<string | null>(null);

  const form = useForm({
    resolver: zodResolver(createItemFormSchema(fields)),
    defaultValues: createItemDrafts(fields, item),
  });

  const saveItem = (values: ItemValues): void =>
    updateData((data, context) =>
      item
        ? itemOperations.update(data, item, values)
        : itemOperations.add(data, planId, values, context),
    );

  const handleSave = form.handleSubmit((values) => {
    saveItem(values);
    close();
  });

  const handleSaveAndAdd = form.handleSubmit((values) => {
    const blankDrafts = createItemDrafts(fields);
    const { unit } = form.getValues('unitWeight').text;

    saveItem(values);
    setLastAddedName(values.name);
    form.setFocus('name');
    form.reset({ ...blankDrafts, unitWeight: { text: { ...blankDrafts.unitWeight.text, unit } } });
  });

  const { onPress: handleSaveAndAddPress } = useDoubleTapGuard(() => void handleSaveAndAdd());

  const handleDelete = (row: PackItem): void => {
    close();
    deleteWithUndo({
      name: row.name,
      deleteRecord: (data) => itemOperations.delete(data, row),
      restoreRecord: (data) => itemOperations.restore(data, row),
    });
  };

  // After "Save and add another", ✓ on the untouched form means that there is no other item.
  const isFinished = lastAddedName !== null && !form.formState.isDirty;

  return (
    <Sheet
      title={item ? 'Edit item' : 'New item'}
      subtitle={lastAddedName === null ? undefined : `Added ${lastAddedName}`}
      hasUnsavedChanges={form.formState.isDirty}
      onSave={isFinished ? close : () => void handleSave()}
    >
      <SheetScrollView>
        <ItemFields form={form} planId={planId} isNew={!item} />
        <FormSection>
          {item ? (
            <ActionRow
              label="Delete item"
              icon="delete"
              isDestructive
              onPress={() => handleDelete(item)}
            />
          ) : (
            <ActionRow label="Save and add another" icon="add" onPress={handleSaveAndAddPress} />
          )}
        </FormSection>
      </SheetScrollView>
    </Sheet>
  );
};

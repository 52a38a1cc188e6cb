import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { settingsAtom } from '@/atoms/appData';
import { editDataAtom, type Operation, updateDataAtom } from '@/atoms/commit';
import { deleteWithUndoAtom } from '@/atoms/undo';
import { ChecklistEditor } from '@/components/lists/checklist/ChecklistEditor';
import { Sheet } from '@/components/overlays/sheet/Sheet';
import { updateRecord } from '@/domain/records/recordLists';
import { updateSettings } from '@/domain/records/updateSettings';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { insertAt } from '@/lib/collections/insertAt';

type Row = { id: string; label: string };

export const DefaultChecklistSheet = (): ReactElement => {
  const { generateId } = useDeviceServices();

  const { defaultChecklist } = useAtomValue(settingsAtom);
  const editData = useSetAtom(editDataAtom);
  const updateData = useSetAtom(updateDataAtom);
  const deleteWithUndo = useSetAtom(deleteWithUndoAtom);

  // Labels are stored without ids, and dragging needs stable keys.
  const [ids, setIds] = useState(() => defaultChecklist.map(() => generateId()));

  const rows = defaultChecklist.map((label, index) => ({ id: ids[index] ?? String(index), label }));

  const applyRows = (newRows: Row[]): Operation => {
    setIds(newRows.map((row) => row.id));

    return (data) => updateSettings(data, { defaultChecklist: newRows.map((row) => row.label) });
  };

  const handleDelete = (row: Row): void => {
    const index = rows.indexOf(row);

    deleteWithUndo({
      name: row.label,
      deleteRecord: applyRows(rows.filter((other) => other !== row)),
      restoreRecord: (data) => {
        setIds((current) => insertAt(current, index, row.id));

        return updateSettings(data, {
          defaultChecklist: insertAt(data.settings.defaultChecklist, index, row.label),
        });
      },
    });
  };

  return (
    <Sheet title="Default checklist" subtitle="Copied into each new plan">
      <ChecklistEditor
        rows={rows}
        onAdd={(label) => updateData(applyRows([...rows, { id: generateId(), label }]))}
        onRename={(row, label) => editData(applyRows(updateRecord(rows, row.id, { label })))}
        onDelete={handleDelete}
        onReorder={(newRows) => updateData(applyRows(newRows))}
      />
    </Sheet>
  );
};

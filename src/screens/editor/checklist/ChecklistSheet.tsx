import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { editDataAtom, updateDataAtom } from '@/atoms/commit';
import { deleteWithUndoAtom } from '@/atoms/undo';
import { ProgressBar } from '@/components/layout/ProgressBar';
import { ChecklistEditor } from '@/components/lists/checklist/ChecklistEditor';
import { Sheet } from '@/components/overlays/sheet/Sheet';
import { countDoneItems } from '@/domain/evaluation/findBlockers';
import { isHandedOff } from '@/domain/plans/isHandedOff';
import { checklistOperations } from '@/domain/plans/rowOperations';
import type { ChecklistItem } from '@/domain/records/types';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { usePlanView } from '@/hooks/usePlanView';
import { describeChecklistProgress } from '@/lib/format/planText';

type ChecklistSheetProps = { planId: string };

export const ChecklistSheet = ({ planId }: ChecklistSheetProps): ReactElement | null => {
  const { haptics } = useDeviceServices();
  const view = usePlanView(planId);

  const editData = useSetAtom(editDataAtom);
  const updateData = useSetAtom(updateDataAtom);
  const deleteWithUndo = useSetAtom(deleteWithUndoAtom);

  if (!view) return null;

  const { plan, checklist } = view;
  const percentage =
    checklist.length > 0 ? (countDoneItems(checklist) / checklist.length) * 100 : 100;

  const handleToggle = (row: ChecklistItem): void => {
    updateData((data) => checklistOperations.update(data, row, { done: !row.done }));
    haptics.playLightImpact();
  };

  const handleAdd = (label: string): void =>
    updateData((data, context) =>
      checklistOperations.add(data, planId, { label, done: false }, context),
    );

  const handleRename = (row: ChecklistItem, label: string): void =>
    editData((data) => checklistOperations.update(data, row, { label }));

  const handleDelete = (row: ChecklistItem): void =>
    deleteWithUndo({
      name: row.label,
      deleteRecord: (data) => checklistOperations.delete(data, row),
      restoreRecord: (data) => checklistOperations.restore(data, row),
    });

  const handleReorder = (rows: ChecklistItem[]): void => {
    const orderedIds = rows.map((row) => row.id);
    updateData((data) => checklistOperations.reorder(data, planId, orderedIds));
  };

  return (
    <Sheet title="Checklist" subtitle={describeChecklistProgress(checklist)}>
      <View className="flex-row px-4 pb-2.5">
        <ProgressBar
          percentage={percentage}
          color={percentage === 100 ? 'green' : 'accent'}
          trackColor="surface"
        />
      </View>
      <ChecklistEditor
        rows={[...checklist]}
        isReadOnly={isHandedOff(plan)}
        onToggle={handleToggle}
        onAdd={handleAdd}
        onRename={handleRename}
        onDelete={handleDelete}
        onReorder={handleReorder}
      />
    </Sheet>
  );
};

import { atom } from 'jotai';

import { type Operation, updateDataAtom } from './commit';
import { showToastAtom } from './toasts';

type Deletion = { name: string; deleteRecord: Operation; restoreRecord: Operation };

/** Deletes at once, and offers Undo in a toast that names the record. */
export const deleteWithUndoAtom = atom(
  null,
  (_get, set, { name, deleteRecord, restoreRecord }: Deletion) => {
    set(updateDataAtom, deleteRecord);
    set(showToastAtom, {
      message: `“${name}” deleted`,
      tone: 'neutral',
      onUndo: () => set(updateDataAtom, restoreRecord),
    });
  },
);

import {
  getNextSortIndex,
  removeRecords,
  reorderRecords,
  updateRecord,
} from '@/domain/records/recordLists';
import type { AppData, ChecklistItem, OperationContext, PackItem } from '@/domain/records/types';

import { isPlanEditable } from './planOperations';

type Row = { id: string; planId: string; sortIndex: number };

/** The fields of a row that the packer enters. */
type RowValues<T extends Row> = Omit<T, keyof Row>;

type RowOperations<T extends Row> = {
  add: (data: AppData, planId: string, values: RowValues<T>, context: OperationContext) => AppData;
  update: (data: AppData, row: T, changes: Partial<T>) => AppData;
  delete: (data: AppData, row: T) => AppData;

  /** Puts a deleted row back at its former `sortIndex`. */
  restore: (data: AppData, row: T) => AppData;
  reorder: (data: AppData, planId: string, orderedIds: readonly string[]) => AppData;
};

export type ItemValues = RowValues<PackItem>;

/** Builds the operations on a collection whose rows belong to plans. Each is a no-op on a plan that is not editable. */
const createRowOperations = <T extends Row>(
  getRows: (data: AppData) => T[],
  setRows: (data: AppData, rows: T[]) => AppData,
  createRow: (row: Row, values: RowValues<T>) => T,
): RowOperations<T> => {
  const editRows = (data: AppData, planId: string, edit: (rows: T[]) => T[]): AppData =>
    isPlanEditable(data, planId) ? setRows(data, edit(getRows(data))) : data;

  return {
    add: (data, planId, values, { generateId }) =>
      editRows(data, planId, (rows) => {
        const sortIndex = getNextSortIndex(rows.filter((row) => row.planId === planId));

        return [...rows, createRow({ id: generateId(), planId, sortIndex }, values)];
      }),
    update: (data, { id, planId }, changes) =>
      editRows(data, planId, (rows) => updateRecord(rows, id, changes)),
    delete: (data, { id, planId }) =>
      editRows(data, planId, (rows) => removeRecords(rows, (row) => row.id === id)),
    restore: (data, row) =>
      editRows(data, row.planId, (rows) =>
        rows.some(({ id }) => id === row.id) ? rows : [...rows, row],
      ),
    reorder: (data, planId, orderedIds) =>
      editRows(data, planId, (rows) => reorderRecords(rows, orderedIds)),
  };
};

export const itemOperations = createRowOperations<PackItem>(
  (data) => data.items,
  (data, items) => ({ ...data, items }),
  (row, values) => ({ ...values, ...row }),
);

export const checklistOperations = createRowOperations<ChecklistItem>(
  (data) => data.checklist,
  (data, checklist) => ({ ...data, checklist }),
  (row, values) => ({ ...values, ...row }),
);

import { type ReactElement, useRef } from 'react';
import type { FlatList } from 'react-native-gesture-handler';

import { FocusViewport } from '@/components/layout/FocusViewport';
import { SortableList } from '@/components/lists/SortableList';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { PAGE_MARGIN } from '@/lib/constants/layout';

import { ChecklistRow } from './ChecklistRow';
import { NewChecklistRow } from './NewChecklistRow';

const CONTENT_STYLE = { paddingHorizontal: PAGE_MARGIN, paddingTop: 4, paddingBottom: PAGE_MARGIN };

type ChecklistEditorProps<Row> = {
  rows: Row[];
  isReadOnly?: boolean;
  onToggle?: (row: Row) => void;
  onAdd: (label: string) => void;
  onRename: (row: Row, label: string) => void;
  onDelete: (row: Row) => void;
  onReorder: (rows: Row[]) => void;
};

/** The body of a checklist sheet. A row that has `done` shows a tick. */
export const ChecklistEditor = <Row extends { id: string; label: string; done?: boolean }>({
  rows,
  isReadOnly = false,
  onToggle,
  onAdd,
  onRename,
  onDelete,
  onReorder,
}: ChecklistEditorProps<Row>): ReactElement => {
  const { onPress: handleDelete } = useDoubleTapGuard(onDelete);

  const listRef = useRef<FlatList<Row>>(null);
  const scrollOffsetRef = useRef(0);
  const isRowAddedRef = useRef(false);

  const handleScrollBy = (distance: number): void => {
    listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current + distance });
  };

  const handleAdd = (label: string): void => {
    isRowAddedRef.current = true;
    onAdd(label);
  };

  // A new row pushes the input down, so the list follows it.
  const handleContentSizeChange = (_width: number, height: number): void => {
    if (isRowAddedRef.current) listRef.current?.scrollToOffset({ offset: height });
    isRowAddedRef.current = false;
  };

  return (
    <FocusViewport onScrollBy={handleScrollBy}>
      <SortableList
        listRef={listRef}
        rows={rows}
        getLabel={(row) => row.label}
        renderRow={(row) => (
          <ChecklistRow
            label={row.label}
            isDone={row.done}
            isReadOnly={isReadOnly}
            onToggle={() => onToggle?.(row)}
            onRename={(label) => onRename(row, label)}
            onDelete={() => handleDelete(row)}
          />
        )}
        footer={isReadOnly ? undefined : <NewChecklistRow onAdd={handleAdd} />}
        onContentSizeChange={handleContentSizeChange}
        contentStyle={CONTENT_STYLE}
        onReorder={isReadOnly ? undefined : onReorder}
        onScrollOffsetChange={(offset) => {
          scrollOffsetRef.current = offset;
        }}
      />
    </FocusViewport>
  );
};

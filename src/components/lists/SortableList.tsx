import { type ReactElement, type ReactNode, type Ref, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { Separator } from '@/components/layout/Separator';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { FLOATING_SHADOW } from '@/lib/constants/colors';

import { DragHandle } from './DragHandle';

// `onDragEnd` waits for this spring, which takes seconds to rest with Reanimated's default threshold.
const DROP_ANIMATION = { damping: 30, stiffness: 400, mass: 0.5, energyThreshold: 1e-3 };

// The drag gesture covers only the column of handles, so that a swipe elsewhere scrolls the list.
const HANDLE_COLUMN = { right: 0, width: 64 };
const ACTIVATION_DISTANCE = 4;

type SortableListProps<Row> = {
  listRef?: Ref<FlatList<Row>>;
  rows: Row[];
  getLabel: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;

  /** A last row that does not move. */
  footer?: ReactElement;
  contentStyle: StyleProp<ViewStyle>;

  /** Without it, the rows have no handle. */
  onReorder?: (rows: Row[]) => void;
  onContentSizeChange?: (width: number, height: number) => void;
  onScrollOffsetChange: (offset: number) => void;
};

/** An inset group whose rows are reordered by drag, or from the menu of their handle. */
export const SortableList = <Row extends { id: string }>({
  listRef,
  rows,
  getLabel,
  renderRow,
  footer,
  contentStyle,
  onReorder,
  onContentSizeChange,
  onScrollOffsetChange,
}: SortableListProps<Row>): ReactElement => {
  const { haptics } = useDeviceServices();

  const dragOffsetRef = useRef<SharedValue<number>>(null);

  const handleMove = (fromIndex: number, toIndex: number): void => {
    if (fromIndex === toIndex) return;

    const reorderedRows = [...rows];
    reorderedRows.splice(toIndex, 0, ...reorderedRows.splice(fromIndex, 1));
    haptics.playLightImpact();
    onReorder?.(reorderedRows);
  };

  const renderItem = ({ item, drag, isActive }: RenderItemParams<Row>): ReactElement => {
    const index = rows.indexOf(item);
    const isLast = index === rows.length - 1;
    const topCorners = index === 0 || isActive ? 'rounded-t-xl' : '';
    const bottomCorners = (isLast && !footer) || isActive ? 'rounded-b-xl' : '';

    return (
      <View
        className={`bg-surface ${topCorners} ${bottomCorners}`}
        style={isActive && { boxShadow: FLOATING_SHADOW }}
      >
        <View className="flex-row items-center pr-1">
          <View className="flex-1">{renderRow(item)}</View>
          {onReorder && (
            <DragHandle
              label={getLabel(item)}
              onDragStart={() => {
                // The list keeps the offset of a swipe that dragged no row, and would start from it.
                dragOffsetRef.current?.set(0);
                drag();
              }}
              onMoveUp={index > 0 ? () => handleMove(index, index - 1) : undefined}
              onMoveDown={isLast ? undefined : () => handleMove(index, index + 1)}
            />
          )}
        </View>
        {(!isLast || footer) && <Separator />}
      </View>
    );
  };

  return (
    <DraggableFlatList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={renderItem}
      ListFooterComponent={
        footer && (
          <View className={`rounded-b-xl bg-surface ${rows.length === 0 ? 'rounded-t-xl' : ''}`}>
            {footer}
          </View>
        )
      }
      dragHitSlop={HANDLE_COLUMN}
      activationDistance={ACTIVATION_DISTANCE}
      animationConfig={DROP_ANIMATION}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      containerStyle={{ flexGrow: 1, flexShrink: 1 }}
      contentContainerStyle={contentStyle}
      onAnimValInit={({ touchTranslate }) => {
        dragOffsetRef.current = touchTranslate;
      }}
      onDragBegin={haptics.playLightImpact}
      onDragEnd={({ from, to }) => handleMove(from, to)}
      onContentSizeChange={onContentSizeChange}
      onScrollOffsetChange={onScrollOffsetChange}
    />
  );
};

import { type ReactElement, type ReactNode, type Ref } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { Separator } from '@/components/layout/Separator';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { FLOATING_SHADOW } from '@/lib/constants/colors';

import { DragHandle } from './DragHandle';

// `onDragEnd` waits for this spring, which takes seconds to rest with Reanimated's default threshold.
const DROP_ANIMATION = { damping: 30, stiffness: 400, mass: 0.5, energyThreshold: 1e-3 };

// Lets the list scroll, and lets a tap through, before a drag starts.
const ACTIVATION_DISTANCE = 8;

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
  onScrollOffsetChange,
}: SortableListProps<Row>): ReactElement => {
  const { haptics } = useDeviceServices();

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
              onDragStart={drag}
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
      activationDistance={ACTIVATION_DISTANCE}
      animationConfig={DROP_ANIMATION}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      containerStyle={{ flexGrow: 1, flexShrink: 1 }}
      contentContainerStyle={contentStyle}
      onDragBegin={haptics.playLightImpact}
      onDragEnd={({ from, to }) => handleMove(from, to)}
      onScrollOffsetChange={onScrollOffsetChange}
    />
  );
};

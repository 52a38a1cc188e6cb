import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import type { MenuEntry } from '@/components/overlays/menu/MenuRow';
import { useMenu } from '@/components/overlays/menu/useMenu';

const MAX_TAP_DISTANCE = 8;

type DragHandleProps = {
  label: string;
  onDragStart: () => void;
  onMoveUp: (() => void) | undefined;
  onMoveDown: (() => void) | undefined;
};

/** Drags its row. A tap, or a screen reader's action, moves the row without dragging. */
export const DragHandle = ({
  label,
  onDragStart,
  onMoveUp,
  onMoveDown,
}: DragHandleProps): ReactElement => {
  const pressStartYRef = useRef(0);

  const moves: MenuEntry[] = [
    ...(onMoveUp ? [{ label: 'Move up', icon: 'moveUp', onSelect: onMoveUp } as const] : []),
    ...(onMoveDown
      ? [{ label: 'Move down', icon: 'moveDown', onSelect: onMoveDown } as const]
      : []),
  ];
  const { ref, onPress: openMenu } = useMenu(`Reorder ${label}`, () => [moves]);

  // The drag starts on touch down. A delayed `onPressIn` can come after a quick tap has ended,
  // which would leave the row lifted.
  const handleTouchDown = (event: GestureResponderEvent): boolean => {
    pressStartYRef.current = event.nativeEvent.pageY;
    if (moves.length > 0) onDragStart();

    return false;
  };

  const handlePress = (event: GestureResponderEvent): void => {
    const wasDragged =
      Math.abs(event.nativeEvent.pageY - pressStartYRef.current) > MAX_TAP_DISTANCE;
    if (!wasDragged) openMenu();
  };

  return (
    <View onStartShouldSetResponderCapture={handleTouchDown}>
      <IconButton
        ref={ref}
        icon="dragHandle"
        label={`Reorder ${label}`}
        disabled={moves.length === 0}
        accessibilityActions={moves.map((move) => ({ name: move.label, label: move.label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves.find((move) => move.label === nativeEvent.actionName)?.onSelect()
        }
        onPress={handlePress}
      />
    </View>
  );
};

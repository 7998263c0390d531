import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactNode, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, View } from 'react-native';

import { getDropIndex } from '@/logic/editor/reordering';
import { createStyles, LAYOUT, SPACING } from '@/theme';

import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';

interface ReorderableListProps {
  rows: readonly { id: string; content: ReactNode }[];
  onMove(startIndex: number, dropIndex: number): void;
  /** The surrounding scroll view must not scroll during a drag. */
  onDraggingChange(isDragging: boolean): void;
}

interface DragState {
  startIndex: number;
  dropIndex: number;
  startPageY: number;
  rowHeights: number[];
}

/** How far a row moves aside for the dragged one. */
function getRowShift(index: number, { startIndex, dropIndex, rowHeights }: DragState): number {
  const draggedHeight = rowHeights[startIndex] ?? 0;
  if (startIndex < index && index <= dropIndex) return -draggedHeight;
  return dropIndex <= index && index < startIndex ? draggedHeight : 0;
}

/** A card whose rows are dragged by a handle. Each row must offer another way to move for keyboard users. */
export function ReorderableList({ rows, onMove, onDraggingChange }: ReorderableListProps) {
  const styles = useStyles();
  const heightsByIdRef = useRef(new Map<string, number>());
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<DragState | null>(null);

  function startDrag(startIndex: number, event: GestureResponderEvent): boolean {
    const rowHeights = rows.map(({ id }) => heightsByIdRef.current.get(id) ?? LAYOUT.buttonHeight);
    dragOffset.setValue(0);
    setDrag({ startIndex, dropIndex: startIndex, startPageY: event.nativeEvent.pageY, rowHeights });
    onDraggingChange(true);
    // On Android, true keeps the native scroll view from taking over the touch.
    return true;
  }

  function updateDrag(event: GestureResponderEvent): void {
    if (!drag) return;
    const offsetY = event.nativeEvent.pageY - drag.startPageY;
    const dropIndex = getDropIndex(drag.rowHeights, drag.startIndex, offsetY);
    dragOffset.setValue(offsetY);
    if (dropIndex !== drag.dropIndex) setDrag({ ...drag, dropIndex });
  }

  function endDrag(): void {
    setDrag(null);
    onDraggingChange(false);
  }

  function dropRow(event: GestureResponderEvent): void {
    endDrag();
    if (!drag) return;
    const { rowHeights, startIndex, startPageY } = drag;
    onMove(startIndex, getDropIndex(rowHeights, startIndex, event.nativeEvent.pageY - startPageY));
  }

  return (
    <ListCard>
      {rows.map(({ id, content }, index) => {
        const isDragged = drag?.startIndex === index;
        const shift = drag ? getRowShift(index, drag) : 0;
        return (
          <Animated.View
            key={id}
            onLayout={(event) => heightsByIdRef.current.set(id, event.nativeEvent.layout.height)}
            style={[
              styles.row,
              isDragged && styles.draggedRow,
              { transform: [{ translateY: isDragged ? dragOffset : shift }] },
            ]}
          >
            <View
              aria-hidden
              onStartShouldSetResponder={() => true}
              onResponderTerminationRequest={() => false}
              onResponderGrant={(event) => startDrag(index, event)}
              onResponderMove={updateDrag}
              onResponderRelease={dropRow}
              onResponderTerminate={endDrag}
              style={styles.handle}
            >
              <Icon icon={GripVertical} size={18} />
            </View>
            <View style={styles.content}>{content}</View>
          </Animated.View>
        );
      })}
    </ListCard>
  );
}

// react-native-web's properties that keep a browser from scrolling or selecting text during a drag.
const WEB_HANDLE_STYLE: object = { touchAction: 'none', userSelect: 'none' };

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row' },
  draggedRow: { zIndex: 1, backgroundColor: colors.surfaceRaised },
  handle: {
    ...WEB_HANDLE_STYLE,
    zIndex: 1,
    width: LAYOUT.touchTarget,
    marginRight: -SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  content: { flex: 1 },
}));

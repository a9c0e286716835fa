import {
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../../domain/geometry';
import { colors, motion, radii, shadows } from '../../../theme/theme';
import {
  calculateRowTop,
  findDropIndex,
  sumRowHeights,
  type DraggedRow,
  type ListRowSize,
} from './rowPositions';

/** A drag that starts sooner scrolls the list. */
export const LONG_PRESS_DURATION_MS = 300;

interface SortableListProps {
  rows: readonly ListRowSize[];
  renderRow: (index: number) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Rows that a long press and a drag reorder. Transforms position them, so a drop needs no layout pass. */
export function SortableList({
  rows,
  renderRow,
  onMove,
}: SortableListProps): ReactElement {
  const draggedRow = useSharedValue<DraggedRow | null>(null);
  const rowOrder = rows.map(row => row.id).join();
  // A dropped row stays where it was released until `rows` has the new order.
  useEffect(() => draggedRow.set(null), [rowOrder, draggedRow]);

  return (
    <View style={{ height: sumRowHeights(rows) }}>
      {rows.map((row, index) => (
        <SortableRow
          key={row.id}
          rows={rows}
          index={index}
          draggedRow={draggedRow}
          onMove={onMove}
        >
          {renderRow(index)}
        </SortableRow>
      ))}
    </View>
  );
}

interface SortableRowProps
  extends PropsWithChildren<Omit<SortableListProps, 'renderRow'>> {
  index: number;
  draggedRow: SharedValue<DraggedRow | null>;
}

function SortableRow({
  rows,
  index,
  draggedRow,
  onMove,
  children,
}: SortableRowProps): ReactElement {
  const row = rows[index];
  const restingTop = calculateRowTop(rows, row.id, null);
  const maxTop = sumRowHeights(rows) - row.height;

  const panGesture = usePanGesture({
    testID: `sortable-row-${row.id}-pan`,
    enabled: rows.length > 1,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: () => {
      'worklet';
      draggedRow.set({ ...row, top: restingTop });
    },
    onUpdate: ({ translationY }) => {
      'worklet';
      draggedRow.set({
        ...row,
        top: clamp(restingTop + translationY, 0, maxTop),
      });
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const droppedRow = draggedRow.get();
      const dropIndex =
        droppedRow?.id === row.id && !canceled
          ? findDropIndex(rows, droppedRow)
          : index;
      if (dropIndex === index) {
        draggedRow.set(null);
      } else {
        scheduleOnRN(onMove, index, dropIndex);
      }
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const activeRow = draggedRow.get();
    const isDragged = activeRow?.id === row.id;
    const translateY = isDragged
      ? activeRow.top
      : withTiming(calculateRowTop(rows, row.id, activeRow), {
          duration: motion.pressDurationMs,
        });
    return { zIndex: isDragged ? 1 : 0, transform: [{ translateY }] };
  });
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: draggedRow.get()?.id === row.id ? 1 : 0,
  }));

  // On Android, a touch outside the detector's own frame does not reach its children, so the
  // transform must move the detector too.
  return (
    <Animated.View
      testID={`sortable-row-${row.id}`}
      style={[styles.row, { height: row.height }, positionStyle]}
    >
      <Animated.View style={[styles.highlight, highlightStyle]} />
      <GestureDetector gesture={panGesture}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, top: 0 },
  highlight: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: colors.editorTextSecondary,
    backgroundColor: colors.editorControl,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { addPoints, type Point } from '../../../domain/geometry';
import { moveItem } from '../../../domain/sorting';
import { motion } from '../../../theme/theme';
import { findNearestCell, getCellOrigin, type CellGrid } from './gridCells';

/** A shorter press is a tap, or the start of a scroll. */
export const DRAG_DELAY_MS = 250;
const DRAGGED_SCALE = 1.08;

interface DraggableCellProps {
  itemKey: string;
  /** The order on screen, which changes during a drag. */
  liveKeys: SharedValue<string[]>;
  grid: CellGrid;
  onMove: (itemKey: string, targetIndex: number) => void;
  children: ReactNode;
}

/** A cell that a long press picks up. It drags on the UI thread and reports its index on release. */
export function DraggableCell({
  itemKey,
  liveKeys,
  grid,
  onMove,
  children,
}: DraggableCellProps): ReactElement {
  const dragOrigin = useSharedValue<Point | null>(null);

  const panGesture = usePanGesture({
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: () => {
      'worklet';
      dragOrigin.set(getCellOrigin(grid, liveKeys.get().indexOf(itemKey)));
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const origin = addPoints(dragOrigin.get()!, { x: changeX, y: changeY });
      const targetIndex = findNearestCell(grid, origin);
      dragOrigin.set(origin);
      if (liveKeys.get()[targetIndex] !== itemKey) {
        liveKeys.set(moveItem(liveKeys.get(), itemKey, targetIndex));
      }
    },
    onDeactivate: () => {
      'worklet';
      dragOrigin.set(null);
      scheduleOnRN(onMove, itemKey, liveKeys.get().indexOf(itemKey));
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const index = liveKeys.get().indexOf(itemKey);
    const draggedOrigin = dragOrigin.get();
    // A new item renders once before `liveKeys` has it.
    const { x, y } =
      draggedOrigin ??
      getCellOrigin(grid, index < 0 ? liveKeys.get().length : index);
    const timing = { duration: motion.pressDurationMs };
    return {
      zIndex: draggedOrigin ? 1 : 0,
      transform: [
        { translateX: draggedOrigin ? x : withTiming(x, timing) },
        { translateY: draggedOrigin ? y : withTiming(y, timing) },
        { scale: withTiming(draggedOrigin ? DRAGGED_SCALE : 1, timing) },
      ],
    };
  });

  // The detector moves with the cell: Android ignores a touch outside the detector's own frame.
  return (
    <Animated.View testID="draggable-cell" style={[styles.cell, positionStyle]}>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, left: 0 },
});

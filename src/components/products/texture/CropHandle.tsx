import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  addPoints,
  clamp,
  isValidQuad,
  mapQuad,
  subtractPoints,
  toPhotoPoint,
  toPixelPoint,
  type Point,
  type Quad,
  type Size,
} from '../../../domain/geometry';
import { colors, radii, shadows, sizes } from '../../../theme/theme';

const CORNER_NAMES = [
  'topLeft',
  'topRight',
  'bottomRight',
  'bottomLeft',
] as const;

/** In fractions of the photo. */
const OFFSETS_BY_ACTION = {
  left: { x: -0.02, y: 0 },
  right: { x: 0.02, y: 0 },
  up: { x: 0, y: -0.02 },
  down: { x: 0, y: 0.02 },
};

type MoveAction = keyof typeof OFFSETS_BY_ACTION;

interface CropHandleProps {
  cornerIndex: number;
  liveCorners: SharedValue<Quad>;
  draggedIndex: SharedValue<number | null>;
  /** The photo's size on screen. */
  size: Size;
  onCommit: (corners: Quad) => void;
}

/** A corner that drags on the UI thread, stays inside the photo and commits on release. */
export function CropHandle({
  cornerIndex,
  liveCorners,
  draggedIndex,
  size,
  onCommit,
}: CropHandleProps): ReactElement {
  const { t } = useTranslation();
  const fingerOffset = useSharedValue<Point>({ x: 0, y: 0 });

  function moveCorner({ x, y }: Point): Quad {
    'worklet';
    const position = { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
    const movedCorners = mapQuad(liveCorners.get(), (corner, index) =>
      index === cornerIndex ? position : corner,
    );
    const corners = isValidQuad(movedCorners)
      ? movedCorners
      : liveCorners.get();
    liveCorners.set(corners);
    return corners;
  }

  const panGesture = usePanGesture({
    minDistance: 0,
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      const center = toPixelPoint(liveCorners.get()[cornerIndex], size);
      fingerOffset.set(subtractPoints({ x: absoluteX, y: absoluteY }, center));
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      const center = subtractPoints(
        { x: absoluteX, y: absoluteY },
        fingerOffset.get(),
      );
      draggedIndex.set(cornerIndex);
      moveCorner(toPhotoPoint(center, size));
    },
    onDeactivate: () => {
      'worklet';
      draggedIndex.set(null);
      scheduleOnRN(onCommit, liveCorners.get());
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toPixelPoint(liveCorners.get()[cornerIndex], size);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const offset = OFFSETS_BY_ACTION[nativeEvent.actionName as MoveAction];
    onCommit(moveCorner(addPoints(liveCorners.get()[cornerIndex], offset)));
  }

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        testID={`crop-handle-${cornerIndex}`}
        accessible
        role="button"
        aria-label={t(`products.texture.corners.${CORNER_NAMES[cornerIndex]}`)}
        accessibilityActions={(
          Object.keys(OFFSETS_BY_ACTION) as MoveAction[]
        ).map(name => ({
          name,
          label: t(`editor.move.${name}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.target, positionStyle]}
      >
        <View style={styles.ring} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 6,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 2px ${colors.surface}, ${shadows.thumb}`,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, type IconComponent } from '../../../components/design-system';
import {
  addPoints,
  calculateDistance,
  subtractPoints,
  type Point,
} from '../../../domain/geometry';
import type { Layer, PhotoPoint } from '../../../domain/records';
import { colors, radii, shadows, sizes } from '../../../theme/theme';
import { fromScreenPoint, toScreenPoint } from '../canvas/viewport';
import { useCanvasValues } from '../context/CanvasContext';
import { useLayerEditor } from '../context/LayerEditorContext';
import { STACKING_ORDER } from '../stackingOrder';

const MIN_DRAG_DISTANCE_PT = 3;
const SNAP_DISTANCE_PT = 12;
/** How far one screen reader action moves a handle, in fractions of the photo. */
const ACCESSIBILITY_MOVES = [
  { name: 'left', offset: { x: -0.01, y: 0 } },
  { name: 'right', offset: { x: 0.01, y: 0 } },
  { name: 'up', offset: { x: 0, y: -0.01 } },
  { name: 'down', offset: { x: 0, y: 0.01 } },
] as const;

interface DragHandleProps<L extends Layer> {
  /** A worklet. */
  getPosition: (layer: L) => PhotoPoint;
  /** A worklet that returns the layer with the handle at `point`, or null to refuse that position. */
  moveTo: (startLayer: L, point: PhotoPoint) => L | null;
  /** A white button with this icon and no magnifier, instead of the accent ring. */
  icon?: IconComponent;
  isSmall?: boolean;
  snapPoints?: readonly PhotoPoint[];
  onPress?: () => void;
  label: string;
  testID: string;
}

/** A point of the selected layer that drags on the UI thread and commits on release. */
export function DragHandle<L extends Layer>({
  getPosition,
  moveTo,
  icon,
  isSmall = false,
  snapPoints = [],
  onPress,
  label,
  testID,
}: DragHandleProps<L>): ReactElement | null {
  const { t } = useTranslation();
  const { layer, liveLayer, updateLayer, previewLayer, commitPreview } =
    useLayerEditor<L>();
  const { photoBounds, magnifiedPoint } = useCanvasValues();
  const startLayer = useSharedValue(layer);
  const fingerOffset = useSharedValue<Point>({ x: 0, y: 0 });
  const hasMagnifier = !icon;

  const panGesture = usePanGesture({
    testID: `${testID}-pan`,
    minDistance: MIN_DRAG_DISTANCE_PT,
    maxPointers: 1,
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      const center = toScreenPoint(
        getPosition(liveLayer.get()),
        photoBounds.get(),
      );
      startLayer.set(liveLayer.get());
      fingerOffset.set(subtractPoints({ x: absoluteX, y: absoluteY }, center));
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      const bounds = photoBounds.get();
      const center = subtractPoints(
        { x: absoluteX, y: absoluteY },
        fingerOffset.get(),
      );
      const snapPoint = snapPoints.find(
        point =>
          calculateDistance(toScreenPoint(point, bounds), center) <
          SNAP_DISTANCE_PT,
      );
      const movedLayer = moveTo(
        startLayer.get(),
        snapPoint ?? fromScreenPoint(center, bounds),
      );
      if (movedLayer) {
        previewLayer(movedLayer);
        magnifiedPoint.set(hasMagnifier ? getPosition(movedLayer) : null);
      }
    },
    onDeactivate: () => {
      'worklet';
      magnifiedPoint.set(null);
      commitPreview();
    },
  });
  const tapGesture = useTapGesture({
    testID: `${testID}-tap`,
    onActivate: () => {
      'worklet';
      if (onPress) {
        scheduleOnRN(onPress);
      }
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(
      getPosition(liveLayer.get()),
      photoBounds.get(),
    );
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const move = ACCESSIBILITY_MOVES.find(
      ({ name }) => name === nativeEvent.actionName,
    );
    if (move) {
      updateLayer(
        current =>
          moveTo(current, addPoints(getPosition(current), move.offset)) ??
          current,
      );
    } else {
      onPress?.();
    }
  }

  if (layer.isLocked || layer.isHidden) {
    return null;
  }
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={testID}
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[
          { name: 'activate' },
          ...ACCESSIBILITY_MOVES.map(({ name }) => ({
            name,
            label: t(`editor.move.${name}`),
          })),
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.target, positionStyle]}
      >
        {icon ? (
          <View style={[styles.button, isSmall && styles.small]}>
            <Icon icon={icon} size={isSmall ? 12 : sizes.iconSmall} />
          </View>
        ) : (
          <View style={[styles.button, styles.ring, isSmall && styles.small]}>
            {!isSmall && <View style={styles.ringCenter} />}
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    zIndex: STACKING_ORDER.handle,
    left: -sizes.touchTarget / 2,
    top: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.thumb,
  },
  small: { width: 18, height: 18 },
  ring: {
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  ringCenter: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});

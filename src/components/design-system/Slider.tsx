import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii, shadows, sizes, spacing } from '../../theme/theme';
import { Text } from './Text';

const THUMB_SIZE = 26;
const ACCESSIBILITY_STEP_COUNT = 10;

export interface SliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  formatValue: (value: number) => string;
  /** A worklet, called on the UI thread for each new value during a drag. */
  onDrag?: (value: number) => void;
  /** Called once, on release. */
  onCommit: (value: number) => void;
  testID: string;
}

export function Slider({
  label,
  value,
  minimum,
  maximum,
  step,
  formatValue,
  onDrag,
  onCommit,
  testID,
}: SliderProps): ReactElement {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const [travel, setTravel] = useState(0);
  const liveValue = useSharedValue(value);
  const range = maximum - minimum;

  useEffect(() => {
    if (draggedValue === null) {
      liveValue.value = value;
    }
  }, [draggedValue, liveValue, value]);

  function snapToStep(rawValue: number): number {
    'worklet';
    return clamp(
      Number((Math.round(rawValue / step) * step).toFixed(6)),
      minimum,
      maximum,
    );
  }

  function moveThumb(x: number): void {
    'worklet';
    const nextValue = snapToStep(
      minimum + ((x - THUMB_SIZE / 2) / travel) * range,
    );
    if (nextValue !== liveValue.value) {
      liveValue.value = nextValue;
      onDrag?.(nextValue);
      scheduleOnRN(setDraggedValue, nextValue);
    }
  }

  function commitValue(nextValue: number): void {
    onCommit(nextValue);
    setDraggedValue(null);
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onCommit(
      snapToStep(
        value + direction * Math.max(step, range / ACCESSIBILITY_STEP_COUNT),
      ),
    );
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-spacing.xs, spacing.xs],
    onUpdate: event => {
      'worklet';
      moveThumb(event.x);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(commitValue, liveValue.value);
    },
  });
  const tapGesture = useTapGesture({
    onActivate: event => {
      'worklet';
      moveThumb(event.x);
      scheduleOnRN(commitValue, liveValue.value);
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);
  const fillStyle = useAnimatedStyle(() => ({
    width: clamp((liveValue.value - minimum) / range, 0, 1) * travel,
  }));

  return (
    <View style={styles.row}>
      <Text
        aria-hidden
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
      <GestureDetector gesture={gesture}>
        <View
          testID={testID}
          collapsable={false}
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(((value - minimum) / range) * 100)}
          aria-valuetext={formatValue(value)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={event =>
            setTravel(Math.max(1, event.nativeEvent.layout.width - THUMB_SIZE))
          }
          style={styles.control}
        >
          <View style={styles.track} />
          <Animated.View style={[styles.fill, fillStyle]} />
          <View style={styles.thumb} />
        </View>
      </GestureDetector>
      <Text
        testID={`${testID}-value`}
        aria-hidden
        variant="label"
        align="right"
        isNumeric
        maxFontSizeMultiplier={1.3}
        style={styles.value}
      >
        {formatValue(draggedValue ?? value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { minWidth: 76 },
  value: { minWidth: 52 },
  control: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: {
    height: 4,
    borderTopLeftRadius: radii.pill,
    borderBottomLeftRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.thumb,
  },
});

import {
  Canvas,
  Circle,
  Fill,
  Group,
  Image,
  Line,
} from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { clamp } from '../../../domain/geometry';
import { colors, radii, shadows, spacing } from '../../../theme/theme';
import { useCanvasValues } from '../context/CanvasContext';
import { STACKING_ORDER } from '../stackingOrder';
import { toScreenPoint } from './viewport';

const RADIUS_PT = 56;
const BORDER_WIDTH_PT = 3;
const MAGNIFICATION = 2.5;
/** From the finger to the centre of the magnifier. */
const FINGER_DISTANCE_PT = 100;
const CROSSHAIR_RADIUS_PT = 12;
const CLIP_CIRCLE = {
  rect: { x: 0, y: 0, width: 2 * RADIUS_PT, height: 2 * RADIUS_PT },
  rx: RADIUS_PT,
  ry: RADIUS_PT,
};

/** Shows the bare photo under a dragged handle, since the finger and the layer both cover it. */
export const Magnifier = memo(function MagnifierView(): ReactElement {
  const { photoSize, photoBounds, visibleArea, frame, magnifiedPoint } =
    useCanvasValues();

  const photo = useDerivedValue(
    () => (magnifiedPoint.get() && frame.get()?.photo) ?? null,
  );
  const photoTransform = useDerivedValue(() => {
    const point = magnifiedPoint.get() ?? { x: 0, y: 0 };
    const scale = (MAGNIFICATION * photoBounds.get().width) / photoSize.width;
    return [
      { translateX: RADIUS_PT - point.x * photoSize.width * scale },
      { translateY: RADIUS_PT - point.y * photoSize.height * scale },
      { scale },
    ];
  });

  const positionStyle = useAnimatedStyle(() => {
    const point = magnifiedPoint.get();
    const area = visibleArea.get();
    const finger = toScreenPoint(
      point ?? { x: 0.5, y: 0.5 },
      photoBounds.get(),
    );
    const minimumY = area.y + spacing.sm;
    const isAboveFinger = finger.y - FINGER_DISTANCE_PT >= minimumY;
    const sideOffset =
      finger.x < area.x + area.width / 2
        ? FINGER_DISTANCE_PT
        : -FINGER_DISTANCE_PT;
    const x = isAboveFinger ? finger.x : finger.x + sideOffset;
    return {
      opacity: point ? 1 : 0,
      transform: [
        {
          translateX: clamp(
            x,
            area.x + RADIUS_PT,
            area.x + area.width - RADIUS_PT,
          ),
        },
        { translateY: Math.max(finger.y - FINGER_DISTANCE_PT, minimumY) },
      ],
    };
  });

  const near = RADIUS_PT - CROSSHAIR_RADIUS_PT;
  const far = RADIUS_PT + CROSSHAIR_RADIUS_PT;
  return (
    <Animated.View
      testID="editor-magnifier"
      aria-hidden
      pointerEvents="none"
      style={[styles.magnifier, positionStyle]}
    >
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Group clip={CLIP_CIRCLE}>
          <Fill color={colors.editorControl} />
          <Group transform={photoTransform}>
            <Image
              image={photo}
              fit="fill"
              x={0}
              y={0}
              width={photoSize.width}
              height={photoSize.height}
            />
          </Group>
        </Group>
        <Group color={colors.accent} strokeWidth={1.5}>
          <Line p1={{ x: near, y: RADIUS_PT }} p2={{ x: far, y: RADIUS_PT }} />
          <Line p1={{ x: RADIUS_PT, y: near }} p2={{ x: RADIUS_PT, y: far }} />
        </Group>
        <Circle
          cx={RADIUS_PT}
          cy={RADIUS_PT}
          r={RADIUS_PT - BORDER_WIDTH_PT / 2}
          style="stroke"
          strokeWidth={BORDER_WIDTH_PT}
          color={colors.surface}
        />
      </Canvas>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    zIndex: STACKING_ORDER.magnifier,
    left: -RADIUS_PT,
    top: -RADIUS_PT,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  canvas: { width: 2 * RADIUS_PT, height: 2 * RADIUS_PT },
});

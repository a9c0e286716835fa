import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text, Touchable } from '../../../components/design-system';
import {
  addPoints,
  calculateDistance,
  interpolatePoints,
  subtractPoints,
  type Point,
  type Rectangle,
} from '../../../domain/geometry';
import type { Dimension } from '../../../domain/layers';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, sizes, spacing } from '../../../theme/theme';
import { toScreenPoint } from '../canvas/viewport';
import { useCanvasValues } from '../context/CanvasContext';
import { useEditor } from '../context/EditorContext';
import { useLayerEditor } from '../context/LayerEditorContext';

const FRAME_WIDTH_PT = 120;
/** From the middle of an upright (x) or a level (y) edge to the centre of its label. */
const LABEL_OFFSET_PT = { x: 46, y: 22 };

/** Returns a position outside the clockwise edge, or inside it when the label would leave `area`. */
function calculateLabelCenter(
  start: Point,
  end: Point,
  area: Rectangle,
): Point {
  'worklet';
  const edgeLength = calculateDistance(start, end);
  const normalX = (end.y - start.y) / edgeLength;
  const normalY = (start.x - end.x) / edgeLength;
  const distance =
    Math.abs(normalX) * LABEL_OFFSET_PT.x +
    Math.abs(normalY) * LABEL_OFFSET_PT.y;
  const offset = { x: normalX * distance, y: normalY * distance };
  const midpoint = interpolatePoints(start, end, 0.5);
  const outside = addPoints(midpoint, offset);
  const fitsOutside =
    Math.abs(normalX) > Math.abs(normalY)
      ? outside.x + LABEL_OFFSET_PT.x < area.x + area.width
      : outside.y - LABEL_OFFSET_PT.y / 2 > area.y;
  const center = fitsOutside ? outside : subtractPoints(midpoint, offset);
  // Above a sloping edge, the label can reach past the right side while the edge is still in view.
  const maxX = Math.max(area.x + area.width, midpoint.x) - LABEL_OFFSET_PT.x;
  return { x: Math.min(center.x, maxX), y: center.y };
}

/** The selected layer's width above its top edge, and its height beside its right edge. */
export function SizeLabels(): ReactElement {
  return (
    <>
      <SizeLabel dimension="width" />
      <SizeLabel dimension="height" />
    </>
  );
}

function SizeLabel({ dimension }: { dimension: Dimension }): ReactElement {
  const { t } = useTranslation();
  const { formatMetres } = useFormat();
  const { openSizeMode } = useEditor();
  const { layer, liveLayer } = useLayerEditor();
  const { photoBounds, visibleArea } = useCanvasValues();
  const isWidth = dimension === 'width';
  const length = formatMetres(isWidth ? layer.widthM : layer.heightM);
  const isMeasured = isWidth ? layer.isWidthMeasured : layer.isHeightMeasured;
  const text = isMeasured
    ? length
    : t('pricing.approximate', { value: length });

  const positionStyle = useAnimatedStyle(() => {
    const edgeIndex = isWidth ? 0 : 1;
    const [start, end] = liveLayer
      .get()
      .corners.slice(edgeIndex, edgeIndex + 2)
      .map(corner => toScreenPoint(corner, photoBounds.get()));
    const { x, y } = calculateLabelCenter(start, end, visibleArea.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.frame, positionStyle]}
    >
      <Touchable
        testID={`size-label-${dimension}`}
        aria-label={`${t(`editor.size.${dimension}`)} ${text}`}
        onPress={() => openSizeMode(dimension)}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Text
            variant="badge"
            color="textInverse"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {text}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -FRAME_WIDTH_PT / 2,
    top: -sizes.touchTarget / 2,
    width: FRAME_WIDTH_PT,
    alignItems: 'center',
  },
  target: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    // On Android, Gesture Handler passes touches through a view that has no background drawable.
    borderRadius: radii.pill,
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayDark,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { calculateDistance, interpolatePoints } from '../../../domain/geometry';
import type { Layer, PhotoPoint } from '../../../domain/records';
import { colors } from '../../../theme/theme';
import { toScreenPoint } from '../canvas/viewport';
import { useCanvasValues } from '../context/CanvasContext';
import { useLayerEditor } from '../context/LayerEditorContext';

// The line is a view of a fixed size under a transform, so moving it needs no layout pass.
const UNSCALED_LENGTH_PT = 200;
const THICKNESS_PT = 1.5;

interface OverlayLineProps<L extends Layer> {
  /** A worklet that returns two points. */
  getEnds: (layer: L) => readonly PhotoPoint[];
}

/** A guide line that follows the live layer. */
export function OverlayLine<L extends Layer>({
  getEnds,
}: OverlayLineProps<L>): ReactElement {
  const { liveLayer } = useLayerEditor<L>();
  const { photoBounds } = useCanvasValues();
  const lineStyle = useAnimatedStyle(() => {
    const bounds = photoBounds.get();
    const [start, end] = getEnds(liveLayer.get()).map(point =>
      toScreenPoint(point, bounds),
    );
    const center = interpolatePoints(start, end, 0.5);
    return {
      transform: [
        { translateX: center.x },
        { translateY: center.y },
        {
          rotate: `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(
            5,
          )}rad`,
        },
        { scaleX: calculateDistance(start, end) / UNSCALED_LENGTH_PT },
      ],
    };
  });
  return <Animated.View style={[styles.line, lineStyle]} />;
}

interface OverlayPolygonProps<L extends Layer> {
  /** A worklet. */
  getPolygon: (layer: L) => readonly PhotoPoint[];
}

export function OverlayPolygon<L extends Layer>({
  getPolygon,
}: OverlayPolygonProps<L>): ReactElement[] {
  const { layer } = useLayerEditor<L>();
  // The last line has no length until a drag adds a point.
  return Array.from(
    { length: getPolygon(layer).length + 1 },
    (_item, index) => (
      <OverlayLine<L>
        key={index}
        getEnds={liveLayer => {
          'worklet';
          const polygon = getPolygon(liveLayer);
          return [
            polygon[index] ?? polygon[0],
            polygon[index + 1] ?? polygon[0],
          ];
        }}
      />
    ),
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -UNSCALED_LENGTH_PT / 2,
    top: -THICKNESS_PT / 2,
    width: UNSCALED_LENGTH_PT,
    height: THICKNESS_PT,
    backgroundColor: colors.overlayLight,
    pointerEvents: 'none',
  },
});

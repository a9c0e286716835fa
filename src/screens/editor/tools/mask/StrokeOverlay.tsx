import { Canvas, Path, Points } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Rectangle } from '../../../../domain/geometry';
import type { MaskStroke, PhotoPoint } from '../../../../domain/records';
import { colors } from '../../../../theme/theme';
import { toScreenPoint } from '../../canvas/viewport';

const STROKE_OPACITY = 0.7;
const POLYGON_LINE_WIDTH_PT = 2;
const VERTEX_DIAMETER_PT = 12;

interface StrokeOverlayProps {
  imageBounds: DerivedValue<Rectangle>;
  /** The strokes that the mask does not show yet. */
  draftStrokes: DerivedValue<MaskStroke[]>;
  strokeColor: string;
  polygonVertices: PhotoPoint[];
}

function toSvgPath(
  points: readonly PhotoPoint[],
  imageBounds: Rectangle,
): string {
  'worklet';
  const coordinates = points.map(point => {
    const { x, y } = toScreenPoint(point, imageBounds);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return coordinates.length > 0
    ? `M${coordinates[0]}L${coordinates.join('L')}`
    : '';
}

/** Shows what the finger draws, on the UI thread. */
export function StrokeOverlay({
  imageBounds,
  draftStrokes,
  strokeColor,
  polygonVertices,
}: StrokeOverlayProps): ReactElement {
  // Skia rejects an empty SVG path, so each starts with a move.
  const strokePath = useDerivedValue(() =>
    draftStrokes
      .get()
      .reduce(
        (path, { points }) => path + toSvgPath(points, imageBounds.get()),
        'M0 0',
      ),
  );
  const polygonPath = useDerivedValue(
    () => `M0 0${toSvgPath(polygonVertices, imageBounds.get())}`,
  );
  const strokeWidth = useDerivedValue(() => {
    const { width, height } = imageBounds.get();
    return 2 * (draftStrokes.get()[0]?.radius ?? 0) * Math.max(width, height);
  });
  const vertexPoints = useDerivedValue(() =>
    polygonVertices.map(vertex => toScreenPoint(vertex, imageBounds.get())),
  );

  return (
    <View style={styles.container}>
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Path
          path={strokePath}
          style="stroke"
          strokeWidth={strokeWidth}
          strokeCap="round"
          strokeJoin="round"
          color={strokeColor}
          opacity={STROKE_OPACITY}
        />
        {polygonVertices.length > 0 && (
          <>
            <Path path={polygonPath} color={colors.overlayGlass} />
            <Path
              path={polygonPath}
              style="stroke"
              strokeWidth={POLYGON_LINE_WIDTH_PT}
              strokeJoin="round"
              color={colors.overlayLight}
            />
            <Points
              points={vertexPoints}
              mode="points"
              style="stroke"
              strokeCap="round"
              strokeWidth={VERTEX_DIAMETER_PT}
              color={colors.surface}
            />
            <Points
              points={vertexPoints}
              mode="points"
              style="stroke"
              strokeCap="round"
              strokeWidth={VERTEX_DIAMETER_PT - 2 * POLYGON_LINE_WIDTH_PT}
              color={colors.maskTint}
            />
          </>
        )}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  canvas: { flex: 1 },
});

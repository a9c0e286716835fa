import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  calculateDistance,
  getEdgeMidpoint,
  toPixelPoint,
  toPixelQuad,
  type Quad,
  type Size,
} from '../../../domain/geometry';
import type { MediaKey } from '../../../domain/records';
import { colors, radii, shadows, sizes, spacing } from '../../../theme/theme';
import { MediaImage } from '../../media/MediaImage';
import { CropHandle } from './CropHandle';

const CORNER_INDEXES = [0, 1, 2, 3];
const EDGE_WIDTH_PT = 2;
const MAGNIFIER_SIZE_PT = 88;
const MAGNIFICATION = 3;

interface SwatchCropperProps {
  photoKey: MediaKey;
  photoSize: Size;
  /** The space for the photo and the handles around it. */
  availableSize: Size;
  initialCorners: Quad;
  onCommit: (corners: Quad) => void;
}

interface CropState {
  liveCorners: SharedValue<Quad>;
  draggedIndex: SharedValue<number | null>;
  size: Size;
}

export function SwatchCropper({
  photoKey,
  photoSize,
  availableSize,
  initialCorners,
  onCommit,
}: SwatchCropperProps): ReactElement {
  const liveCorners = useSharedValue(initialCorners);
  const draggedIndex = useSharedValue<number | null>(null);
  const scale = Math.min(
    (availableSize.width - sizes.touchTarget) / photoSize.width,
    (availableSize.height - sizes.touchTarget) / photoSize.height,
  );
  const size = {
    width: photoSize.width * scale,
    height: photoSize.height * scale,
  };
  const cropState = { liveCorners, draggedIndex, size };

  return (
    <>
      <View>
        <MediaImage
          testID="crop-photo"
          mediaKey={photoKey}
          size="full"
          isBadgeHidden
          style={[styles.photo, size]}
        >
          {CORNER_INDEXES.map(index => (
            <CropEdge key={index} {...cropState} edgeIndex={index} />
          ))}
        </MediaImage>
        {CORNER_INDEXES.map(index => (
          <CropHandle
            key={index}
            {...cropState}
            cornerIndex={index}
            onCommit={onCommit}
          />
        ))}
      </View>
      <CropMagnifier
        {...cropState}
        photoKey={photoKey}
        travel={availableSize.width - MAGNIFIER_SIZE_PT - 2 * spacing.sm}
      />
    </>
  );
}

function CropEdge({
  edgeIndex,
  liveCorners,
  size,
}: CropState & { edgeIndex: number }): ReactElement {
  const lineStyle = useAnimatedStyle(() => {
    const corners = toPixelQuad(liveCorners.get(), size);
    const start = corners[edgeIndex];
    const end = corners[(edgeIndex + 1) % corners.length];
    const midpoint = getEdgeMidpoint(corners, edgeIndex);
    const length = calculateDistance(start, end);
    return {
      width: length,
      transform: [
        { translateX: midpoint.x - length / 2 },
        { translateY: midpoint.y - EDGE_WIDTH_PT / 2 },
        { rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.edge, lineStyle]} />;
}

/** Shows the dragged corner enlarged, on the side that the finger does not cover. */
function CropMagnifier({
  photoKey,
  travel,
  liveCorners,
  draggedIndex,
  size,
}: CropState & { photoKey: MediaKey; travel: number }): ReactElement {
  const magnifiedSize = {
    width: size.width * MAGNIFICATION,
    height: size.height * MAGNIFICATION,
  };
  const frameStyle = useAnimatedStyle(() => {
    const corner = liveCorners.get()[draggedIndex.get() ?? 0];
    return {
      opacity: draggedIndex.get() === null ? 0 : 1,
      transform: [{ translateX: corner.x < 0.5 ? travel : 0 }],
    };
  });
  const photoStyle = useAnimatedStyle(() => {
    const corner = liveCorners.get()[draggedIndex.get() ?? 0];
    const { x, y } = toPixelPoint(corner, magnifiedSize);
    return { transform: [{ translateX: -x }, { translateY: -y }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.magnifier, frameStyle]}>
      <Animated.View style={[styles.magnifiedPhoto, photoStyle]}>
        <MediaImage
          mediaKey={photoKey}
          size="full"
          isBadgeHidden
          style={magnifiedSize}
        />
      </Animated.View>
      <View style={styles.magnifierCenter} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps each handle inside its parent, where Android delivers touches.
  photo: { margin: sizes.touchTarget / 2 },
  edge: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: EDGE_WIDTH_PT,
    backgroundColor: colors.surface,
    boxShadow: shadows.thumb,
  },
  magnifier: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    width: MAGNIFIER_SIZE_PT,
    height: MAGNIFIER_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: EDGE_WIDTH_PT,
    borderColor: colors.surface,
    backgroundColor: colors.editorBackground,
    pointerEvents: 'none',
  },
  magnifiedPhoto: { position: 'absolute', top: '50%', left: '50%' },
  magnifierCenter: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
});

import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Rectangle } from '../../../../domain/geometry';
import type { MediaKey } from '../../../../domain/records';
import { useMediaFile } from '../../../../hooks/useMediaFile';

// The image is a view of a fixed size under a transform, so zooming neither lays it out nor decodes it.
const UNSCALED_SIZE_PT = 800;

interface ImageOverlayProps {
  mediaKey: MediaKey | null | undefined;
  /** On the screen, in points. */
  bounds: DerivedValue<Rectangle>;
  opacity?: number;
  tintColor?: string;
  testID: string;
}

/** A stored image over the editor's canvas. */
export function ImageOverlay({
  mediaKey,
  bounds,
  opacity,
  tintColor,
  testID,
}: ImageOverlayProps): ReactElement {
  const { uri } = useMediaFile(mediaKey, 'full', 'account');
  const boundsStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = bounds.get();
    return {
      transform: [
        { translateX: x + width / 2 },
        { translateY: y + height / 2 },
        { scaleX: width / UNSCALED_SIZE_PT },
        { scaleY: height / UNSCALED_SIZE_PT },
      ],
    };
  });
  return (
    <Animated.View
      testID={testID}
      aria-hidden
      style={[styles.frame, { opacity }, boundsStyle]}
    >
      {uri && (
        <Image
          source={{ uri }}
          resizeMode="stretch"
          tintColor={tintColor}
          fadeDuration={0}
          style={styles.image}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -UNSCALED_SIZE_PT / 2,
    top: -UNSCALED_SIZE_PT / 2,
    width: UNSCALED_SIZE_PT,
    height: UNSCALED_SIZE_PT,
    pointerEvents: 'none',
  },
  image: { flex: 1 },
});

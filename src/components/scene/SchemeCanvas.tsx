import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  PixelRatio,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Scene } from '../../rendering/scene';
import { encodeJpegUriAndDispose } from '../../rendering/scene/encodeJpeg';
import {
  MAX_OUTPUT_EDGE_PX,
  renderScene,
} from '../../rendering/scene/renderScene';
import { colors, radii, sizes, spacing } from '../../theme/theme';
import { Icon } from '../design-system';
import { getCachedRender, setCachedRender } from './renderCache';
import { useImageFiles } from './useImageFiles';
import { useSceneTask } from './useSceneTask';

/** The output size is rounded up to this step, so that a small layout change renders nothing. */
const OUTPUT_SIZE_STEP_PX = 128;

interface SchemeCanvasProps {
  /** A scheme's data, or `{ photoAsset, layers }` for layers on a bundled photo. */
  scheme: Scene;
  resizeMode?: 'cover' | 'contain';
  /** What a screen reader announces. Without it the picture is decorative. */
  label?: string;
  /** It must give the canvas a size. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/**
 * Shows a scheme, rendered offscreen at the resolution of its layout. The result is a plain image,
 * so a row of thumbnails holds no GPU context and no decoded photo.
 */
export function SchemeCanvas({
  scheme,
  resizeMode = 'cover',
  label,
  style,
  testID,
}: SchemeCanvasProps): ReactElement {
  const { t } = useTranslation();
  const files = useImageFiles();
  const [longEdgePx, setLongEdgePx] = useState(0);
  const [uri, setUri] = useState<string | null>(null);
  const photo =
    'photoKey' in scheme
      ? { photoKey: scheme.photoKey }
      : { photoAsset: scheme.photoAsset };
  // Comparing by content lets a caller build `scheme` during its render.
  const sceneJson = JSON.stringify({ ...photo, layers: scheme.layers });

  const renderPicture = useCallback(async () => {
    const cacheKey = `${longEdgePx} ${sceneJson}`;
    const cachedUri = getCachedRender(cacheKey);
    if (cachedUri || longEdgePx === 0) {
      setUri(current => cachedUri ?? current);
      return [];
    }
    const { image, missingMediaKeys } = await renderScene({
      scene: JSON.parse(sceneJson),
      longEdgePx,
      files,
    });
    const renderedUri = encodeJpegUriAndDispose(image);
    if (missingMediaKeys.length === 0) {
      setCachedRender(cacheKey, renderedUri);
    }
    setUri(renderedUri);
    return missingMediaKeys;
  }, [sceneJson, longEdgePx, files]);
  const { status, isPending } = useSceneTask(renderPicture);
  const isUnavailable = status === 'missingPhoto' || status === 'failed';

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const layoutEdgePx = PixelRatio.getPixelSizeForLayoutSize(
      Math.max(layout.width, layout.height),
    );
    setLongEdgePx(
      Math.min(
        MAX_OUTPUT_EDGE_PX,
        Math.ceil(layoutEdgePx / OUTPUT_SIZE_STEP_PX) * OUTPUT_SIZE_STEP_PX,
      ),
    );
  }

  return (
    <View
      testID={testID}
      aria-busy={isPending || (!uri && !isUnavailable)}
      onLayout={handleLayout}
      style={[styles.container, style]}
    >
      {uri && !isUnavailable && (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          fadeDuration={0}
          aria-label={label}
          accessible={Boolean(label)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && !isUnavailable && (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      )}
      {(isUnavailable || status === 'incomplete') && (
        <View
          accessible
          role="img"
          aria-label={t(`editor.status.${status}`)}
          style={[styles.badge, !isUnavailable && styles.cornerBadge]}
        >
          <Icon
            icon={status === 'failed' ? ImageOff : CloudDownload}
            color="textSecondary"
            size={sizes.iconSmall}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  badge: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayLight,
  },
  cornerBadge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});

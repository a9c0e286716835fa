import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { PictureCaption, Touchable } from '../../../components/design-system';
import { MediaImage } from '../../../components/media/MediaImage';
import type { MediaKey } from '../../../domain/records';
import { joinTextParts } from '../../../domain/text';
import { useLayout } from '../../../hooks/useLayout';
import { radii, sizes, spacing } from '../../../theme/theme';
import { DRAG_DELAY_MS, DraggableCell } from './DraggableCell';

const MIN_IMAGE_SIZE_PT = 76;
const IMAGE_GAP = spacing.sm;

interface ImageGridProps {
  imageKeys: MediaKey[];
  /** The image that designs show of a piece of furniture; null for a material. */
  cutoutKey: MediaKey | null;
  onPress: (key: MediaKey) => void;
  onMove: (key: MediaKey, targetIndex: number) => void;
}

/** A product's images, which a long press and a drag reorder. */
export function ImageGrid({
  imageKeys,
  cutoutKey,
  onPress,
  onMove,
}: ImageGridProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth } = useLayout();
  const liveKeys = useSharedValue(imageKeys);
  useEffect(() => liveKeys.set(imageKeys), [imageKeys, liveKeys]);

  const rowWidth = Math.min(contentWidth, sizes.formMaxWidth) + IMAGE_GAP;
  const columnCount = Math.floor(rowWidth / (MIN_IMAGE_SIZE_PT + IMAGE_GAP));
  const grid = {
    cellCount: imageKeys.length,
    columnCount,
    pitch: rowWidth / columnCount,
  };
  const imageSize = grid.pitch - IMAGE_GAP;

  function renderImage(key: MediaKey, index: number): ReactElement {
    const coverCaption = index === 0 ? t('products.images.cover') : null;
    const cutoutCaption =
      key === cutoutKey ? t('products.images.inDesigns') : null;
    const caption = coverCaption ?? cutoutCaption;
    return (
      <DraggableCell
        key={key}
        itemKey={key}
        liveKeys={liveKeys}
        grid={grid}
        onMove={onMove}
      >
        <Touchable
          testID={`product-image-${index}`}
          aria-label={joinTextParts([
            t('products.images.numbered', { number: index + 1 }),
            coverCaption,
            cutoutCaption,
          ])}
          onPress={() => onPress(key)}
          // A handled long press is not also reported as a press when the drag ends.
          onLongPress={() => {}}
          delayLongPress={DRAG_DELAY_MS}
        >
          <MediaImage
            mediaKey={key}
            resizeMode={cutoutKey ? 'contain' : 'cover'}
            style={[styles.image, { width: imageSize, height: imageSize }]}
          >
            {caption ? <PictureCaption text={caption} /> : null}
          </MediaImage>
        </Touchable>
      </DraggableCell>
    );
  }

  return (
    <View
      style={[
        styles.grid,
        { height: Math.ceil(imageKeys.length / columnCount) * grid.pitch },
      ]}
    >
      {imageKeys.map(renderImage)}
    </View>
  );
}

const styles = StyleSheet.create({
  // A dragged image passes over the buttons below the grid.
  grid: { zIndex: 1 },
  image: { borderRadius: radii.tile },
});

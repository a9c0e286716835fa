import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import {
  getFurniturePictureKey,
  hasLibraryPicture,
} from '../../../../domain/furniture/furnitureLayer';
import type { Rectangle } from '../../../../domain/geometry';
import type { FurnitureLayer, MediaKey } from '../../../../domain/records';
import { useMediaFile } from '../../../../hooks/useMediaFile';
import { colors, spacing } from '../../../../theme/theme';
import { fromScreenPoint, toScreenPoint } from '../../canvas/viewport';
import { useCanvasValues } from '../../context/CanvasContext';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ToolSheet } from '../../sheet';
import { ImageOverlay } from '../mask/ImageOverlay';
import { MaskEditor } from '../mask/MaskEditor';
import { CUTOUT_TARGET } from '../mask/maskTargets';

const REMOVED_PART_OPACITY = 0.35;

/** Returns null until the picture is on the device. */
function usePictureAspectRatio(pictureKey: MediaKey | null): number | null {
  const { uri } = useMediaFile(pictureKey, 'full', 'account');
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  useEffect(() => {
    if (uri) {
      Image.getSize(uri, (width, height) => setAspectRatio(width / height));
    }
  }, [uri]);
  return aspectRatio;
}

/** Fits a picture into the visible area. From there it zooms and pans with the hidden room photo. */
function usePictureBounds(aspectRatio: number): DerivedValue<Rectangle> {
  const { photoBounds, visibleArea, isViewAdjusted } = useCanvasValues();
  const fittedPhotoBounds = useSharedValue<Rectangle | null>(null);
  useAnimatedReaction(
    () => photoBounds.get(),
    bounds => {
      if (!isViewAdjusted.get() || !fittedPhotoBounds.get()) {
        fittedPhotoBounds.set({ ...bounds });
      }
    },
  );
  return useDerivedValue(() => {
    const area = visibleArea.get();
    const currentBounds = photoBounds.get();
    const fittedBounds = fittedPhotoBounds.get() ?? currentBounds;
    const width = Math.min(
      area.width,
      (area.height - spacing.lg) * aspectRatio,
    );
    const height = width / aspectRatio;
    const topLeft = {
      x: area.x + (area.width - width) / 2,
      y: area.y + (area.height - height) / 2,
    };
    const zoom = currentBounds.width / fittedBounds.width;
    return {
      ...toScreenPoint(fromScreenPoint(topLeft, fittedBounds), currentBounds),
      width: width * zoom,
      height: height * zoom,
    };
  });
}

/** Shows the product's whole photo in place of the room, with the removed parts dimmed. */
export function CutoutControls({
  onDone,
}: {
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { layer } = useLayerEditor<FurnitureLayer>();
  const pictureKey = getFurniturePictureKey(layer);
  const aspectRatio = usePictureAspectRatio(pictureKey);
  const pictureBounds = usePictureBounds(aspectRatio ?? 1);
  if (!aspectRatio) {
    return (
      <ToolSheet
        title={t('mask.cutout.title')}
        subtitle={t('furniture.waitingForPhoto')}
        onDone={onDone}
      />
    );
  }
  return (
    <>
      <View style={styles.backdrop} />
      <ImageOverlay
        testID="cutout-picture"
        mediaKey={pictureKey}
        bounds={pictureBounds}
        opacity={REMOVED_PART_OPACITY}
      />
      <ImageOverlay
        testID="cutout-result"
        mediaKey={layer.params.cutoutKey ?? pictureKey}
        bounds={pictureBounds}
      />
      <MaskEditor
        target={CUTOUT_TARGET}
        imageBounds={pictureBounds}
        hasAutomaticSwitch={!hasLibraryPicture(layer)}
        onDone={onDone}
      />
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.editorBackground,
  },
});

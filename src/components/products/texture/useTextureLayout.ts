import { clamp, type Size } from '../../../domain/geometry';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme/theme';
import { useSheetContentWidth } from '../useSheetContentWidth';

/** The height of everything in the window but the photo and the preview. */
const CONTROLS_HEIGHT_PT = 360;
const SIDE_BY_SIDE_CONTROLS_HEIGHT_PT = 206;
const MIN_PICTURES_HEIGHT_PT = 300;
const MAX_PICTURES_HEIGHT_PT = 640;
const PHOTO_HEIGHT_FRACTION = 0.68;

interface TextureLayout {
  stageSize: Size;
  previewSize: Size;
  isSideBySide: boolean;
}

/** The photo is above its preview, or beside it on a phone in landscape. */
export function useTextureLayout(): TextureLayout {
  const { height, isLandscape, isTablet } = useLayout();
  const width = useSheetContentWidth();
  if (isLandscape && !isTablet) {
    const size = {
      width: (width - spacing.sm) / 2,
      height: height - SIDE_BY_SIDE_CONTROLS_HEIGHT_PT,
    };
    return { stageSize: size, previewSize: size, isSideBySide: true };
  }

  const picturesHeight = clamp(
    height - CONTROLS_HEIGHT_PT,
    MIN_PICTURES_HEIGHT_PT,
    MAX_PICTURES_HEIGHT_PT,
  );
  const stageHeight = Math.round(picturesHeight * PHOTO_HEIGHT_FRACTION);
  return {
    stageSize: { width, height: stageHeight },
    previewSize: { width, height: picturesHeight - stageHeight },
    isSideBySide: false,
  };
}

import type { SkImage } from '@shopify/react-native-skia';
import { hasLibraryPicture } from '../../domain/furniture/furnitureLayer';
import type { Rectangle } from '../../domain/geometry';
import type { FurnitureLayer } from '../../domain/records';
import { readAnalysisPixels } from '../mask/analysisPixels';
import { getImageSize } from '../scene';

const MIN_VISIBLE_ALPHA = 6;

/** Returns the rectangle, in pixels of the layer's `cutout`, that the layer's corners frame. */
export function measureContentBounds(
  layer: FurnitureLayer,
  cutout: SkImage,
): Rectangle {
  const wholeImage = { x: 0, y: 0, ...getImageSize(cutout) };
  if (hasLibraryPicture(layer)) {
    return wholeImage;
  }
  const { data, width, height } = readAnalysisPixels(cutout);
  const isColumnUsed = new Uint8Array(width);
  const isRowUsed = new Uint8Array(height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[4 * (y * width + x) + 3] >= MIN_VISIBLE_ALPHA) {
        isColumnUsed[x] = 1;
        isRowUsed[y] = 1;
      }
    }
  }
  const left = isColumnUsed.indexOf(1);
  const top = isRowUsed.indexOf(1);
  if (left < 0) {
    return wholeImage;
  }
  const scale = wholeImage.width / width;
  return {
    x: left * scale,
    y: top * scale,
    width: (isColumnUsed.lastIndexOf(1) + 1 - left) * scale,
    height: (isRowUsed.lastIndexOf(1) + 1 - top) * scale,
  };
}

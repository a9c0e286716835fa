import type { SkImage } from '@shopify/react-native-skia';

import { createFillBlock, type Block } from './blocks';
import { CONTENT_WIDTH, QUOTE_COLORS } from './quoteStyle';

const RADIUS = 6;
const MARGIN_BOTTOM = 10;
/** A picture is narrowed instead of being cropped to less than this fraction of its height. */
const MIN_VISIBLE_HEIGHT_FRACTION = 0.33;

/** A space's picture, cropped to `height` and centred on a panel. */
export function createPictureBlock(
  image: SkImage,
  height: number,
  cropTop?: number | null,
): Block {
  const aspectRatio = image.width() / image.height();
  const width = Math.min(
    CONTENT_WIDTH,
    (height / MIN_VISIBLE_HEIGHT_FRACTION) * aspectRatio,
  );
  return {
    height: height + MARGIN_BOTTOM,
    elements: [
      ...createFillBlock(QUOTE_COLORS.panel, height, RADIUS).elements,
      {
        type: 'image',
        image,
        cropTop,
        radius: width === CONTENT_WIDTH ? RADIUS : 0,
        x: (CONTENT_WIDTH - width) / 2,
        y: 0,
        width,
        height,
      },
    ],
  };
}

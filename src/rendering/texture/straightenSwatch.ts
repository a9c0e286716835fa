import { Skia, type SkImage } from '@shopify/react-native-skia';
import {
  calculateBounds,
  clamp,
  createHomography,
  estimateAspectRatio,
  estimateFocalLength,
  invertHomography,
  scaleToLongEdge,
  toPixelQuad,
  type Quad,
} from '../../domain/geometry';
import {
  drawScaledImage,
  getImageSize,
  renderOffscreen,
  resizeImage,
} from '../scene';
import { replaceImage } from '../shaderPass';

const SWATCH_EDGE_PX = 768;
const MAX_ASPECT_RATIO = 12;

/** Not every Skia backend uses mipmaps under perspective, so a fine weave would alias without this. */
function reducePhoto(photo: SkImage, corners: Quad): SkImage {
  const size = getImageSize(photo);
  const bounds = calculateBounds(toPixelQuad(corners, size));
  const scale = Math.min(
    1,
    SWATCH_EDGE_PX / Math.max(bounds.width, bounds.height),
  );
  return resizeImage(
    photo,
    scaleToLongEdge(size, scale * Math.max(size.width, size.height)),
  );
}

/** Returns the rectangle that `corners` mark, seen from the front. The caller disposes it. */
export function straightenSwatch(photo: SkImage, corners: Quad): SkImage {
  const photoSize = getImageSize(photo);
  const aspectRatio = clamp(
    estimateAspectRatio(
      corners,
      photoSize,
      estimateFocalLength([corners], photoSize),
    ),
    1 / MAX_ASPECT_RATIO,
    MAX_ASPECT_RATIO,
  );
  const size = scaleToLongEdge(
    { width: aspectRatio, height: 1 },
    SWATCH_EDGE_PX,
  );

  return replaceImage(reducePhoto(photo, corners), source =>
    renderOffscreen(size, canvas => {
      const sourceSize = getImageSize(source);
      canvas.drawColor(Skia.Color('white'));
      canvas.scale(size.width, size.height);
      canvas.concat(
        invertHomography(createHomography(toPixelQuad(corners, sourceSize))),
      );
      drawScaledImage(canvas, source, sourceSize);
    }),
  );
}

import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { scaleToLongEdge, type Size } from '../../domain/geometry';
import {
  drawScaledImage,
  getImageSize,
  readImagePixels,
  renderOffscreen,
  type PixelBuffer,
} from '../scene';

const ANALYSIS_LONG_EDGE_PX = 480;

/** Returns the image's size, reduced if its long edge exceeds `maxEdgePx`. */
export function limitImageSize(image: SkImage, maxEdgePx: number): Size {
  return scaleToLongEdge(
    getImageSize(image),
    Math.min(maxEdgePx, Math.max(image.width(), image.height())),
  );
}

export function renderPixels(
  size: Size,
  draw: (canvas: SkCanvas) => void,
): PixelBuffer {
  const image = renderOffscreen(size, draw);
  try {
    return readImagePixels(image);
  } finally {
    image.dispose();
  }
}

/** Returns the image at the resolution at which it is segmented. */
export function readAnalysisPixels(image: SkImage): PixelBuffer {
  const size = limitImageSize(image, ANALYSIS_LONG_EDGE_PX);
  return renderPixels(size, canvas => drawScaledImage(canvas, image, size));
}

function drawWithoutMipmaps(
  canvas: SkCanvas,
  image: SkImage,
  size: Size,
): void {
  canvas.drawImageRectOptions(
    image,
    { x: 0, y: 0, ...getImageSize(image) },
    { x: 0, y: 0, ...size },
    FilterMode.Linear,
    MipmapMode.None,
  );
}

/** Reduces in two steps, because mipmaps blur an object's outline as much as a penumbra blurs a shadow's. */
export function readSharpAnalysisPixels(image: SkImage): PixelBuffer {
  const size = limitImageSize(image, ANALYSIS_LONG_EDGE_PX);
  const doubleSize =
    image.width() > size.width
      ? { width: 2 * size.width, height: 2 * size.height }
      : size;
  const doubleImage = renderOffscreen(doubleSize, canvas =>
    drawWithoutMipmaps(canvas, image, doubleSize),
  );
  try {
    return renderPixels(size, canvas =>
      drawWithoutMipmaps(canvas, doubleImage, size),
    );
  } finally {
    doubleImage.dispose();
  }
}

export function getAlpha({ data }: PixelBuffer, index: number): number {
  return data[4 * index + 3] / 255;
}

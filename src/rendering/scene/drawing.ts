import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { Size } from '../../domain/geometry';

export function getImageSize(image: SkImage): Size {
  'worklet';
  return { width: image.width(), height: image.height() };
}

/** Draws the whole of `image` over the rectangle from the origin to `size`. */
export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  size: Size,
  paint?: SkPaint,
): void {
  'worklet';
  // `drawImageRectOptions` ignores mipmaps, so it aliases when it shrinks an image.
  const matrix = Skia.Matrix().scale(
    size.width / image.width(),
    size.height / image.height(),
  );
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Linear,
    matrix,
  );
  const imagePaint = paint ? paint.copy() : Skia.Paint();
  imagePaint.setAntiAlias(false);
  imagePaint.setShader(shader);
  canvas.drawRect(
    { x: 0, y: 0, width: size.width, height: size.height },
    imagePaint,
  );
  imagePaint.dispose();
  shader.dispose();
  matrix.dispose();
}

/** Unlike Skia's `createPicture`, disposes the recorder. The caller disposes the picture. */
export function recordPicture(
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  try {
    draw(recorder.beginRecording({ x: 0, y: 0, ...size }));
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
}

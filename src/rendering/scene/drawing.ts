import {
  FilterMode,
  MipmapMode,
  Skia,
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
  canvas.drawImageRectOptions(
    image,
    { x: 0, y: 0, ...getImageSize(image) },
    { x: 0, y: 0, ...size },
    FilterMode.Linear,
    MipmapMode.Linear,
    paint,
  );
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

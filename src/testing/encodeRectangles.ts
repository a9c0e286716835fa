import { Skia } from '@shopify/react-native-skia';
import type { Rectangle, Size } from '../domain/geometry';
import { renderOffscreen } from '../rendering/scene';

/** Returns a PNG file of rectangles on a background. */
export function encodeRectangles(
  size: Size,
  background: string,
  rectangles: (Rectangle & { color: string })[] = [],
): Uint8Array {
  const image = renderOffscreen(size, canvas => {
    canvas.drawColor(Skia.Color(background));
    const paint = Skia.Paint();
    for (const { color, ...rectangle } of rectangles) {
      paint.setColor(Skia.Color(color));
      canvas.drawRect(rectangle, paint);
    }
  });
  return image.encodeToBytes();
}

import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { toPixelPoint, type Size } from '../../domain/geometry';
import type { MaskStroke } from '../../domain/records';

/** Paints, erases or fills a stroke as it was drawn, on a mask of `size`. */
export function drawStroke(
  canvas: SkCanvas,
  { tool, points, radius }: MaskStroke,
  size: Size,
): void {
  const pixelPoints = points.map(point => toPixelPoint(point, size));
  const builder = Skia.PathBuilder.Make();
  // The repeated point gives a tap a segment, whose round caps form a dot.
  builder.addPoly([pixelPoints[0], ...pixelPoints], tool === 'polygon');
  const path = builder.build();
  const paint = Skia.Paint();
  paint.setStyle(tool === 'polygon' ? PaintStyle.Fill : PaintStyle.Stroke);
  paint.setStrokeWidth(2 * radius * Math.max(size.width, size.height));
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setBlendMode(tool === 'eraser' ? BlendMode.DstOut : BlendMode.SrcOver);
  canvas.drawPath(path, paint);
  [paint, path, builder].forEach(resource => resource.dispose());
}

import {
  ClipOp,
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkPath,
} from '@shopify/react-native-skia';
import { toPixelPoint, type Size } from '../../domain/geometry';
import type { PhotoPoint, SurfaceLayer } from '../../domain/records';

function createPolygonPath(polygon: PhotoPoint[], photoSize: Size): SkPath {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  builder.addPoly(
    polygon.map(point => toPixelPoint(point, photoSize)),
    true,
  );
  const path = builder.build();
  builder.dispose();
  return path;
}

/** Fills the layer's outline, except for its cut-outs. */
export function fillOutline(
  canvas: SkCanvas,
  layer: SurfaceLayer,
  photoSize: Size,
  paint: SkPaint,
): void {
  'worklet';
  const outline = createPolygonPath(layer.points, photoSize);
  const cutouts = layer.params.cutouts.map(cutout =>
    createPolygonPath(cutout, photoSize),
  );
  canvas.save();
  cutouts.forEach(cutout => canvas.clipPath(cutout, ClipOp.Difference, true));
  canvas.drawPath(outline, paint);
  canvas.restore();
  [outline, ...cutouts].forEach(path => path.dispose());
}

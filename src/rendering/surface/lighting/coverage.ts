import { BlendMode, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Point, Size } from '../../../domain/geometry';
import type { SurfaceLayer } from '../../../domain/records';
import {
  drawScaledImage,
  renderOffscreen,
  type PixelBuffer,
} from '../../scene';
import { fillOutline } from '../outline';

const MIN_COVERED_ALPHA = 250;
const SAMPLE_SPACING_PX = 4;

/** Returns an image that is opaque where the photo shows the old surface. The caller disposes it. */
export function renderCoverage(
  layer: SurfaceLayer,
  foregroundMask: SkImage | null,
  size: Size,
): SkImage {
  return renderOffscreen(size, canvas => {
    const paint = Skia.Paint();
    fillOutline(canvas, layer, size, paint);
    if (foregroundMask) {
      paint.setBlendMode(BlendMode.DstOut);
      drawScaledImage(canvas, foregroundMask, size, paint);
    }
    paint.dispose();
  });
}

export function isInsideImage(
  { width, height }: Size,
  { x, y }: Point,
): boolean {
  return x >= 0 && x < width && y >= 0 && y < height;
}

export function isCovered(coverage: PixelBuffer, point: Point): boolean {
  const alpha = coverage.data[(point.y * coverage.width + point.x) * 4 + 3];
  return isInsideImage(coverage, point) && alpha >= MIN_COVERED_ALPHA;
}

/** Returns the sparse grid of pixels that statistics are taken from, from left to right. */
export function getSamplePoints({ width, height }: Size): Point[] {
  const points: Point[] = [];
  for (let x = 0; x < width; x += SAMPLE_SPACING_PX) {
    for (let y = 0; y < height; y += SAMPLE_SPACING_PX) {
      points.push({ x, y });
    }
  }
  return points;
}

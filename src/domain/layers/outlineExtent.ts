import {
  calculateDistance,
  calculateProjectiveDepth,
  clipPolygon,
  createHomography,
  createRectangleQuad,
  invertHomography,
  isValidPolygon,
} from '../geometry';
import type { Layer, PhotoPoint } from '../records';

/** In fractions of the photo. Closer vertices are merged, which uncovers only this margin. */
const BLEED = 0.015;
const PHOTO_WITH_BLEED = createRectangleQuad({
  x: -BLEED,
  y: -BLEED,
  width: 1 + 2 * BLEED,
  height: 1 + 2 * BLEED,
});
const POSITION_TOLERANCE = 1e-6;

export function isHorizontalSurface({ kind }: Layer): boolean {
  'worklet';
  return kind === 'floor' || kind === 'tile' || kind === 'ceiling';
}

/**
 * Returns an outline for a floor or a ceiling that runs from the far edges of its corners to the edges
 * of the photo. Returns null for other layers, and when the outline would cross the plane's horizon.
 */
export function calculateExtendedOutline(layer: Layer): PhotoPoint[] | null {
  'worklet';
  if (!isHorizontalSurface(layer)) {
    return null;
  }
  const { corners } = layer;
  let clipped: PhotoPoint[] = PHOTO_WITH_BLEED;
  corners.forEach((start, index) => {
    const end = corners[(index + 1) % corners.length];
    // Corners are clockwise, so the upper edges run left to right and the lower edges right to left.
    const isFarEdge =
      layer.kind === 'ceiling' ? end.x < start.x : end.x > start.x;
    if (isFarEdge) {
      clipped = clipPolygon(clipped, start, end);
    }
  });
  const outline = clipped.filter(
    (point, index) =>
      calculateDistance(point, clipped[(index + 1) % clipped.length]) > BLEED,
  );
  const photoToPlane = invertHomography(createHomography(corners));
  const isOnPlane = outline.every(
    point => calculateProjectiveDepth(photoToPlane, point) > 0,
  );
  return isOnPlane && isValidPolygon(outline) ? outline : null;
}

/** Whether the layer's outline is the result of `calculateExtendedOutline`. */
export function hasExtendedOutline(layer: Layer): boolean {
  'worklet';
  const outline = calculateExtendedOutline(layer);
  return (
    outline?.length === layer.points.length &&
    outline.every(
      (point, index) =>
        calculateDistance(point, layer.points[index]) < POSITION_TOLERANCE,
    )
  );
}

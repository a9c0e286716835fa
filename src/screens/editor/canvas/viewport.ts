import {
  clamp,
  type Point,
  type Rectangle,
  type Size,
} from '../../../domain/geometry';
import type { PhotoPoint } from '../../../domain/records';

// Screen positions are in points from the editor's top left. `photoBounds` is the photo on the
// screen, and `visibleArea` is the part of the screen that no bar or sheet covers.

const MIN_ZOOM = 0.4;
const MAX_ZOOM = 8;
/** Panning leaves at least this much of the photo in the visible area. */
const MIN_VISIBLE_LENGTH_PT = 80;

export function toScreenPoint(
  point: PhotoPoint,
  photoBounds: Rectangle,
): Point {
  'worklet';
  return {
    x: photoBounds.x + point.x * photoBounds.width,
    y: photoBounds.y + point.y * photoBounds.height,
  };
}

export function fromScreenPoint(
  point: Point,
  photoBounds: Rectangle,
): PhotoPoint {
  'worklet';
  return {
    x: (point.x - photoBounds.x) / photoBounds.width,
    y: (point.y - photoBounds.y) / photoBounds.height,
  };
}

/** Returns the width at which the whole photo fits in `visibleArea`. */
export function calculateContainedWidth(
  photoSize: Size,
  visibleArea: Rectangle,
): number {
  'worklet';
  return Math.min(
    visibleArea.width,
    (visibleArea.height * photoSize.width) / photoSize.height,
  );
}

export function isPhotoCropped(
  photoBounds: Rectangle,
  visibleArea: Rectangle,
): boolean {
  'worklet';
  return (
    Math.floor(photoBounds.width) > visibleArea.width ||
    Math.floor(photoBounds.height) > visibleArea.height
  );
}

export function panPhoto(
  photoBounds: Rectangle,
  offset: Point,
  visibleArea: Rectangle,
): Rectangle {
  'worklet';
  return {
    ...photoBounds,
    x: clamp(
      photoBounds.x + offset.x,
      visibleArea.x + MIN_VISIBLE_LENGTH_PT - photoBounds.width,
      visibleArea.x + visibleArea.width - MIN_VISIBLE_LENGTH_PT,
    ),
    y: clamp(
      photoBounds.y + offset.y,
      visibleArea.y + MIN_VISIBLE_LENGTH_PT - photoBounds.height,
      visibleArea.y + visibleArea.height - MIN_VISIBLE_LENGTH_PT,
    ),
  };
}

/** Scales the photo about `focalPoint`, a screen position that keeps showing the same part of it. */
export function zoomPhoto(
  photoBounds: Rectangle,
  scale: number,
  focalPoint: Point,
  visibleArea: Rectangle,
): Rectangle {
  'worklet';
  const zoom =
    photoBounds.width / calculateContainedWidth(photoBounds, visibleArea);
  // A fit to distant corners can start below `MIN_ZOOM`, and must not jump to it.
  const limitedScale = clamp(
    scale,
    Math.min(1, MIN_ZOOM / zoom),
    MAX_ZOOM / zoom,
  );
  return {
    x: focalPoint.x + (photoBounds.x - focalPoint.x) * limitedScale,
    y: focalPoint.y + (photoBounds.y - focalPoint.y) * limitedScale,
    width: photoBounds.width * limitedScale,
    height: photoBounds.height * limitedScale,
  };
}

import {
  createHomography,
  multiplyHomographies,
  toPixelQuad,
  type Homography,
  type Size,
} from '../../domain/geometry';
import type { CurtainLayer } from '../../domain/records';

/** Maps metres on the curtain's plane to photo pixels. */
export function createWallToPhoto(
  layer: CurtainLayer,
  photoSize: Size,
): Homography {
  'worklet';
  const metresToUnitSquare = [
    [1 / Number(layer.widthM), 0, 0],
    [0, 1 / Number(layer.heightM), 0],
    [0, 0, 1],
  ].flat();
  return multiplyHomographies(
    createHomography(toPixelQuad(layer.corners, photoSize)),
    metresToUnitSquare,
  );
}

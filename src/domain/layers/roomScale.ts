import {
  calculatePolygonArea,
  clamp,
  isLevelPlane,
  locateCamera,
  type Size,
} from '../geometry';
import type { Layer } from '../records';
import { isHorizontalSurface } from './outlineExtent';

export const TYPICAL_CAMERA_HEIGHT_M = 1.35;
export const TYPICAL_WALL_HEIGHT_M = 2.5;
/** A wall covering ends at the skirting board, and the floor starts below it. */
export const SKIRTING_HEIGHT_M = 0.1;
/** A lower layer does not show where the floor is. */
export const MIN_FULL_HEIGHT_M = 2;
/** From the camera to the floor or the ceiling. */
const CAMERA_CLEARANCE_M = { minimum: 0.5, maximum: 5 };

/** Returns the camera's distances to the floor and the ceiling, from the largest full-height wall. */
function estimateCameraClearance(
  layers: readonly Layer[],
  photoSize: Size,
  focalLengthPx: number,
): { floorM: number; ceilingM: number } {
  const [wall] = layers
    .filter(({ kind }) => kind === 'wall' || kind === 'featureWall')
    .filter(({ heightM }) => Number(heightM) >= MIN_FULL_HEIGHT_M)
    .sort(
      (first, second) =>
        calculatePolygonArea(second.corners) -
        calculatePolygonArea(first.corners),
    );
  if (!wall) {
    return {
      floorM: TYPICAL_CAMERA_HEIGHT_M,
      ceilingM:
        SKIRTING_HEIGHT_M + TYPICAL_WALL_HEIGHT_M - TYPICAL_CAMERA_HEIGHT_M,
    };
  }
  const { y } = locateCamera(wall.corners, photoSize, focalLengthPx);
  return {
    floorM: SKIRTING_HEIGHT_M + (1 - y) * Number(wall.heightM),
    ceilingM: y * Number(wall.heightM),
  };
}

/**
 * Estimates the length of a floor or a ceiling from its distance to the camera, since its corners may
 * mark a rectangle of any size. Returns null for an upright layer, which includes tiles on a wall.
 */
export function estimateLevelLengthM(
  layer: Layer,
  layers: readonly Layer[],
  photoSize: Size,
  focalLengthPx: number,
): number | null {
  if (
    !isHorizontalSurface(layer) ||
    !isLevelPlane(layer.corners, photoSize, focalLengthPx)
  ) {
    return null;
  }
  const { floorM, ceilingM } = estimateCameraClearance(
    layers,
    photoSize,
    focalLengthPx,
  );
  const distanceM = clamp(
    layer.kind === 'ceiling' ? ceilingM : floorM,
    CAMERA_CLEARANCE_M.minimum,
    CAMERA_CLEARANCE_M.maximum,
  );
  return (
    distanceM / locateCamera(layer.corners, photoSize, focalLengthPx).distance
  );
}

import {
  createHomography,
  projectPoint,
  type Homography,
  type Point,
  type Size,
} from '../geometry';
import { toPlanePoint } from '../layers';
import type { PhotoPoint, SurfaceLayer } from '../records';

/** A drag across the plane's horizon would otherwise move the pattern without limit. */
const MAX_DRAG_DISTANCE_M = 40;

/** In metres. */
export function getPlaneSize(layer: SurfaceLayer): Size {
  'worklet';
  return { width: Number(layer.widthM), height: Number(layer.heightM) };
}

/** `fraction` is (0, 0) at the plane's top left corner and (1, 1) at its bottom right. */
export function projectPlaneFraction(
  layer: SurfaceLayer,
  fraction: Point,
): PhotoPoint {
  'worklet';
  return projectPoint(createHomography(layer.corners), fraction);
}

/**
 * Maps metres on the plane to metres in the pattern, which is turned clockwise about the plane's
 * centre by the layer's rotation plus `layoutDegrees`, and then offset.
 */
export function createPlaneToPattern(
  layer: SurfaceLayer,
  layoutDegrees: number,
): Homography {
  'worklet';
  const { offsetXM, offsetYM, rotationDegrees } = layer.params;
  const { width, height } = getPlaneSize(layer);
  const radians = ((rotationDegrees + layoutDegrees) * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const pivotX = width / 2 + offsetXM;
  const pivotY = height / 2 + offsetYM;
  const shiftX = width / 2 - cosine * pivotX - sine * pivotY;
  const shiftY = height / 2 + sine * pivotX - cosine * pivotY;
  return [cosine, sine, shiftX, -sine, cosine, shiftY, 0, 0, 1];
}

/** Offsets the pattern so that the part of it under `start` moves to `end`. */
export function dragPattern<L extends SurfaceLayer>(
  layer: L,
  start: PhotoPoint,
  end: PhotoPoint,
): L {
  'worklet';
  const startM = toPlanePoint(layer, start);
  const endM = toPlanePoint(layer, end);
  const changeXM = endM.x - startM.x;
  const changeYM = endM.y - startM.y;
  const isWithinLimit = Math.hypot(changeXM, changeYM) <= MAX_DRAG_DISTANCE_M;
  if (!isWithinLimit) {
    return layer;
  }
  return {
    ...layer,
    params: {
      ...layer.params,
      offsetXM: layer.params.offsetXM + changeXM,
      offsetYM: layer.params.offsetYM + changeYM,
    },
  };
}

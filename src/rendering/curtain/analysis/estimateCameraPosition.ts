import {
  clamp,
  invertHomography,
  multiplyHomographies,
  type Homography,
  type Size,
} from '../../../domain/geometry';

// Roughly placed corners give implausible positions, so the result is limited.
const MIN_DISTANCE_M = 1.8;
const MAX_DISTANCE_M = 8;
const MIN_HEIGHT_SHARE = 0.3;

type Vector = [number, number, number];

/** Metres from the curtain's top left corner; `z` is the distance from its plane. */
export interface CameraPosition {
  x: number;
  y: number;
  z: number;
}

/** Returns a perpendicular to both axes, as long as their geometric mean. */
function calculateNormal(first: Vector, second: Vector): Vector {
  const x = first[1] * second[2] - first[2] * second[1];
  const y = first[2] * second[0] - first[0] * second[2];
  const z = first[0] * second[1] - first[1] * second[0];
  const scale = Math.sqrt(Math.hypot(x, y, z));
  return [x / scale, y / scale, z / scale];
}

/** Decomposes `wallToPhoto`, which maps metres to photo pixels, for a centred pinhole camera. */
export function estimateCameraPosition(
  wallToPhoto: Homography,
  photoSize: Size,
  focalLengthPx: number,
  dropM: number,
): CameraPosition {
  const intrinsics = [
    [focalLengthPx, 0, photoSize.width / 2],
    [0, focalLengthPx, photoSize.height / 2],
    [0, 0, 1],
  ].flat();
  const pose = multiplyHomographies(invertHomography(intrinsics), wallToPhoto);
  const [xAxis, yAxis, origin] = [0, 1, 2].map(
    (column): Vector => [pose[column], pose[column + 3], pose[column + 6]],
  );
  const zAxis = calculateNormal(xAxis, yAxis);
  const cameraToWall = invertHomography(
    [0, 1, 2].flatMap(row => [xAxis[row], yAxis[row], zAxis[row]]),
  );
  const [x, y, z] = [0, 1, 2].map(row =>
    origin.reduce(
      (sum, value, column) => sum - value * cameraToWall[3 * row + column],
      0,
    ),
  );
  return {
    x,
    y: clamp(y, MIN_HEIGHT_SHARE * dropM, dropM),
    z: clamp(Math.abs(z), MIN_DISTANCE_M, Math.max(MAX_DISTANCE_M, dropM)),
  };
}

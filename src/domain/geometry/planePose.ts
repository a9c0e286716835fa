import { toCenteredPixels } from './camera';
import { createHomography } from './homography';
import type { Point, Size } from './point';
import type { Quad } from './quad';

/** A plane counts as level when its normal is within about 45 degrees of the photo's vertical. */
const MIN_LEVEL_COSINE = 0.7;

/** x, y and z in camera space: right, down and forward. */
type Vector = number[];

/** A rectangle in camera space, up to one unknown scale. */
interface PlanePose {
  /** The top left corner. */
  origin: Vector;
  /** The top edge. */
  xAxis: Vector;
  /** The left edge. */
  yAxis: Vector;
  /** Points to the camera's side, and is as long as `yAxis`. */
  normal: Vector;
}

/** A position relative to a plane. `x` and `y` are fractions of the plane, from its top left corner. */
interface OffPlanePoint extends Point {
  /** Along the plane's normal, on the camera's side, in multiples of the plane's height. */
  distance: number;
}

function solvePlanePose(
  corners: Quad,
  photoSize: Size,
  focalLengthPx: number,
): PlanePose {
  'worklet';
  const [a, b, c, d, e, f, g, h] = createHomography(
    toCenteredPixels(corners, photoSize),
  );
  const xAxis = [a, d, focalLengthPx * g];
  const yAxis = [b, e, focalLengthPx * h];
  const crossProduct = [
    yAxis[1] * xAxis[2] - yAxis[2] * xAxis[1],
    yAxis[2] * xAxis[0] - yAxis[0] * xAxis[2],
    yAxis[0] * xAxis[1] - yAxis[1] * xAxis[0],
  ];
  const scale = Math.hypot(...yAxis) / Math.hypot(...crossProduct);
  const normal = crossProduct.map(coordinate => coordinate * scale);
  return { origin: [c, f, focalLengthPx], xAxis, yAxis, normal };
}

/** Returns the component of `vector` along `axis`, in multiples of `axis`. */
function projectOntoAxis(vector: Vector, axis: Vector): number {
  const dotProduct =
    vector[0] * axis[0] + vector[1] * axis[1] + vector[2] * axis[2];
  return dotProduct / Math.hypot(...axis) ** 2;
}

/** Estimates the real width divided by the real height of the rectangle that `corners` mark. */
export function estimateAspectRatio(
  corners: Quad,
  photoSize: Size,
  focalLengthPx: number,
): number {
  'worklet';
  const { xAxis, yAxis } = solvePlanePose(corners, photoSize, focalLengthPx);
  return Math.hypot(...xAxis) / Math.hypot(...yAxis);
}

/** Whether `corners` mark a floor or a ceiling, for a camera that is roughly level. */
export function isLevelPlane(
  corners: Quad,
  photoSize: Size,
  focalLengthPx: number,
): boolean {
  const { normal } = solvePlanePose(corners, photoSize, focalLengthPx);
  return Math.abs(normal[1]) / Math.hypot(...normal) > MIN_LEVEL_COSINE;
}

/** Returns the camera's position relative to the plane of `corners`. */
export function locateCamera(
  corners: Quad,
  photoSize: Size,
  focalLengthPx: number,
): OffPlanePoint {
  const { origin, xAxis, yAxis, normal } = solvePlanePose(
    corners,
    photoSize,
    focalLengthPx,
  );
  return {
    x: -projectOntoAxis(origin, xAxis),
    y: -projectOntoAxis(origin, yAxis),
    distance: -projectOntoAxis(origin, normal),
  };
}

/** Returns where the photo shows `point`, or null when `point` is behind the camera. */
export function projectOffPlanePoint(
  point: OffPlanePoint,
  corners: Quad,
  photoSize: Size,
  focalLengthPx: number,
): Point | null {
  const { origin, xAxis, yAxis, normal } = solvePlanePose(
    corners,
    photoSize,
    focalLengthPx,
  );
  const [x, y, depth] = origin.map(
    (coordinate, axis) =>
      coordinate +
      point.x * xAxis[axis] +
      point.y * yAxis[axis] +
      point.distance * normal[axis],
  );
  if (depth <= 0) {
    return null;
  }
  return {
    x: 0.5 + (focalLengthPx * x) / depth / photoSize.width,
    y: 0.5 + (focalLengthPx * y) / depth / photoSize.height,
  };
}

import type { Point } from './point';
import type { Quad } from './quad';

/** A row-major 3 × 3 projective matrix, the order that `canvas.concat` takes. */
export type Homography = number[];

/** Maps the unit square to `quad`: (0, 0) to its top left and (1, 1) to its bottom right. */
export function createHomography(quad: Quad): Homography {
  'worklet';
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const rightX = topRight.x - bottomRight.x;
  const rightY = topRight.y - bottomRight.y;
  const bottomX = bottomLeft.x - bottomRight.x;
  const bottomY = bottomLeft.y - bottomRight.y;
  const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const determinant = rightX * bottomY - bottomX * rightY;
  const perspectiveX = (skewX * bottomY - bottomX * skewY) / determinant;
  const perspectiveY = (rightX * skewY - skewX * rightY) / determinant;
  return [
    topRight.x * (1 + perspectiveX) - topLeft.x,
    bottomLeft.x * (1 + perspectiveY) - topLeft.x,
    topLeft.x,
    topRight.y * (1 + perspectiveX) - topLeft.y,
    bottomLeft.y * (1 + perspectiveY) - topLeft.y,
    topLeft.y,
    perspectiveX,
    perspectiveY,
    1,
  ];
}

export function invertHomography(matrix: Homography): Homography {
  'worklet';
  const [a, b, c, d, e, f, g, h, i] = matrix;
  const adjugate = [
    e * i - f * h,
    c * h - b * i,
    b * f - c * e,
    f * g - d * i,
    a * i - c * g,
    c * d - a * f,
    d * h - e * g,
    b * g - a * h,
    a * e - b * d,
  ];
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map(value => value / determinant);
}

/** Returns the matrix that applies `inner` first and `outer` second. */
export function multiplyHomographies(
  outer: Homography,
  inner: Homography,
): Homography {
  'worklet';
  return outer.map((_value, index) => {
    const column = index % 3;
    const rowStart = index - column;
    return (
      outer[rowStart] * inner[column] +
      outer[rowStart + 1] * inner[column + 3] +
      outer[rowStart + 2] * inner[column + 6]
    );
  });
}

/** Returns the homogeneous divisor, which is zero on the plane's horizon and negative beyond it. */
export function calculateProjectiveDepth(
  matrix: Homography,
  { x, y }: Point,
): number {
  'worklet';
  return matrix[6] * x + matrix[7] * y + matrix[8];
}

export function projectPoint(matrix: Homography, point: Point): Point {
  'worklet';
  const depth = calculateProjectiveDepth(matrix, point);
  return {
    x: (matrix[0] * point.x + matrix[1] * point.y + matrix[2]) / depth,
    y: (matrix[3] * point.x + matrix[4] * point.y + matrix[5]) / depth,
  };
}

/** Returns the order that a `float3x3` uniform takes. */
export function toColumnMajor(matrix: Homography): number[] {
  'worklet';
  return [0, 3, 6, 1, 4, 7, 2, 5, 8].map(index => matrix[index]);
}

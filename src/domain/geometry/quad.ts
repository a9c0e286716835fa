import {
  calculateCrossProduct,
  calculateDistance,
  toPixelPoint,
  type Point,
  type Rectangle,
  type Size,
} from './point';

/** Top left, top right, bottom right, bottom left. */
export type Quad = [Point, Point, Point, Point];

/** In fractions of the photo. */
const MIN_EDGE_LENGTH = 0.03;
/** Keeps every interior angle between about 6 and 174 degrees. */
const MIN_CORNER_SINE = 0.1;

export function createRectangleQuad({ x, y, width, height }: Rectangle): Quad {
  'worklet';
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function mapQuad(
  quad: Quad,
  transform: (corner: Point, index: number) => Point,
): Quad {
  'worklet';
  return [
    transform(quad[0], 0),
    transform(quad[1], 1),
    transform(quad[2], 2),
    transform(quad[3], 3),
  ];
}

export function toPixelQuad(corners: Quad, photoSize: Size): Quad {
  'worklet';
  return mapQuad(corners, corner => toPixelPoint(corner, photoSize));
}

/** Whether corners in fractions of the photo are convex, clockwise and not collapsed. */
export function isValidQuad(corners: Quad): boolean {
  'worklet';
  return corners.every((corner, index) => {
    const previous = corners[(index + 3) % 4];
    const next = corners[(index + 1) % 4];
    const edgeLength = calculateDistance(corner, next);
    const sine =
      calculateCrossProduct(previous, corner, next) /
      (calculateDistance(previous, corner) * edgeLength);
    return edgeLength >= MIN_EDGE_LENGTH && sine >= MIN_CORNER_SINE;
  });
}

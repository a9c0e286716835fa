import {
  calculateCenter,
  calculateDistance,
  clamp,
  createRectangleQuad,
  mapQuad,
  toPhotoPoint,
  toPixelPoint,
  toPixelQuad,
  type Point,
  type Size,
} from '../geometry';
import type { FurnitureLayer, PhotoPoint } from '../records';

/** The limits of a piece's longer side, as shares of the photo's. */
const MIN_SIZE_SHARE = 0.04;
const MAX_SIZE_SHARE = 2;
const UPRIGHT_SNAP_RADIANS = (3 * Math.PI) / 180;

/** The rotated rectangle of a piece of furniture, in photo pixels. */
export interface FurnitureBox extends Size {
  center: Point;
  /** Clockwise. */
  rotationRadians: number;
}

function calculateAngle(from: Point, to: Point): number {
  'worklet';
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Converts an offset from the box's centre, along its own axes, to photo pixels. */
function fromBoxPoint(
  { center, rotationRadians }: FurnitureBox,
  { x, y }: Point,
): Point {
  'worklet';
  const cosine = Math.cos(rotationRadians);
  const sine = Math.sin(rotationRadians);
  return {
    x: center.x + x * cosine - y * sine,
    y: center.y + x * sine + y * cosine,
  };
}

export function getFurnitureBox(
  { corners }: FurnitureLayer,
  photoSize: Size,
): FurnitureBox {
  'worklet';
  const pixelCorners = toPixelQuad(corners, photoSize);
  const [topLeft, topRight, bottomRight] = pixelCorners;
  return {
    center: calculateCenter(pixelCorners),
    width: calculateDistance(topLeft, topRight),
    height: calculateDistance(topRight, bottomRight),
    rotationRadians: calculateAngle(topLeft, topRight),
  };
}

function setFurnitureBox(
  layer: FurnitureLayer,
  box: FurnitureBox,
  photoSize: Size,
): FurnitureLayer {
  'worklet';
  const { width, height } = box;
  const corners = mapQuad(
    createRectangleQuad({ x: -width / 2, y: -height / 2, width, height }),
    corner => toPhotoPoint(fromBoxPoint(box, corner), photoSize),
  );
  return { ...layer, corners, points: [...corners] };
}

function snapUpright(radians: number): number {
  'worklet';
  return Math.cos(radians) > Math.cos(UPRIGHT_SNAP_RADIANS) ? 0 : radians;
}

/** Scales and rotates a piece about its centre. */
export function transformFurniture(
  layer: FurnitureLayer,
  scale: number,
  rotationRadians: number,
  photoSize: Size,
): FurnitureLayer {
  'worklet';
  const box = getFurnitureBox(layer, photoSize);
  const sizeShare =
    Math.max(box.width, box.height) /
    Math.max(photoSize.width, photoSize.height);
  const limitedScale = clamp(
    scale,
    MIN_SIZE_SHARE / sizeShare,
    MAX_SIZE_SHARE / sizeShare,
  );
  const transformedBox = {
    center: box.center,
    width: box.width * limitedScale,
    height: box.height * limitedScale,
    rotationRadians: snapUpright(box.rotationRadians + rotationRadians),
  };
  return setFurnitureBox(layer, transformedBox, photoSize);
}

/** Scales a piece until its corners are as far from its centre as `point`. */
export function scaleFurnitureToPoint(
  layer: FurnitureLayer,
  point: PhotoPoint,
  photoSize: Size,
): FurnitureLayer {
  'worklet';
  const { center, width, height } = getFurnitureBox(layer, photoSize);
  const diagonalPx =
    2 * calculateDistance(center, toPixelPoint(point, photoSize));
  return transformFurniture(
    layer,
    diagonalPx / Math.hypot(width, height),
    0,
    photoSize,
  );
}

/** Rotates a piece until its top right corner points at `point`. */
export function rotateFurnitureToPoint(
  layer: FurnitureLayer,
  point: PhotoPoint,
  photoSize: Size,
): FurnitureLayer {
  'worklet';
  const { center } = getFurnitureBox(layer, photoSize);
  const startRadians = calculateAngle(
    center,
    toPixelPoint(layer.corners[1], photoSize),
  );
  const endRadians = calculateAngle(center, toPixelPoint(point, photoSize));
  return transformFurniture(layer, 1, endRadians - startRadians, photoSize);
}

/** Gives a piece `sizePx`. The middle of its base stays where it is. */
export function resizeFurniture(
  layer: FurnitureLayer,
  sizePx: Size,
  photoSize: Size,
): FurnitureLayer {
  const box = getFurnitureBox(layer, photoSize);
  const center = fromBoxPoint(box, {
    x: 0,
    y: (box.height - sizePx.height) / 2,
  });
  return setFurnitureBox(layer, { ...box, ...sizePx, center }, photoSize);
}

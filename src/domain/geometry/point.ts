import type { PhotoPoint } from '../records';

/** A position in any unit. `PhotoPoint` is the position in fractions of the photo. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Point, Size {}

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function addPoints(first: Point, second: Point): Point {
  'worklet';
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  'worklet';
  return { x: first.x - second.x, y: first.y - second.y };
}

export function calculateDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns `start` at `fraction` 0 and `end` at 1. */
export function interpolatePoints(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  'worklet';
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

/** Positive when the path through the three points turns clockwise, with y down. */
export function calculateCrossProduct(
  first: Point,
  second: Point,
  third: Point,
): number {
  'worklet';
  return (
    (second.x - first.x) * (third.y - first.y) -
    (second.y - first.y) * (third.x - first.x)
  );
}

export function toPixelPoint(point: PhotoPoint, photoSize: Size): Point {
  'worklet';
  return { x: point.x * photoSize.width, y: point.y * photoSize.height };
}

export function toPhotoPoint(pixelPoint: Point, photoSize: Size): PhotoPoint {
  'worklet';
  return {
    x: pixelPoint.x / photoSize.width,
    y: pixelPoint.y / photoSize.height,
  };
}

/** Returns a size in whole pixels with the aspect ratio of `size`. */
export function scaleToLongEdge(size: Size, longEdgePx: number): Size {
  const scale = longEdgePx / Math.max(size.width, size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

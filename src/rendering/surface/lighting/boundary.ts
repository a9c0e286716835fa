import {
  calculateDistance,
  interpolatePoints,
  toPixelPoint,
  type Point,
} from '../../../domain/geometry';
import type { PhotoPoint } from '../../../domain/records';
import type { PixelBuffer } from '../../scene';
import { isCovered } from './coverage';

export interface BoundaryPoint {
  position: Point;
  /** A unit vector that points out of the surface. */
  normal: Point;
}

const SPACING_PX = 4;
/** Limits the work for a corner that lies far outside the photo. */
const MAX_POINTS_PER_EDGE = 500;
/** A masked strip up to this wide may be a skirting board or a cornice. A wider one is furniture. */
const MAX_INSET_PX = 20;

/** Returns the pixel at `offsetPx` outside the boundary. A negative offset is inside. */
export function getOffsetPixel(
  { position, normal }: BoundaryPoint,
  offsetPx: number,
): Point {
  return {
    x: Math.floor(position.x + offsetPx * normal.x),
    y: Math.floor(position.y + offsetPx * normal.y),
  };
}

function sampleEdge(start: Point, end: Point): BoundaryPoint[] {
  const lengthPx = calculateDistance(start, end);
  const normal = {
    x: (end.y - start.y) / lengthPx,
    y: (start.x - end.x) / lengthPx,
  };
  const pointCount = Math.min(
    Math.floor(lengthPx / SPACING_PX),
    MAX_POINTS_PER_EDGE,
  );
  return Array.from({ length: pointCount }, (_value, index) => ({
    position: interpolatePoints(start, end, (index + 0.5) / pointCount),
    normal,
  }));
}

function moveInwardToCoverage(
  point: BoundaryPoint,
  coverage: PixelBuffer,
): BoundaryPoint | null {
  const { position, normal } = point;
  for (let insetPx = 0; insetPx <= MAX_INSET_PX; insetPx++) {
    if (isCovered(coverage, getOffsetPixel(point, -insetPx))) {
      return {
        position: {
          x: position.x - insetPx * normal.x,
          y: position.y - insetPx * normal.y,
        },
        normal,
      };
    }
  }
  return null;
}

/** Returns where the visible old surface ends along `outline`, which is clockwise. */
export function findBoundary(
  coverage: PixelBuffer,
  outline: readonly PhotoPoint[],
): BoundaryPoint[] {
  const vertices = outline.map(point => toPixelPoint(point, coverage));
  return vertices
    .flatMap((start, index) =>
      sampleEdge(start, vertices[(index + 1) % vertices.length]),
    )
    .flatMap(point => moveInwardToCoverage(point, coverage) ?? []);
}

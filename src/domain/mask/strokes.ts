import { calculateDistanceToSegment, clamp } from '../geometry';
import type { Layer, MaskStroke, PhotoPoint } from '../records';

export type MaskTool = MaskStroke['tool'];

const MAX_STROKE_POINT_COUNT = 200;
const MAX_STROKE_COUNT = 500;
/** Half of the limit of a synced record, which leaves room for the most layers of a scheme. */
const MAX_SCHEME_STROKE_BYTES = 128 * 1024;
/** A quarter of a pixel in the largest photo. */
const DECIMAL_PLACES = 4;
/** How far a simplified stroke may deviate, as a share of its radius. */
const TOLERANCE_SHARE = 0.1;
const MIN_TOLERANCE = 0.0002;

function roundFraction(value: number): number {
  return Number(value.toFixed(DECIMAL_PLACES));
}

/** The Ramer–Douglas–Peucker algorithm. */
function simplifyPath(
  points: readonly PhotoPoint[],
  tolerance: number,
): PhotoPoint[] {
  if (points.length <= 2) {
    return [...points];
  }
  const first = points[0];
  const last = points[points.length - 1];
  const distances = points.map(point =>
    calculateDistanceToSegment(point, first, last),
  );
  const maxDistance = distances.reduce((maximum, distance) =>
    Math.max(maximum, distance),
  );
  if (maxDistance <= tolerance) {
    return [first, last];
  }
  const splitIndex = distances.indexOf(maxDistance);
  return [
    ...simplifyPath(points.slice(0, splitIndex + 1), tolerance),
    ...simplifyPath(points.slice(splitIndex), tolerance).slice(1),
  ];
}

/** Returns the form in which a drawn stroke is stored: few points, with short coordinates. */
export function compactStroke({
  tool,
  points,
  radius,
}: MaskStroke): MaskStroke {
  let tolerance = Math.max(TOLERANCE_SHARE * radius, MIN_TOLERANCE);
  let path = simplifyPath(points, tolerance);
  while (path.length > MAX_STROKE_POINT_COUNT) {
    tolerance *= 1.5;
    path = simplifyPath(path, tolerance);
  }
  return {
    tool,
    points: path.map(({ x, y }) => ({
      x: roundFraction(x),
      y: roundFraction(y),
    })),
    radius: roundFraction(clamp(radius, 0, 1)),
  };
}

/** Whether the tool adds to the mask, as opposed to removing from it. */
export function isAdditiveTool(tool: MaskTool): boolean {
  return tool !== 'eraser' && tool !== 'selectSurface';
}

/** Whether a scheme of `layers` has few enough strokes to sync. */
export function areStrokesWithinLimits(layers: readonly Layer[]): boolean {
  const strokeLists = layers.flatMap(layer =>
    layer.kind === 'furniture'
      ? [layer.maskStrokes, layer.params.cutoutStrokes]
      : [layer.maskStrokes],
  );
  return (
    strokeLists.every(strokes => strokes.length <= MAX_STROKE_COUNT) &&
    JSON.stringify(strokeLists).length <= MAX_SCHEME_STROKE_BYTES
  );
}

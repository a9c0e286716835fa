import {
  calculateCrossProduct,
  calculateDistance,
  clamp,
  interpolatePoints,
  subtractPoints,
  type Point,
  type Rectangle,
} from './point';

/** The least distance, in fractions of the photo, from a vertex to an edge that does not end at it. */
const MIN_VERTEX_CLEARANCE = 0.01;

/** Positive for a clockwise polygon, with y down. */
function calculateSignedArea(polygon: readonly Point[]): number {
  'worklet';
  let doubleArea = 0;
  polygon.forEach((point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    doubleArea += point.x * next.y - next.x * point.y;
  });
  return doubleArea / 2;
}

export function calculatePolygonArea(polygon: readonly Point[]): number {
  'worklet';
  return Math.abs(calculateSignedArea(polygon));
}

export function calculateBounds(points: readonly Point[]): Rectangle {
  'worklet';
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    x,
    y,
    width: Math.max(...xValues) - x,
    height: Math.max(...yValues) - y,
  };
}

/** Returns the mean of `points`. */
export function calculateCenter(points: readonly Point[]): Point {
  'worklet';
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

export function containsPoint(
  polygon: readonly Point[],
  point: Point,
): boolean {
  'worklet';
  const crossedEdges = polygon.filter((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    if (start.y > point.y === end.y > point.y) {
      return false;
    }
    const fraction = (point.y - start.y) / (end.y - start.y);
    return point.x < interpolatePoints(start, end, fraction).x;
  });
  return crossedEdges.length % 2 === 1;
}

export function calculateDistanceToSegment(
  point: Point,
  start: Point,
  end: Point,
): number {
  'worklet';
  const direction = subtractPoints(end, start);
  const offset = subtractPoints(point, start);
  const squaredLength = direction.x ** 2 + direction.y ** 2;
  if (squaredLength === 0) {
    return calculateDistance(point, start);
  }
  const fraction =
    (offset.x * direction.x + offset.y * direction.y) / squaredLength;
  return calculateDistance(
    point,
    interpolatePoints(start, end, clamp(fraction, 0, 1)),
  );
}

function areOnOppositeSides(
  lineStart: Point,
  lineEnd: Point,
  first: Point,
  second: Point,
): boolean {
  'worklet';
  return (
    calculateCrossProduct(lineStart, lineEnd, first) *
      calculateCrossProduct(lineStart, lineEnd, second) <
    0
  );
}

/** Whether an outline in fractions of the photo is clockwise, and neither crosses nor touches itself. */
export function isValidPolygon(polygon: readonly Point[]): boolean {
  'worklet';
  const count = polygon.length;
  for (let edgeIndex = 0; edgeIndex < count; edgeIndex++) {
    const start = polygon[edgeIndex];
    const end = polygon[(edgeIndex + 1) % count];
    for (let offset = 2; offset < count; offset++) {
      const vertex = polygon[(edgeIndex + offset) % count];
      const nextVertex = polygon[(edgeIndex + offset + 1) % count];
      const isTouching =
        calculateDistanceToSegment(vertex, start, end) < MIN_VERTEX_CLEARANCE;
      const isCrossing =
        areOnOppositeSides(start, end, vertex, nextVertex) &&
        areOnOppositeSides(vertex, nextVertex, start, end);
      if (isTouching || isCrossing) {
        return false;
      }
    }
  }
  return calculateSignedArea(polygon) > 0;
}

/** Returns the part of a convex polygon that lies to the right of the line from `start` to `end`, with y down. */
export function clipPolygon(
  polygon: readonly Point[],
  start: Point,
  end: Point,
): Point[] {
  'worklet';
  const result: Point[] = [];
  polygon.forEach((vertex, index) => {
    const nextVertex = polygon[(index + 1) % polygon.length];
    const side = calculateCrossProduct(start, end, vertex);
    const nextSide = calculateCrossProduct(start, end, nextVertex);
    if (side >= 0) {
      result.push(vertex);
    }
    if (side * nextSide < 0) {
      result.push(
        interpolatePoints(vertex, nextVertex, side / (side - nextSide)),
      );
    }
  });
  return result;
}

/** Returns the midpoint of the edge that starts at vertex `edgeIndex`. */
export function getEdgeMidpoint(
  polygon: readonly Point[],
  edgeIndex: number,
): Point {
  'worklet';
  const start = polygon[edgeIndex % polygon.length];
  const end = polygon[(edgeIndex + 1) % polygon.length];
  return interpolatePoints(start, end, 0.5);
}

/** Returns null when the result is not a valid polygon. */
export function moveVertex(
  polygon: readonly Point[],
  vertexIndex: number,
  position: Point,
): Point[] | null {
  'worklet';
  const result = polygon.map((vertex, index) =>
    index === vertexIndex ? position : vertex,
  );
  return isValidPolygon(result) ? result : null;
}

/** Adds a vertex at the midpoint of an edge. Returns null when the edge is too short. */
export function splitEdge(
  polygon: readonly Point[],
  edgeIndex: number,
): Point[] | null {
  const result = [...polygon];
  result.splice(edgeIndex + 1, 0, getEdgeMidpoint(polygon, edgeIndex));
  return isValidPolygon(result) ? result : null;
}

/** Returns null when the result is not a valid polygon. */
export function removeVertex(
  polygon: readonly Point[],
  vertexIndex: number,
): Point[] | null {
  const result = polygon.filter((_vertex, index) => index !== vertexIndex);
  return isValidPolygon(result) ? result : null;
}

import { POLE_RADIUS_M } from '../../../assets/curtain-templates/constants';
import {
  calculateTop,
  type CurtainProfile,
} from '../../../domain/curtain/profile';
import {
  calculateDistance,
  interpolatePoints,
  type Point,
} from '../../../domain/geometry';

const ARCH_SEGMENT_COUNT = 24;
/** An end of the top edge that is steeper than this is a leaning side, and carries no rail. */
const MAX_END_SLOPE = 8;
const RADII_M = { pole: POLE_RADIUS_M, track: 0.011, sheerRod: 0.005 };
const BRACKET_DISTANCE_M = 0.034;
const FINIAL_DISTANCE_M = 0.11;

export interface Rail {
  isPole: boolean;
  radiusM: number;
  /** The centre line from left to right. A pole's first and last points are its finials. */
  points: Point[];
  brackets: [Point, Point];
}

function getRailRange({ knots }: CurtainProfile): [number, number] {
  'worklet';
  const carryingPositions = knots.slice(1).flatMap((end, index) => {
    const start = knots[index];
    const runM = end.x - start.x;
    const isCarrying = Math.abs(end.top - start.top) < MAX_END_SLOPE * runM;
    return isCarrying ? [start.x, end.x] : [];
  });
  const positions =
    carryingPositions.length > 0 ? carryingPositions : knots.map(({ x }) => x);
  return [positions[0], positions[positions.length - 1]];
}

function traceTopEdge(profile: CurtainProfile, offsetM: number): Point[] {
  'worklet';
  const [leftM, rightM] = getRailRange(profile);
  const positions = profile.knots
    .map(({ x }) => x)
    .filter(x => x > leftM && x < rightM);
  positions.push(leftM, rightM);
  for (let index = 1; index < ARCH_SEGMENT_COUNT; index++) {
    // Cosine spacing puts more points at the steep ends of an arch.
    const fraction = (1 - Math.cos((Math.PI * index) / ARCH_SEGMENT_COUNT)) / 2;
    positions.push(leftM + fraction * (rightM - leftM));
  }
  return positions
    .sort((first, second) => first - second)
    .map(x => ({ x, y: calculateTop(profile, x) + offsetM }));
}

/** Returns the points `distanceM` beyond the left and right ends of `line`. */
function extendEnds(line: Point[], distanceM: number): [Point, Point] {
  'worklet';
  const [left, right] = [line, [...line].reverse()].map(([end, neighbor]) =>
    interpolatePoints(
      end,
      neighbor,
      -distanceM / calculateDistance(end, neighbor),
    ),
  );
  return [left, right];
}

/** Lays a rail along the top edge, `offsetM` below it. */
export function layOutRail(
  profile: CurtainProfile,
  kind: keyof typeof RADII_M,
  offsetM: number,
): Rail {
  'worklet';
  const isPole = kind === 'pole';
  const line = traceTopEdge(profile, offsetM);
  const [leftFinial, rightFinial] = extendEnds(line, FINIAL_DISTANCE_M);
  return {
    isPole,
    radiusM: RADII_M[kind],
    points: isPole ? [leftFinial, ...line, rightFinial] : line,
    brackets: extendEnds(line, BRACKET_DISTANCE_M),
  };
}

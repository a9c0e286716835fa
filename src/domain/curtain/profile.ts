import { clamp, type Point } from '../geometry';
import { toPlanePoint } from '../layers';
import type { CurtainLayer } from '../records';

export const MAX_OUTLINE_POINT_COUNT = 8;
/** An arch is this share of an ellipse's width, so that its ends are steep but not vertical. */
export const ARCH_SPAN_SHARE = 0.98;

/** Separates the knots of a vertical edge, so that each reads the outline on its own side. */
const MIN_KNOT_GAP_M = 0.001;

interface ProfileKnot {
  x: number;
  top: number;
  bottom: number;
}

/** Where cloth starts and ends at each x, in metres on the curtain's plane. */
export interface CurtainProfile {
  widthM: number;
  heightM: number;
  /** One for each outline point, from left to right. */
  knots: ProfileKnot[];
  archRiseM: number;
}

function createKnot(outline: Point[], x: number): ProfileKnot {
  'worklet';
  const crossings: number[] = [];
  outline.forEach((start, index) => {
    const end = outline[(index + 1) % outline.length];
    if (start.x > x !== end.x > x) {
      const fraction = (x - start.x) / (end.x - start.x);
      crossings.push(start.y + fraction * (end.y - start.y));
    }
  });
  return crossings.length > 0
    ? { x, top: Math.min(...crossings), bottom: Math.max(...crossings) }
    : { x, top: 0, bottom: 0 };
}

/** Cloth hangs straight down, so at each x it spans the outline's highest and lowest points. */
export function createCurtainProfile(layer: CurtainLayer): CurtainProfile {
  'worklet';
  const heightM = Number(layer.heightM);
  const outline = layer.points
    .slice(0, MAX_OUTLINE_POINT_COUNT)
    .map(point => toPlanePoint(layer, point));
  const positions = outline.map(({ x }) => x).sort((a, b) => a - b);
  const margin = MIN_KNOT_GAP_M / 2;
  const lastX = positions[positions.length - 1] - margin;

  const knots: ProfileKnot[] = [];
  let nextFreeX = positions[0] + margin;
  for (const position of positions) {
    const x = clamp(position - margin, nextFreeX, lastX);
    knots.push(createKnot(outline, x));
    nextFreeX = x + MIN_KNOT_GAP_M;
  }
  return {
    widthM: Number(layer.widthM),
    heightM,
    knots,
    archRiseM: layer.params.archRiseShare * heightM,
  };
}

function calculateArchDescent(profile: CurtainProfile, x: number): number {
  'worklet';
  const offset = ARCH_SPAN_SHARE * (2 * clamp(x / profile.widthM, 0, 1) - 1);
  const edgeDescent = 1 - Math.sqrt(1 - ARCH_SPAN_SHARE ** 2);
  return (profile.archRiseM * (1 - Math.sqrt(1 - offset ** 2))) / edgeDescent;
}

/** Returns the y of the top edge at `x`. The shader's `getOutlineRangeM` must agree with it. */
export function calculateTop(profile: CurtainProfile, x: number): number {
  'worklet';
  const { knots } = profile;
  let top = knots[0].top + calculateArchDescent(profile, x);
  for (let index = 1; index < knots.length; index++) {
    const start = knots[index - 1];
    const end = knots[index];
    if (end.x > start.x) {
      const fraction = clamp((x - start.x) / (end.x - start.x), 0, 1);
      top += fraction * (end.top - start.top);
    }
  }
  return top;
}

/** Returns the y of the top edge's lowest point: 0 for a level top. */
export function calculateLowestTop(profile: CurtainProfile): number {
  'worklet';
  return Math.max(...profile.knots.map(({ x }) => calculateTop(profile, x)));
}

import { clamp, type Rectangle, type Size } from '../../../domain/geometry';
import { getPercentile } from '../../percentile';
import {
  findMaximumSumRectangle,
  type ScoredRectangle,
} from './maximumSumRectangle';
import { sampleGrid, type Color, type WallSampler } from './photoSampling';

const GRID_SIZE = 32;
const HIGHLIGHT_GRID_SIZE = 16;
/** The wall is sampled this far outside the curtain. */
const WALL_DISTANCE_M = 0.08;
// Foliage is often darker than a white wall, so glass is whatever differs from the wall.
const BRIGHTER_THRESHOLD = 0.08;
const DARKER_THRESHOLD = 0.16;
const CLIPPED_LEVEL = 0.93;
const WALL_SCORE = -0.7;
const MIN_GLASS_SCORE = 20;
// A window is overexposed when its clipped part has these shares of the curtain's width and drop.
const MIN_CLIPPED_WIDTH = 0.25;
const MIN_CLIPPED_HEIGHT = 0.52;
/** Its glare shows as a bright area that is this many times as large. */
const MIN_GLARE_AREA_RATIO = 1.5;
const NIGHT_HIGHLIGHT = 0.55;
const DAY_HIGHLIGHT = 0.75;

export interface Glass {
  /** In fractions of the curtain's width and drop. */
  bounds: Rectangle;
  /** 0 at night or without a window, 1 by day. */
  daylight: number;
  /** The glass is overexposed, and its glare brightens the wall around it. */
  hasGlare: boolean;
}

function isClipped(color: Color): boolean {
  return Math.min(...color) > CLIPPED_LEVEL;
}

export function isGlass(
  color: Color,
  leftWall: Color,
  rightWall: Color,
): boolean {
  const differsFromWall = color.some((value, channel) => {
    const walls = [leftWall[channel], rightWall[channel]];
    return (
      value > Math.max(...walls) + BRIGHTER_THRESHOLD ||
      value < Math.min(...walls) - DARKER_THRESHOLD
    );
  });
  return differsFromWall || isClipped(color);
}

function findNonWallArea(
  sampleWall: WallSampler,
  sizeM: Size,
): ScoredRectangle {
  const scores = sampleGrid(GRID_SIZE, GRID_SIZE, (x, y) => {
    const yM = y * sizeM.height;
    const color = sampleWall(x * sizeM.width, yM);
    const leftWall = sampleWall(-WALL_DISTANCE_M, yM);
    const rightWall = sampleWall(sizeM.width + WALL_DISTANCE_M, yM);
    return isGlass(color, leftWall, rightWall) ? 1 : WALL_SCORE;
  });
  return findMaximumSumRectangle(scores);
}

/** Returns the clipped glass when the rest of `bounds` is its glare, and otherwise null. */
function findGlassInGlare(
  sampleWall: WallSampler,
  sizeM: Size,
  bounds: Rectangle,
): Rectangle | null {
  const scores = sampleGrid(GRID_SIZE, GRID_SIZE, (x, y) =>
    isClipped(sampleWall(x * sizeM.width, y * sizeM.height)) ? 1 : WALL_SCORE,
  );
  const clipped = findMaximumSumRectangle(scores).bounds;
  const isOverexposed =
    clipped.width > MIN_CLIPPED_WIDTH && clipped.height > MIN_CLIPPED_HEIGHT;
  const areaRatio =
    (bounds.width * bounds.height) / (clipped.width * clipped.height);
  return isOverexposed && areaRatio > MIN_GLARE_AREA_RATIO ? clipped : null;
}

function estimateDaylight(
  sampleWall: WallSampler,
  sizeM: Size,
  bounds: Rectangle,
): number {
  const levels = sampleGrid(
    HIGHLIGHT_GRID_SIZE,
    HIGHLIGHT_GRID_SIZE,
    (x, y) => {
      const xM = (bounds.x + x * bounds.width) * sizeM.width;
      const yM = (bounds.y + y * bounds.height) * sizeM.height;
      return Math.max(...sampleWall(xM, yM));
    },
  );
  const highlight = getPercentile(levels.flat(), 0.95);
  return clamp(
    (highlight - NIGHT_HIGHLIGHT) / (DAY_HIGHLIGHT - NIGHT_HIGHLIGHT),
    0,
    1,
  );
}

/** Finds the glass behind a curtain of `sizeM`, and how bright it is. */
export function estimateGlass(sampleWall: WallSampler, sizeM: Size): Glass {
  const area = findNonWallArea(sampleWall, sizeM);
  if (area.sum < MIN_GLASS_SCORE) {
    return { bounds: area.bounds, daylight: 0, hasGlare: false };
  }
  const glassInGlare = findGlassInGlare(sampleWall, sizeM, area.bounds);
  const bounds = glassInGlare ?? area.bounds;
  return {
    bounds,
    daylight: estimateDaylight(sampleWall, sizeM, bounds),
    hasGlare: glassInGlare !== null,
  };
}

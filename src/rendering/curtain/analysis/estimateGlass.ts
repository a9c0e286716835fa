import { clamp, type Rectangle, type Size } from '../../../domain/geometry';
import { findMaximumSumRectangle } from './maximumSumRectangle';
import {
  getPercentile,
  sampleGrid,
  type Color,
  type WallSampler,
} from './photoSampling';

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
const NIGHT_HIGHLIGHT = 0.55;
const DAY_HIGHLIGHT = 0.75;

export interface Glass {
  /** In fractions of the curtain's width and drop. */
  bounds: Rectangle;
  /** 0 at night or without a window, 1 by day. */
  daylight: number;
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
  return differsFromWall || Math.min(...color) > CLIPPED_LEVEL;
}

/** Finds the glass behind a curtain of `sizeM`, and how bright it is. */
export function estimateGlass(sampleWall: WallSampler, sizeM: Size): Glass {
  const scores = sampleGrid(GRID_SIZE, GRID_SIZE, (x, y) => {
    const yM = y * sizeM.height;
    const color = sampleWall(x * sizeM.width, yM);
    const leftWall = sampleWall(-WALL_DISTANCE_M, yM);
    const rightWall = sampleWall(sizeM.width + WALL_DISTANCE_M, yM);
    return isGlass(color, leftWall, rightWall) ? 1 : WALL_SCORE;
  });
  const { bounds, sum } = findMaximumSumRectangle(scores);
  if (sum < MIN_GLASS_SCORE) {
    return { bounds, daylight: 0 };
  }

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
  const daylight =
    (highlight - NIGHT_HIGHLIGHT) / (DAY_HIGHLIGHT - NIGHT_HIGHLIGHT);
  return { bounds, daylight: clamp(daylight, 0, 1) };
}

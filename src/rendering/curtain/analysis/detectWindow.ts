import {
  clamp,
  containsPoint,
  createRectangleQuad,
  isValidQuad,
  mapQuad,
  type Quad,
  type Rectangle,
} from '../../../domain/geometry';
import type { PhotoPoint } from '../../../domain/records';
import { getMedian } from '../../percentile';
import type { PixelBuffer } from '../../scene';
import { isGlass } from './estimateGlass';
import { applyPerspective, estimatePerspective } from './estimatePerspective';
import { findMaximumSumRectangle } from './maximumSumRectangle';
import { sampleGrid, samplePhoto } from './photoSampling';

const GRID_SIZE = 40;
const SAMPLES_PER_CELL_SIDE = 4;
// Levels are sRGB values from 0 to 1.
const MIN_HIGHLIGHT_LEVEL = 0.9;
const MAX_HIGHLIGHT_LEVEL = 0.97;
const HIGHLIGHT_ABOVE_WALL = 0.24;
const MIN_DETAIL_CONTRAST = 0.16;
const MIN_FOLIAGE_CONTRAST = 0.08;
const MIN_FOLIAGE_GREENNESS = 0.03;
const SCORES = {
  view: 1,
  glare: 0.45,
  foliage: 0.3,
  detail: -0.08,
  wall: -0.7,
};
const MIN_WINDOW_SCORE = 14;
const MIN_GLASS_ROW_SHARE = 0.45;
/** Highlights above and below these heights in the photo are usually lamps and sun patches. */
const CEILING_Y = 0.1;
const FLOOR_Y = 0.72;
/** In fractions of the photo. */
const MIN_WINDOW_WIDTH = 0.07;
const MIN_WINDOW_HEIGHT = 0.12;
const PHOTO_MARGIN = 0.03;
const WALL_DISTANCE = 0.03;
// A curtain overlaps its window by these shares of the window's size.
const SIDE_OVERLAP = 0.18;
const TOP_OVERLAP = 0.1;
const BOTTOM_OVERLAP = 0.06;

interface Cell {
  center: PhotoPoint;
  peak: number;
  contrast: number;
  hasFoliage: boolean;
}

function measureCell(pixels: PixelBuffer, center: PhotoPoint): Cell {
  const colors = sampleGrid(
    SAMPLES_PER_CELL_SIDE,
    SAMPLES_PER_CELL_SIDE,
    (x, y) =>
      samplePhoto(pixels, {
        x: center.x + (x - 0.5) / GRID_SIZE,
        y: center.y + (y - 0.5) / GRID_SIZE,
      }),
  ).flat();
  // Daylight is cooler than lamps, wood and paint, so the level ignores red.
  const levels = colors.map(([, green, blue]) => (green + blue) / 2);
  const peak = Math.max(...levels);
  return {
    center,
    peak,
    contrast: peak - Math.min(...levels),
    hasFoliage: colors.some(
      ([red, green, blue]) =>
        green > Math.max(red, blue) + MIN_FOLIAGE_GREENNESS,
    ),
  };
}

/** A window is bright or green, and its frame and view give it more detail than a lit wall. */
function scoreCell(cell: Cell, highlightLevel: number): number {
  const hasDetail = cell.contrast > MIN_DETAIL_CONTRAST;
  if (cell.center.y < CEILING_Y || cell.center.y > FLOOR_Y) {
    return SCORES.wall;
  }
  if (cell.peak >= highlightLevel) {
    return hasDetail ? SCORES.view : SCORES.glare;
  }
  if (cell.hasFoliage && cell.contrast > MIN_FOLIAGE_CONTRAST) {
    return SCORES.foliage;
  }
  return hasDetail ? SCORES.detail : SCORES.wall;
}

/** Whether most of the row at `y` between the sides of `bounds` differs from the wall beside it. */
function isGlassRow(
  pixels: PixelBuffer,
  bounds: Rectangle,
  y: number,
): boolean {
  const [leftWall, rightWall] = [
    bounds.x - WALL_DISTANCE,
    bounds.x + bounds.width + WALL_DISTANCE,
  ].map(x => samplePhoto(pixels, { x, y }));
  const [colors] = sampleGrid(GRID_SIZE, 1, fraction =>
    samplePhoto(pixels, { x: bounds.x + fraction * bounds.width, y }),
  );
  const glassColors = colors.filter(color =>
    isGlass(color, leftWall, rightWall),
  );
  return glassColors.length > MIN_GLASS_ROW_SHARE * GRID_SIZE;
}

/** The highlights are often only the sky, so the window continues above and below them. */
function extendVertically(pixels: PixelBuffer, bounds: Rectangle): Rectangle {
  const step = 1 / GRID_SIZE;
  let top = bounds.y;
  let bottom = bounds.y + bounds.height;
  while (top > CEILING_Y && isGlassRow(pixels, bounds, top - step / 2)) {
    top -= step;
  }
  while (bottom < FLOOR_Y && isGlassRow(pixels, bounds, bottom + step / 2)) {
    bottom += step;
  }
  return { ...bounds, y: top, height: bottom - top };
}

function addOverlap({ x, y, width, height }: Rectangle): Rectangle {
  const left = Math.max(x - SIDE_OVERLAP * width, PHOTO_MARGIN);
  const right = Math.min(x + (1 + SIDE_OVERLAP) * width, 1 - PHOTO_MARGIN);
  const top = Math.max(y - TOP_OVERLAP * height, PHOTO_MARGIN);
  const bottom = y + (1 + BOTTOM_OVERLAP) * height;
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function createCurtainCorners(pixels: PixelBuffer, bounds: Rectangle): Quad {
  const perspective = estimatePerspective(pixels, bounds);
  const frontalCorners = createRectangleQuad(addOverlap(bounds));
  const corners = mapQuad(frontalCorners, corner => {
    const { x, y } = applyPerspective(corner, perspective, bounds);
    return { x, y: clamp(y, PHOTO_MARGIN, 1 - PHOTO_MARGIN) };
  });
  return isValidQuad(corners) ? corners : frontalCorners;
}

/**
 * Returns the corners of a curtain over the most evident window outside `coveredAreas`, or
 * undefined when the photo shows none.
 */
export function detectWindow(
  pixels: PixelBuffer,
  coveredAreas: readonly Quad[],
): Quad | undefined {
  const cells = sampleGrid(GRID_SIZE, GRID_SIZE, (x, y) =>
    measureCell(pixels, { x, y }),
  );
  const peaks = cells.flat().map(cell => cell.peak);
  const highlightLevel = clamp(
    getMedian(peaks) + HIGHLIGHT_ABOVE_WALL,
    MIN_HIGHLIGHT_LEVEL,
    MAX_HIGHLIGHT_LEVEL,
  );
  const scores = cells.map(row =>
    row.map(cell =>
      coveredAreas.some(area => containsPoint(area, cell.center))
        ? SCORES.wall
        : scoreCell(cell, highlightLevel),
    ),
  );

  const highlights = findMaximumSumRectangle(scores);
  const bounds = extendVertically(pixels, highlights.bounds);
  const isEvident =
    highlights.sum >= MIN_WINDOW_SCORE &&
    bounds.width >= MIN_WINDOW_WIDTH &&
    bounds.height >= MIN_WINDOW_HEIGHT;
  return isEvident ? createCurtainCorners(pixels, bounds) : undefined;
}

import { clamp, type Point } from '../../../domain/geometry';
import {
  getLogRatio,
  getLuminance,
  getMedianColor,
  getWarmth,
  readLinearColor,
  type LinearColor,
} from '../../linearColor';
import { getMedian, getPercentile } from '../../percentile';
import type { PixelBuffer } from '../../scene';
import { getSamplePoints, isCovered } from './coverage';

export interface SurfaceStatistics {
  /** The median colour of the old surface. */
  surfaceColor: LinearColor;
  /** The contrast of fine detail in the plainest quarter of the old surface. */
  patternEnergy: number;
  /** The luminance of the lightest surfaces in the photo that are not clipped. */
  whiteLevel: number;
  /** The warmth of the light, nearly neutral surfaces around the old surface. */
  roomWarmth: number;
  /** From -1, when the left of the surface is brighter, to 1. */
  lightSide: number;
}

const CLIPPED_LEVEL = 0.95;
const WHITE_PERCENTILE = 0.95;
const LIGHT_SURFACE_PERCENTILE = 0.7;
/** The log chroma at which a colour's weight as a neutral falls to 1/e. */
const NEUTRAL_CHROMA = 0.25;

const DETAIL_RADIUS_PX = 3;
const BLOCK_SIZE_PX = 16;
const MIN_BLOCK_SAMPLE_COUNT = 8;
const PLAIN_BLOCK_PERCENTILE = 0.25;

/** The log luminance ratio of the two halves at which the light is fully from one side. */
const FULL_SIDE_LIGHT_CONTRAST = 0.1;

function measureWarmth(colors: readonly LinearColor[]): number {
  const threshold = getPercentile(
    colors.map(getLuminance),
    LIGHT_SURFACE_PERCENTILE,
  );
  let weightedSum = 0;
  let totalWeight = Number.EPSILON;
  for (const color of colors.filter(item => getLuminance(item) >= threshold)) {
    const [red, green, blue] = color;
    const chroma = Math.hypot(
      getLogRatio(red, green),
      getLogRatio(blue, green),
    );
    const weight = Math.exp(-chroma / NEUTRAL_CHROMA);
    weightedSum += weight * getWarmth(color);
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

function measurePatternEnergy(
  photo: PixelBuffer,
  coverage: PixelBuffer,
  surfacePoints: readonly Point[],
): number {
  const readLuminance = ({ x, y }: Point) =>
    getLuminance(readLinearColor(photo, x, y));
  const blocks = new Map<number, { sum: number; count: number }>();
  for (const point of surfacePoints) {
    const before = {
      x: point.x - DETAIL_RADIUS_PX,
      y: point.y - DETAIL_RADIUS_PX,
    };
    const after = {
      x: point.x + DETAIL_RADIUS_PX,
      y: point.y + DETAIL_RADIUS_PX,
    };
    if (isCovered(coverage, before) && isCovered(coverage, after)) {
      const luminance = readLuminance(point);
      const curvature =
        getLogRatio(luminance, readLuminance(before)) +
        getLogRatio(luminance, readLuminance(after));
      const blockId =
        Math.floor(point.y / BLOCK_SIZE_PX) * photo.width +
        Math.floor(point.x / BLOCK_SIZE_PX);
      const { sum, count } = blocks.get(blockId) ?? { sum: 0, count: 0 };
      blocks.set(blockId, {
        sum: sum + Math.abs(curvature) / 2,
        count: count + 1,
      });
    }
  }
  const energies = [...blocks.values()]
    .filter(({ count }) => count >= MIN_BLOCK_SAMPLE_COUNT)
    .map(({ sum, count }) => sum / count);
  return getPercentile(energies, PLAIN_BLOCK_PERCENTILE);
}

/** `colors` are in order from left to right. */
function measureLightSide(colors: readonly LinearColor[]): number {
  const luminances = colors.map(getLuminance);
  const middleIndex = luminances.length / 2;
  const sideContrast = getLogRatio(
    getMedian(luminances.slice(middleIndex)),
    getMedian(luminances.slice(0, middleIndex)),
  );
  return clamp(sideContrast / FULL_SIDE_LIGHT_CONTRAST, -1, 1);
}

/** `photo` and `coverage` have the same size, at most 480 pixels on the long edge. */
export function measureSurface(
  photo: PixelBuffer,
  coverage: PixelBuffer,
): SurfaceStatistics {
  const readColor = ({ x, y }: Point) => readLinearColor(photo, x, y);
  const isUnclipped = (color: LinearColor) =>
    Math.max(...color) < CLIPPED_LEVEL;

  const points = getSamplePoints(photo);
  const surfacePoints = points.filter(point => isCovered(coverage, point));
  const surfaceColors = surfacePoints.map(readColor);
  const otherColors = points
    .filter(point => !isCovered(coverage, point))
    .map(readColor);
  const luminances = [...surfaceColors, ...otherColors]
    .filter(isUnclipped)
    .map(getLuminance);

  return {
    // An outline outside the photo covers nothing until it is dragged in.
    surfaceColor: getMedianColor(
      surfaceColors.length > 0 ? surfaceColors : otherColors,
    ),
    patternEnergy: measurePatternEnergy(photo, coverage, surfacePoints),
    whiteLevel: getPercentile(luminances, WHITE_PERCENTILE),
    roomWarmth: measureWarmth(otherColors.filter(isUnclipped)),
    lightSide: measureLightSide(surfaceColors),
  };
}

import {
  calculateDistance,
  clamp,
  interpolatePoints,
  toPixelPoint,
  type Point,
} from '../../../domain/geometry';
import type { PhotoPoint } from '../../../domain/records';
import type { PixelBuffer } from '../../scene';
import {
  createColor,
  getLogRatio,
  getLuminance,
  getMedianColor,
  getWarmth,
  readLinearColor,
  type LinearColor,
} from '../../linearColor';
import { getSamplePoints, isCovered, isInsideImage } from './coverage';
import { getMedian, getPercentile } from '../../percentile';

export interface SurfaceStatistics {
  /** The median colour of the old surface. */
  surfaceColor: LinearColor;
  /** The contrast of fine detail in the plainest quarter of the old surface. */
  patternEnergy: number;
  /** The luminance of the lightest surfaces in the photo that are not clipped. */
  whiteLevel: number;
  /** The warmth of the light, nearly neutral surfaces around the old surface. */
  roomWarmth: number;
  /** The colour just outside the outline divided by the colour just inside. Null when too little of the outline is in view. */
  edgeContrast: LinearColor | null;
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

/** Clears a cornice's shadow and a corner that is dragged a little out. */
const EDGE_OFFSET_PX = 10;
const EDGE_SPACING_PX = 4;
const MIN_EDGE_SAMPLE_COUNT = 10;
const MAX_SAMPLES_PER_EDGE = 500;
/** Stray light in the lens, in linear units. */
export const BLACK_LEVEL = 0.004;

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
  return getPercentile(energies, 0.25);
}

interface EdgeSample {
  inside: Point;
  outside: Point;
  isOnTopEdge: boolean;
}

function getEdgeSamples(start: Point, end: Point): EdgeSample[] {
  const lengthPx = calculateDistance(start, end);
  // The outline is clockwise, so this points outward.
  const normal = {
    x: (end.y - start.y) / lengthPx,
    y: (start.x - end.x) / lengthPx,
  };
  const sampleCount = Math.min(
    Math.floor(lengthPx / EDGE_SPACING_PX),
    MAX_SAMPLES_PER_EDGE,
  );
  return Array.from({ length: sampleCount }, (_value, index) => {
    const { x, y } = interpolatePoints(start, end, (index + 0.5) / sampleCount);
    const getOffsetPoint = (offsetPx: number) => ({
      x: Math.floor(x + offsetPx * normal.x),
      y: Math.floor(y + offsetPx * normal.y),
    });
    return {
      inside: getOffsetPoint(-EDGE_OFFSET_PX),
      outside: getOffsetPoint(EDGE_OFFSET_PX),
      isOnTopEdge: normal.y < -0.5,
    };
  });
}

function measureEdgeContrast(
  photo: PixelBuffer,
  coverage: PixelBuffer,
  outline: readonly PhotoPoint[],
): LinearColor | null {
  const vertices = outline.map(point => toPixelPoint(point, photo));
  const samples = vertices
    .flatMap((start, index) =>
      getEdgeSamples(start, vertices[(index + 1) % vertices.length]),
    )
    .filter(
      ({ inside, outside }) =>
        isCovered(coverage, inside) && isInsideImage(photo, outside),
    );

  function getContrast({ inside, outside }: EdgeSample): LinearColor {
    const insideColor = readLinearColor(photo, inside.x, inside.y);
    const outsideColor = readLinearColor(photo, outside.x, outside.y);
    return createColor(
      channel =>
        (outsideColor[channel] + BLACK_LEVEL) /
        (insideColor[channel] + BLACK_LEVEL),
    );
  }

  // Where the side walls share the old colour, only the ceiling is white, so the lighter group wins.
  const contrasts = [samples, samples.filter(sample => sample.isOnTopEdge)]
    .filter(group => group.length >= MIN_EDGE_SAMPLE_COUNT)
    .map(group => getMedianColor(group.map(getContrast)))
    .sort((first, second) => getLuminance(second) - getLuminance(first));
  return contrasts[0] ?? null;
}

/** `photo` and `coverage` have the same size, at most 480 pixels on the long edge. */
export function measureSurface(
  photo: PixelBuffer,
  coverage: PixelBuffer,
  outline: readonly PhotoPoint[],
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

  const middleIndex = surfaceColors.length / 2;
  const sideContrast = getLogRatio(
    getMedian(surfaceColors.slice(middleIndex).map(getLuminance)),
    getMedian(surfaceColors.slice(0, middleIndex).map(getLuminance)),
  );

  return {
    // An outline outside the photo covers nothing until it is dragged in.
    surfaceColor: getMedianColor(
      surfaceColors.length > 0 ? surfaceColors : otherColors,
    ),
    patternEnergy: measurePatternEnergy(photo, coverage, surfacePoints),
    whiteLevel: getPercentile(luminances, WHITE_PERCENTILE),
    roomWarmth: measureWarmth(otherColors.filter(isUnclipped)),
    edgeContrast: measureEdgeContrast(photo, coverage, outline),
    lightSide: clamp(sideContrast / FULL_SIDE_LIGHT_CONTRAST, -1, 1),
  };
}

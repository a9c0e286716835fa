import type { Point } from '../../../domain/geometry';
import {
  createColor,
  getMedianColor,
  readLinearColor,
  scaleColor,
  type LinearColor,
} from '../../linearColor';
import { getMedian, getPercentile } from '../../percentile';
import type { PixelBuffer } from '../../scene';
import { getOffsetPixel, type BoundaryPoint } from './boundary';
import { isInsideImage } from './coverage';

export interface ContrastSource {
  photo: PixelBuffer;
  /** Returns the old surface's colour at a pixel, without its grain or print. */
  readSurfaceColor(pixel: Point): LinearColor;
}

export interface BoundaryContrast {
  /** The median of the colour outside the boundary divided by the colour inside. */
  ratio: LinearColor;
  /** The upper quartile of that ratio's green channel divided by the lower quartile. */
  spread: number;
}

/** Stray light in the lens, in linear units. */
export const BLACK_LEVEL = 0.001;
/** Clears the pixels that mix the two surfaces. */
const INSIDE_OFFSET_PX = 2;
const MIN_SAMPLE_COUNT = 10;

/** Compares the surface with the photo at `offsetPx` outside it. Returns null when too few points are in view. */
export function measureBoundaryContrast(
  { photo, readSurfaceColor }: ContrastSource,
  boundary: readonly BoundaryPoint[],
  offsetPx: number,
): BoundaryContrast | null {
  const ratios: LinearColor[] = [];
  for (const point of boundary) {
    const inside = getOffsetPixel(point, -INSIDE_OFFSET_PX);
    const outside = getOffsetPixel(point, offsetPx);
    if (isInsideImage(photo, inside) && isInsideImage(photo, outside)) {
      const insideColor = readSurfaceColor(inside);
      const outsideColor = readLinearColor(photo, outside.x, outside.y);
      ratios.push(
        createColor(
          channel =>
            (outsideColor[channel] + BLACK_LEVEL) /
            (insideColor[channel] + BLACK_LEVEL),
        ),
      );
    }
  }
  if (ratios.length < MIN_SAMPLE_COUNT) {
    return null;
  }

  // Brightness varies far more than chroma, so a median of each channel would add a false tint.
  const levels = ratios.map(([, green]) => green);
  const chroma = getMedianColor(
    ratios.map((ratio, index) => scaleColor(ratio, 1 / levels[index])),
  );
  return {
    ratio: scaleColor(chroma, getMedian(levels)),
    spread: getPercentile(levels, 0.75) / getPercentile(levels, 0.25),
  };
}

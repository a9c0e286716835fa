import { clamp, type Point } from '../../../domain/geometry';
import {
  getLuminance,
  getMedianColor,
  scaleToLuminance,
  type LinearColor,
} from '../../linearColor';
import type { PixelBuffer } from '../../scene';
import { getSamplePoints, isCovered } from './coverage';
import { MAX_LUMINANCE_CODE, MIN_LUMINANCE_CODE } from './shadingShaders';

/** A pixel of a shading map, as `SHADING_ENCODING` defines it. Each code is from 0 to 1. */
type Shading = [number, number, number];

const NEUTRAL_SHADING: Shading = [0.5, 0.5, 0.5];

export function readShading(
  { data, width }: PixelBuffer,
  { x, y }: Point,
): Shading {
  const offset = (y * width + x) * 4;
  return [data[offset] / 255, data[offset + 1] / 255, data[offset + 2] / 255];
}

/** Returns the old surface's colour where its shading map, made for `surfaceColor`, holds `shading`. */
export function decodeShading(
  [luminanceCode, redCode, blueCode]: Shading,
  surfaceColor: LinearColor,
): LinearColor {
  const [red, green, blue] = surfaceColor;
  const code = clamp(luminanceCode, MIN_LUMINANCE_CODE, MAX_LUMINANCE_CODE);
  return scaleToLuminance(
    [red * Math.exp(2 * redCode - 1), green, blue * Math.exp(2 * blueCode - 1)],
    getLuminance(surfaceColor) * Math.sqrt(code / (1 - code)),
  );
}

/** Smoothing moves the median of a patterned surface away from 0.5. */
export function measureMedianShading(
  shadingMap: PixelBuffer,
  coverage: PixelBuffer,
): Shading {
  const samples = getSamplePoints(coverage)
    .filter(point => isCovered(coverage, point))
    .map(point => readShading(shadingMap, point));
  return samples.length > 0 ? getMedianColor(samples) : NEUTRAL_SHADING;
}

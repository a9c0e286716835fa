import type { PixelBuffer } from '../scene';
import { yieldToEventLoop } from '../yieldToEventLoop';

/** The fraction of the swatch that is cross-faded with its continuation one period later. */
export const OVERLAP_FRACTION = 0.12;
const MIN_PERIOD_FRACTION = 0.44;
const MAX_PERIOD_FRACTION = 0.86;
/** Between shifts that match about equally, the longer one keeps more of the sample. */
const LENGTH_PREFERENCE = 0.15;
/** A strip is sampled at most this many times along the swatch's long edge. */
const MAX_SAMPLES_PER_EDGE = 192;
const SHIFTS_PER_YIELD = 8;

export type Axis = 'width' | 'height';

export interface Period {
  lengthPx: number;
  /** From -1 to 1: how well the swatch matches itself after `lengthPx`. */
  correlation: number;
}

function getBrightness(data: Uint8Array, offset: number): number {
  return data[offset] + 2 * data[offset + 1] + data[offset + 2];
}

/** Returns the Pearson correlation of the first strip along `axis` with the strip `shiftPx` later. */
function correlateStrips(
  pixels: PixelBuffer,
  axis: Axis,
  shiftPx: number,
): number {
  const { data, width, height } = pixels;
  const strip = {
    width,
    height,
    [axis]: Math.floor(OVERLAP_FRACTION * pixels[axis]),
  };
  const stridePx = Math.ceil(Math.max(width, height) / MAX_SAMPLES_PER_EDGE);
  const shiftOffset = 4 * shiftPx * (axis === 'width' ? 1 : width);
  let count = 0;
  let firstSum = 0;
  let secondSum = 0;
  let firstSquareSum = 0;
  let secondSquareSum = 0;
  let productSum = 0;
  for (let y = 0; y < strip.height; y += stridePx) {
    for (let x = 0; x < strip.width; x += stridePx) {
      const offset = 4 * (y * width + x);
      const first = getBrightness(data, offset);
      const second = getBrightness(data, offset + shiftOffset);
      count++;
      firstSum += first;
      secondSum += second;
      firstSquareSum += first * first;
      secondSquareSum += second * second;
      productSum += first * second;
    }
  }
  const varianceProduct =
    (count * firstSquareSum - firstSum ** 2) *
    (count * secondSquareSum - secondSum ** 2);
  return varianceProduct > 0
    ? (count * productSum - firstSum * secondSum) / Math.sqrt(varianceProduct)
    : 0;
}

async function findBestShift(
  pixels: PixelBuffer,
  axis: Axis,
  minFraction: number,
  maxFraction: number,
): Promise<Period> {
  const sizePx = pixels[axis];
  const minShiftPx = Math.ceil(minFraction * sizePx);
  let bestPeriod = { lengthPx: minShiftPx, correlation: 0 };
  let bestScore = -Infinity;
  for (let shiftPx = minShiftPx; shiftPx <= maxFraction * sizePx; shiftPx++) {
    const correlation = correlateStrips(pixels, axis, shiftPx);
    const score = correlation + (LENGTH_PREFERENCE * shiftPx) / sizePx;
    if (score > bestScore) {
      bestScore = score;
      bestPeriod = { lengthPx: shiftPx, correlation };
    }
    if (shiftPx % SHIFTS_PER_YIELD === 0) {
      await yieldToEventLoop();
    }
  }
  return bestPeriod;
}

/** Finds where the swatch repeats along `axis`: in `coarsePixels`, then to the pixel in `pixels`. */
export async function findPeriod(
  pixels: PixelBuffer,
  coarsePixels: PixelBuffer,
  axis: Axis,
): Promise<Period> {
  const { lengthPx } = await findBestShift(
    coarsePixels,
    axis,
    MIN_PERIOD_FRACTION,
    MAX_PERIOD_FRACTION,
  );
  return findBestShift(
    pixels,
    axis,
    (lengthPx - 1) / coarsePixels[axis],
    Math.min(MAX_PERIOD_FRACTION, (lengthPx + 1) / coarsePixels[axis]),
  );
}

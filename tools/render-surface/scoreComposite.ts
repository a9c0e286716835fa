import { differenceCiede2000, lrgb, type Lrgb } from 'culori';
import sharp from 'sharp';
import type { PixelBuffer } from '../../src/rendering/scene';

/** A binomial kernel with a sigma of 1.22 pixels, which hides the path tracer's noise. */
const BLUR_KERNEL = [1, 6, 15, 20, 15, 6, 1].map(weight => weight / 64);
const BLUR_RADIUS_PX = 3;
/** Exceeds the blur's radius, so that no pixel outside the mask contributes. */
const EROSION_RADIUS_PX = 4;
const MIN_MASK_VALUE = 250;

const LINEAR_VALUES = Array.from(
  { length: 256 },
  (_value, byte) => lrgb({ mode: 'rgb', r: byte / 255, g: 0, b: 0 }).r,
);

async function decodeImage(bytes: Uint8Array): Promise<PixelBuffer> {
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function readBlurredColor(
  { data, width }: PixelBuffer,
  x: number,
  y: number,
): Lrgb {
  const color: Lrgb = { mode: 'lrgb', r: 0, g: 0, b: 0 };
  BLUR_KERNEL.forEach((rowWeight, row) =>
    BLUR_KERNEL.forEach((columnWeight, column) => {
      const offset =
        ((y + row - BLUR_RADIUS_PX) * width + x + column - BLUR_RADIUS_PX) * 4;
      const weight = rowWeight * columnWeight;
      color.r += weight * LINEAR_VALUES[data[offset]];
      color.g += weight * LINEAR_VALUES[data[offset + 1]];
      color.b += weight * LINEAR_VALUES[data[offset + 2]];
    }),
  );
  return color;
}

function isInsideErodedMask(
  { data, width }: PixelBuffer,
  x: number,
  y: number,
): boolean {
  for (let row = y - EROSION_RADIUS_PX; row <= y + EROSION_RADIUS_PX; row++) {
    for (
      let column = x - EROSION_RADIUS_PX;
      column <= x + EROSION_RADIUS_PX;
      column++
    ) {
      if (data[(row * width + column) * 4] < MIN_MASK_VALUE) {
        return false;
      }
    }
  }
  return true;
}

/** Three PNG files of one size. */
interface ScoreInput {
  actual: Uint8Array;
  expected: Uint8Array;
  surfaceMask: Uint8Array;
}

/** Returns the mean CIEDE2000 difference between `actual` and `expected` on the surface. */
export async function scoreComposite(input: ScoreInput): Promise<number> {
  const actual = await decodeImage(input.actual);
  const expected = await decodeImage(input.expected);
  const mask = await decodeImage(input.surfaceMask);
  const calculateDifference = differenceCiede2000();

  let differenceSum = 0;
  let pixelCount = 0;
  for (let y = EROSION_RADIUS_PX; y < mask.height - EROSION_RADIUS_PX; y++) {
    for (let x = EROSION_RADIUS_PX; x < mask.width - EROSION_RADIUS_PX; x++) {
      if (isInsideErodedMask(mask, x, y)) {
        differenceSum += calculateDifference(
          readBlurredColor(expected, x, y),
          readBlurredColor(actual, x, y),
        );
        pixelCount++;
      }
    }
  }
  return differenceSum / pixelCount;
}

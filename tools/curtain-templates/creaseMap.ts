/** Tileable surface detail for every fabric. The renderer repeats it every 1.1 × 1.55 m. */
import { createRgbImage, MAX_BYTE, type RgbImage } from './encoding/rgbImage';
import { createTileableNoise } from './math/noise';
import { smoothstep } from './math/scalar';

const SIZE_PX = 512;
// The standard deviation of each channel, to which the shader's gains are tuned.
const CREASE_DEVIATION = 0.166;
const PILE_DEVIATION = 0.21;
const THREAD_DEVIATION = 0.168;

// Relative heights.
const UNDULATION_HEIGHT = 0.9;
const WRINKLE_HEIGHT = 0.45;
const GRAIN_HEIGHT = 0.06;
const LONG_CREASE_DEPTH = 0.4;
const SHORT_CREASE_DEPTH = 0.16;
/** The value of the patch noise at which sharp creases reach their full depth. */
const FULL_PATCH_LEVEL = 0.35;
const WEFT_TO_WARP_CONTRAST = 0.83;

const sampleUndulation = createTileableNoise('undulation', 6, 7);
const sampleWrinkle = createTileableNoise('wrinkle', 15, 11);
const sampleGrain = createTileableNoise('grain', 37, 53);
const sampleLongCrease = createTileableNoise('long crease', 6, 11);
const sampleShortCrease = createTileableNoise('short crease', 11, 24);
const samplePatch = createTileableNoise('crease patch', 5, 6);
const samplePile = createTileableNoise('pile', 9, 46);
const sampleWarp = createTileableNoise('warp', 170, 9);
const sampleWeft = createTileableNoise('weft', 14, 190);

/** The absolute value of noise has V-shaped valleys, which read as pressed-in creases. */
function calculateClothHeight(u: number, v: number): number {
  const patch = samplePatch(u, v);
  const longCreaseWeight = smoothstep(0, FULL_PATCH_LEVEL, patch);
  const shortCreaseWeight = smoothstep(0, FULL_PATCH_LEVEL, -patch);
  return (
    UNDULATION_HEIGHT * sampleUndulation(u + v, v) +
    WRINKLE_HEIGHT * sampleWrinkle(u, v) +
    GRAIN_HEIGHT * sampleGrain(u, v) +
    LONG_CREASE_DEPTH *
      longCreaseWeight *
      Math.abs(sampleLongCrease(u, u + v)) +
    SHORT_CREASE_DEPTH * shortCreaseWeight * Math.abs(sampleShortCrease(u, v))
  );
}

function calculateThreadShade(u: number, v: number): number {
  return sampleWarp(u, v) + WEFT_TO_WARP_CONTRAST * sampleWeft(u, v);
}

function sampleTile(
  sampleField: (u: number, v: number) => number,
): Float64Array {
  return new Float64Array(SIZE_PX * SIZE_PX).map((_, index) =>
    sampleField(
      (index % SIZE_PX) / SIZE_PX,
      Math.floor(index / SIZE_PX) / SIZE_PX,
    ),
  );
}

/** The slope toward the bottom right, which is the shading under a light at the top left. */
function calculateDiagonalSlopes(heights: Float64Array): Float64Array {
  return heights.map((height, index) => {
    const nextColumn = (index + 1) % SIZE_PX;
    const nextRow = (Math.floor(index / SIZE_PX) + 1) % SIZE_PX;
    return heights[nextRow * SIZE_PX + nextColumn] - height;
  });
}

/** Scales zero-mean values to the standard deviation `deviation`, centred on mid-grey. */
function scaleToBytes(values: Float64Array, deviation: number): Float64Array {
  const squareSum = values.reduce((sum, value) => sum + value * value, 0);
  const gain = deviation / Math.sqrt(squareSum / values.length);
  return values.map(value => MAX_BYTE * (0.5 + gain * value));
}

export function createCreaseMap(): RgbImage {
  const slopes = calculateDiagonalSlopes(sampleTile(calculateClothHeight));
  const creases = scaleToBytes(slopes, CREASE_DEVIATION);
  const pile = scaleToBytes(sampleTile(samplePile), PILE_DEVIATION);
  const threads = scaleToBytes(
    sampleTile(calculateThreadShade),
    THREAD_DEVIATION,
  );
  return createRgbImage({ widthPx: SIZE_PX, heightPx: SIZE_PX }, index => [
    creases[index],
    pile[index],
    threads[index],
  ]);
}

import type { PixelBuffer } from '../../scene';
import { getMedian } from '../../surface/lighting/percentile';
import type { ChunkedTask } from '../ChunkedTask';

/** Keeps the logarithm of a dark channel from amplifying noise. */
export const LOG_OFFSET = 0.02;
export const LINEAR_VALUES = Float32Array.from(
  { length: 256 },
  (_value, byte) => (byte / 255) ** 2.2,
);
const LOG_VALUES = LINEAR_VALUES.map(value => Math.log(value + LOG_OFFSET));

/** Light hardly changes the tint, so a change of tint is strong evidence of another material. */
const TINT_WEIGHT = 6;
const MIN_NOISE = 0.002;
const MIN_SMOOTHNESS_LIMIT = 0.035;
const MAX_SMOOTHNESS_LIMIT = 0.09;
const MAX_SAMPLE_COUNT = 1500;

/** Logarithmic colour coordinates, in which a shadow changes little but the luma. */
interface LogColors {
  luma: Float32Array;
  /** ln(red / blue): the axis from daylight to lamplight. */
  warmth: Float32Array;
  /** The axis from magenta to green. */
  tint: Float32Array;
}

/** The pixels to segment, each linked to its four neighbours. A pixel is its row-major index. */
export interface PixelGraph extends LogColors {
  pixels: PixelBuffer;
  pixelCount: number;
  /** Excludes the image's outermost pixels, so every neighbour of a member is a valid index. */
  indices: number[];
  isInside: Uint8Array;
  neighborOffsets: number[];
  /** The largest edge between a pixel and its neighbours. */
  roughness: Float32Array;
  /** The median edge. */
  noise: number;
  task: ChunkedTask;
}

export function calculateLuma(
  logRed: number,
  logGreen: number,
  logBlue: number,
): number {
  return (logRed + 2 * logGreen + logBlue) / 4;
}

export function calculateTint(
  logRed: number,
  logGreen: number,
  logBlue: number,
): number {
  return logGreen - 0.58 * logRed - 0.42 * logBlue;
}

/** Returns the colour distance between two pixels. */
export function measureEdge(
  { luma, warmth, tint }: LogColors,
  first: number,
  second: number,
): number {
  const lumaStep = luma[first] - luma[second];
  const warmthStep = warmth[first] - warmth[second];
  const tintStep = tint[first] - tint[second];
  return Math.sqrt(
    lumaStep * lumaStep +
      warmthStep * warmthStep +
      TINT_WEIGHT * tintStep * tintStep,
  );
}

/** Returns evenly spaced members of `indices`, few enough to process without yielding. */
export function samplePixels(indices: readonly number[]): number[] {
  const count = Math.min(indices.length, MAX_SAMPLE_COUNT);
  return Array.from(
    { length: count },
    (_value, position) =>
      indices[Math.floor((position * indices.length) / count)],
  );
}

/** Averages `getValue` over a sample of `indices`. A boolean counts as 0 or 1. */
export function estimateMean(
  indices: readonly number[],
  getValue: (index: number) => number | boolean,
): number {
  const samples = samplePixels(indices);
  const sum = samples.reduce(
    (total, index) => total + Number(getValue(index)),
    0,
  );
  return sum / Math.max(1, samples.length);
}

async function listInteriorPixels(
  { width, height }: PixelBuffer,
  task: ChunkedTask,
  isIncluded: (index: number) => boolean,
): Promise<number[]> {
  const indices: number[] = [];
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      if (isIncluded(index)) {
        indices.push(index);
      }
    }
    await task.yieldIfDue();
  }
  return indices;
}

export async function createPixelGraph(
  pixels: PixelBuffer,
  task: ChunkedTask,
  isIncluded: (index: number) => boolean = () => true,
): Promise<PixelGraph> {
  const { data, width, height } = pixels;
  const pixelCount = width * height;
  const indices = await listInteriorPixels(pixels, task, isIncluded);
  const isInside = new Uint8Array(pixelCount);
  const roughness = new Float32Array(pixelCount);
  const colors = {
    luma: new Float32Array(pixelCount),
    warmth: new Float32Array(pixelCount),
    tint: new Float32Array(pixelCount),
  };

  function linkPixels(index: number, neighbor: number): void {
    if (isInside[neighbor]) {
      const edge = measureEdge(colors, index, neighbor);
      roughness[index] = Math.max(roughness[index], edge);
      roughness[neighbor] = Math.max(roughness[neighbor], edge);
    }
  }

  await task.forEach(indices, index => {
    const red = LOG_VALUES[data[4 * index]];
    const green = LOG_VALUES[data[4 * index + 1]];
    const blue = LOG_VALUES[data[4 * index + 2]];
    colors.luma[index] = calculateLuma(red, green, blue);
    colors.warmth[index] = red - blue;
    colors.tint[index] = calculateTint(red, green, blue);
    isInside[index] = 1;
    linkPixels(index, index - 1);
    linkPixels(index, index - width);
  });

  const sampledEdges = samplePixels(indices).flatMap(index =>
    [index + 1, index + width]
      .filter(neighbor => isInside[neighbor])
      .map(neighbor => measureEdge(colors, index, neighbor)),
  );
  return {
    ...colors,
    pixels,
    pixelCount,
    indices,
    isInside,
    neighborOffsets: [1, width, -1, -width],
    roughness,
    noise: Math.max(MIN_NOISE, getMedian(sampledEdges)),
    task,
  };
}

/** Returns the greatest roughness of a pixel that has no edge beside it. */
export function getSmoothnessLimit({ noise }: PixelGraph): number {
  return Math.min(MIN_SMOOTHNESS_LIMIT + 2 * noise, MAX_SMOOTHNESS_LIMIT);
}

/** Whether one of the four neighbours of `index` has `value` in `values`. */
export function hasNeighborWithValue(
  { pixels: { width } }: PixelGraph,
  values: Uint8Array,
  index: number,
  value: number,
): boolean {
  return (
    values[index - 1] === value ||
    values[index + 1] === value ||
    values[index - width] === value ||
    values[index + width] === value
  );
}

export function isOnBorder(graph: PixelGraph, index: number): boolean {
  return hasNeighborWithValue(graph, graph.isInside, index, 0);
}

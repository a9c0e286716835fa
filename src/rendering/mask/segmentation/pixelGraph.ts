import type { PixelBuffer } from '../../scene';
import { getMedian } from '../../percentile';
import type { ChunkedTask } from '../ChunkedTask';
import {
  calculateLuma,
  calculateTint,
  LOG_OFFSET,
  TINT_WEIGHT,
  type LogColor,
} from './logColor';
import { sampleItems } from './statistics';

export const LINEAR_VALUES = Float32Array.from(
  { length: 256 },
  (_value, byte) => (byte / 255) ** 2.2,
);

const MIN_NOISE = 0.002;

/** The `LogColor` of each pixel. */
type LogColors = Record<keyof LogColor, Float32Array>;

/** The pixels to segment, each linked to its four neighbours. A pixel is its row-major index. */
export interface PixelGraph extends LogColors {
  pixels: PixelBuffer;
  pixelCount: number;
  /** Excludes the image's outermost pixels, so every neighbour of a member is a valid index. */
  indices: number[];
  isInside: Uint8Array;
  neighborOffsets: number[];
  /** The colour distance to the next pixel in the row and in the column, or 0 if that is outside. */
  rightEdges: Float32Array;
  downEdges: Float32Array;
  /** The median edge. */
  noise: number;
  logOffset: number;
  task: ChunkedTask;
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
  logOffset = LOG_OFFSET,
): Promise<PixelGraph> {
  const { data, width, height } = pixels;
  const pixelCount = width * height;
  const indices = await listInteriorPixels(pixels, task, isIncluded);
  const logValues = LINEAR_VALUES.map(value => Math.log(value + logOffset));
  const isInside = new Uint8Array(pixelCount);
  const rightEdges = new Float32Array(pixelCount);
  const downEdges = new Float32Array(pixelCount);
  const colors = {
    luma: new Float32Array(pixelCount),
    warmth: new Float32Array(pixelCount),
    tint: new Float32Array(pixelCount),
  };

  await task.forEach(indices, index => {
    const red = logValues[data[4 * index]];
    const green = logValues[data[4 * index + 1]];
    const blue = logValues[data[4 * index + 2]];
    colors.luma[index] = calculateLuma(red, green, blue);
    colors.warmth[index] = red - blue;
    colors.tint[index] = calculateTint(red, green, blue);
    isInside[index] = 1;
    if (isInside[index - 1]) {
      rightEdges[index - 1] = measureEdge(colors, index - 1, index);
    }
    if (isInside[index - width]) {
      downEdges[index - width] = measureEdge(colors, index - width, index);
    }
  });

  const sampledEdges = sampleItems(indices).flatMap(index =>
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
    rightEdges,
    downEdges,
    noise: Math.max(MIN_NOISE, getMedian(sampledEdges)),
    logOffset,
    task,
  };
}

/** Returns the largest edge between a pixel and its neighbours. */
export function getRoughness(
  { rightEdges, downEdges, pixels: { width } }: PixelGraph,
  index: number,
): number {
  return Math.max(
    rightEdges[index],
    rightEdges[index - 1],
    downEdges[index],
    downEdges[index - width],
  );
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

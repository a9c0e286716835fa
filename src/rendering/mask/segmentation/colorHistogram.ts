import { clamp } from '../../../domain/geometry';
import { BACKGROUND, createSeeds, FOREGROUND, type Seeds } from './labels';
import { LOG_OFFSET } from './logColor';
import type { PixelGraph } from './pixelGraph';

const TINT_AXIS = { minimum: -0.48, binSize: 0.04, binCount: 24, stride: 1 };
const WARMTH_AXIS = {
  minimum: -1.625,
  binSize: 0.125,
  binCount: 32,
  stride: 24,
};
const LUMA_AXIS = {
  minimum: Math.log(LOG_OFFSET),
  binSize: 0.25,
  binCount: 16,
  stride: 24 * 32,
};
const BIN_COUNT = LUMA_AXIS.stride * LUMA_AXIS.binCount;
const ALL_BINS = Uint16Array.from({ length: BIN_COUNT }, (_value, bin) => bin);

/** A colour that neither sample contains is more likely an object than the background. */
const FOREGROUND_PRIOR = 1e-4;
const BACKGROUND_PRIOR = 3e-5;
const MIN_FOREGROUND_SEED_PROBABILITY = 0.9;
const MAX_BACKGROUND_SEED_PROBABILITY = 0.12;

type Axis = typeof TINT_AXIS;

/** A distance in bins along each colour axis. */
export interface BinRadii {
  luma: number;
  warmth: number;
  tint: number;
}

const FOREGROUND_BLUR: BinRadii = { luma: 2, warmth: 1, tint: 1 };
/** Shadows and sun patches spread the background's luma. */
const BACKGROUND_BLUR: BinRadii = { luma: 4, warmth: 1, tint: 1 };

function getBinOffset(value: number, axis: Axis): number {
  const position = Math.floor((value - axis.minimum) / axis.binSize);
  return clamp(position, 0, axis.binCount - 1) * axis.stride;
}

export function getColorBin(
  luma: number,
  warmth: number,
  tint: number,
): number {
  return (
    getBinOffset(luma, LUMA_AXIS) +
    getBinOffset(warmth, WARMTH_AXIS) +
    getBinOffset(tint, TINT_AXIS)
  );
}

/** Returns the colour bin of each pixel. */
export async function assignColorBins({
  luma,
  warmth,
  tint,
  indices,
  pixelCount,
  task,
}: PixelGraph): Promise<Uint16Array> {
  const bins = new Uint16Array(pixelCount);
  await task.forEach(indices, index => {
    bins[index] = getColorBin(luma[index], warmth[index], tint[index]);
  });
  return bins;
}

export function createHistogram(): Float64Array {
  return new Float64Array(BIN_COUNT);
}

/** Applies the three-tap filter `combine` along each axis, as many times as `radii` gives. */
export async function filterHistogram(
  { task }: PixelGraph,
  histogram: Float64Array,
  radii: BinRadii,
  combine: (previous: number, current: number, next: number) => number,
): Promise<Float64Array> {
  const passes: Axis[] = [
    ...Array(radii.luma).fill(LUMA_AXIS),
    ...Array(radii.warmth).fill(WARMTH_AXIS),
    ...Array(radii.tint).fill(TINT_AXIS),
  ];
  const result = histogram.slice();
  for (const { stride, binCount } of passes) {
    const source = result.slice();
    await task.forEach(ALL_BINS, bin => {
      const position = Math.floor(bin / stride) % binCount;
      result[bin] = combine(
        source[position > 0 ? bin - stride : bin],
        source[bin],
        source[position < binCount - 1 ? bin + stride : bin],
      );
    });
  }
  return result;
}

/** Returns the blurred share of `indices` in each colour bin. */
export async function estimateDensity(
  graph: PixelGraph,
  bins: Uint16Array,
  indices: readonly number[],
  blur: BinRadii,
): Promise<Float64Array> {
  const histogram = createHistogram();
  await graph.task.forEach(indices, index => {
    histogram[bins[index]] += 1 / indices.length;
  });
  return filterHistogram(
    graph,
    histogram,
    blur,
    (previous, current, next) => (previous + 2 * current + next) / 4,
  );
}

/** Seeds each pixel whose colour is much more frequent in one sample than in the other. */
export async function seedFromSamples(
  graph: PixelGraph,
  bins: Uint16Array,
  samples: { foreground: readonly number[]; background: readonly number[] },
): Promise<Seeds> {
  const foregroundDensity = await estimateDensity(
    graph,
    bins,
    samples.foreground,
    FOREGROUND_BLUR,
  );
  const backgroundDensity = await estimateDensity(
    graph,
    bins,
    samples.background,
    BACKGROUND_BLUR,
  );
  const seeds = createSeeds(graph.pixelCount);
  await graph.task.forEach(graph.indices, index => {
    const foreground = foregroundDensity[bins[index]] + FOREGROUND_PRIOR;
    const background = backgroundDensity[bins[index]] + BACKGROUND_PRIOR;
    const probability = foreground / (foreground + background);
    seeds.foregroundProbabilities[index] = probability;
    if (probability > MIN_FOREGROUND_SEED_PROBABILITY) {
      seeds.labels[index] = FOREGROUND;
    } else if (probability < MAX_BACKGROUND_SEED_PROBABILITY) {
      seeds.labels[index] = BACKGROUND;
    }
  });
  return seeds;
}

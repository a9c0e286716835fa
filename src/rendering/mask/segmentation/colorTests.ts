import { readLinearColor } from '../../linearColor';
import {
  createHistogram,
  estimateDensity,
  filterHistogram,
  getColorBin,
  type BinRadii,
} from './colorHistogram';
import { floodFill } from './connectivity';
import { LOG_OFFSET, toLogColor } from './logColor';
import type { PixelGraph } from './pixelGraph';

/** The light on an object's other faces and folds, relative to the part that was touched. */
const SHADING_FACTORS = [0.13, 0.2, 0.3, 0.45, 0.67, 1, 1.4, 2];
const COLOR_TOLERANCE: BinRadii = { luma: 1, warmth: 2, tint: 1 };
const DENSITY_BLUR: BinRadii = { luma: 1, warmth: 1, tint: 1 };
/** A rarer colour in a sample is noise, or a slip of the finger. */
const MIN_COLOR_SHARE = 0.008;
/** The share of the image that counts as the stroke's neighbourhood. */
const NEARBY_SHARE = 0.35;
const MIN_LOCAL_COLOR_RATIO = 4;

export type PixelTest = (index: number) => boolean;

/** Returns a test for the colours that are frequent in `sampleBins`. */
export async function createColorTest(
  graph: PixelGraph,
  bins: Uint16Array,
  sampleBins: readonly number[],
): Promise<PixelTest> {
  const counts = createHistogram();
  sampleBins.forEach(bin => counts[bin]++);
  const nearbyCounts = await filterHistogram(
    graph,
    counts,
    COLOR_TOLERANCE,
    Math.max,
  );
  return index =>
    nearbyCounts[bins[index]] > MIN_COLOR_SHARE * sampleBins.length;
}

/** Returns the colour bins that a pixel's material has under more and less light. */
export function getShadedBins({ pixels }: PixelGraph, index: number): number[] {
  const color = readLinearColor(
    pixels,
    index % pixels.width,
    Math.floor(index / pixels.width),
  );
  return SHADING_FACTORS.map(factor => {
    const { luma, warmth, tint } = toLogColor(color, LOG_OFFSET, factor);
    return getColorBin(luma, warmth, tint);
  });
}

/** Returns a test for the colours that are concentrated around `indices`, unlike a room's greys. */
export async function createLocalColorTest(
  graph: PixelGraph,
  bins: Uint16Array,
  indices: readonly number[],
): Promise<PixelTest> {
  const nearestFirst = await floodFill(graph, indices, () => true);
  const nearbyCount =
    indices.length + Math.round(NEARBY_SHARE * graph.pixelCount);
  const nearbyDensity = await estimateDensity(
    graph,
    bins,
    nearestFirst.slice(0, nearbyCount),
    DENSITY_BLUR,
  );
  const distantDensity = await estimateDensity(
    graph,
    bins,
    nearestFirst.slice(nearbyCount),
    DENSITY_BLUR,
  );
  return index =>
    nearbyDensity[bins[index]] >
    MIN_LOCAL_COLOR_RATIO * distantDensity[bins[index]];
}

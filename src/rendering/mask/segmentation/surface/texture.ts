import { getPercentile } from '../../../percentile';
import { measureEdge, type PixelGraph } from '../pixelGraph';
import { sampleItems } from '../statistics';
import type { Region } from './regions';

const RADIUS_PX = 2;
const MAX_REGION_SAMPLE_COUNT = 200;
const REGION_SAMPLE_SHARE = 0.34;
/** A low percentile ignores the pixels beside the outline. */
const GRAIN_PERCENTILE = 0.35;
const GRAIN_OFFSET = 0.01;

export function sampleRegionPixels({ superpixels, sizePx }: Region): number[] {
  const sampledSuperpixels = sampleItems(superpixels, MAX_REGION_SAMPLE_COUNT);
  const share = Math.min(REGION_SAMPLE_SHARE, MAX_REGION_SAMPLE_COUNT / sizePx);
  return sampledSuperpixels.flatMap(({ indices }) =>
    sampleItems(indices, Math.ceil(share * indices.length)),
  );
}

/** Returns a percentile of the contrast between pixels that are a few pixels apart. */
export function measureVariation(
  graph: PixelGraph,
  sampleIndices: readonly number[],
  fraction = 0.5,
): number {
  const { isInside } = graph;
  const offset = RADIUS_PX * (graph.pixels.width + 1);
  return getPercentile(
    sampleIndices
      .filter(index => isInside[index - offset] && isInside[index + offset])
      .map(index => measureEdge(graph, index - offset, index + offset)),
    fraction,
  );
}

/** Returns the logarithm of the luma's second derivative, which neither light nor shading changes. */
export function measureGrain(
  graph: PixelGraph,
  sampleIndices: readonly number[],
): number {
  const { luma, isInside } = graph;

  function measureCurvature(index: number, offset: number): number {
    return isInside[index - offset] && isInside[index + offset]
      ? Math.abs(luma[index - offset] + luma[index + offset] - 2 * luma[index])
      : 0;
  }

  const curvatures = sampleIndices.map(
    index =>
      measureCurvature(index, RADIUS_PX) +
      measureCurvature(index, RADIUS_PX * graph.pixels.width),
  );
  return Math.log(getPercentile(curvatures, GRAIN_PERCENTILE) + GRAIN_OFFSET);
}

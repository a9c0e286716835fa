import { getMedian } from '../../surface/lighting/percentile';
import { findComponents } from './connectivity';
import { measureOutline } from './measureOutline';
import { estimateMean, samplePixels, type PixelGraph } from './pixelGraph';

/** The least brightness above the floor's median, in logarithmic units. */
const MIN_EXPOSURE = 0.4;
/** Until the camera clips, a sun patch keeps this share of the floor's warmth. */
const MIN_WARMTH_SHARE = 0.55;
const MIN_CLIPPED_RED = 240;
const MIN_CLIPPED_SHARE = 0.3;
/** A window's reflection fades out, so it has no outline. */
const MAX_REFLECTION_CONTRAST = 0.3;
/** A smaller bright spot is grain. */
const MIN_OBJECT_SIZE_PX = 60;

/** Returns the pixels of the sun patches and reflections on a floor, as opposed to pale furniture. */
export async function findFloorHighlights(
  graph: PixelGraph,
): Promise<number[]> {
  const { indices, luma, warmth, pixels, task } = graph;
  const samples = samplePixels(indices);
  const minLuma = getMedian(samples.map(index => luma[index])) + MIN_EXPOSURE;
  const minWarmth =
    getMedian(samples.map(index => warmth[index])) * MIN_WARMTH_SHARE;

  const highlights: number[][] = [];
  for (const brightArea of await findComponents(
    graph,
    index => luma[index] > minLuma,
  )) {
    const isWhollyLight =
      brightArea.length < MIN_OBJECT_SIZE_PX ||
      estimateMean(
        brightArea,
        index => pixels.data[4 * index] >= MIN_CLIPPED_RED,
      ) > MIN_CLIPPED_SHARE ||
      measureOutline(graph, brightArea).contrast < MAX_REFLECTION_CONTRAST;
    highlights.push(
      await task.filter(
        brightArea,
        index => isWhollyLight || warmth[index] >= minWarmth,
      ),
    );
  }
  return highlights.flat();
}

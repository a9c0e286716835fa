import { getMedian } from '../../surface/lighting/percentile';
import { dilatePixels, findComponents } from './connectivity';
import { measureOutline } from './measureOutline';
import { estimateMean, samplePixels, type PixelGraph } from './pixelGraph';

/** The least brightness above the floor's median, in logarithmic units. */
const MIN_EXPOSURE = 0.4;
/** Until the camera clips, a sun patch keeps this share of the floor's warmth. */
const MIN_WARMTH_SHARE = 0.55;
/** A greater step separates a white duvet from the reflection beside it. */
const MAX_WARMTH_STEP = 0.1;
const MATERIAL_EDGE_WIDTH_PX = 2;
const MIN_CLIPPED_RED = 240;
const MIN_CLIPPED_SHARE = 0.3;
/** A window's reflection fades out, so it has no outline. */
const MAX_REFLECTION_CONTRAST = 0.3;
/** A smaller bright spot is grain. */
const MIN_OBJECT_SIZE_PX = 60;

export function isClipped({ pixels }: PixelGraph, index: number): boolean {
  return pixels.data[4 * index] >= MIN_CLIPPED_RED;
}

function isOnMaterialEdge(
  { isInside, neighborOffsets, roughness, warmth }: PixelGraph,
  index: number,
): boolean {
  return (
    roughness[index] > MAX_WARMTH_STEP &&
    neighborOffsets.some(
      offset =>
        isInside[index + offset] &&
        Math.abs(warmth[index + offset] - warmth[index]) > MAX_WARMTH_STEP,
    )
  );
}

/** Returns the pixels of the sun patches and reflections on a floor, as opposed to pale furniture. */
export async function findFloorHighlights(
  graph: PixelGraph,
): Promise<number[]> {
  const { indices, luma, warmth, task } = graph;
  const samples = samplePixels(indices);
  const minLuma = getMedian(samples.map(index => luma[index])) + MIN_EXPOSURE;
  const minWarmth =
    getMedian(samples.map(index => warmth[index])) * MIN_WARMTH_SHARE;

  const highlights: number[][] = [];
  for (const brightArea of await findComponents(
    graph,
    index => luma[index] > minLuma && !isOnMaterialEdge(graph, index),
  )) {
    const isWhollyLight =
      brightArea.length < MIN_OBJECT_SIZE_PX ||
      estimateMean(brightArea, index => isClipped(graph, index)) >
        MIN_CLIPPED_SHARE ||
      measureOutline(graph, brightArea).contrast < MAX_REFLECTION_CONTRAST;
    highlights.push(
      await task.filter(
        brightArea,
        index => isWhollyLight || warmth[index] >= minWarmth,
      ),
    );
  }
  // The material edge around a highlight is part of it.
  return task.filter(
    await dilatePixels(graph, highlights.flat(), MATERIAL_EDGE_WIDTH_PX),
    index => luma[index] > minLuma,
  );
}

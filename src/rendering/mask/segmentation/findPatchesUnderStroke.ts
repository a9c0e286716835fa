import { dilatePixels } from './connectivity';
import { markPixels } from './labels';
import { isOnBorder, type PixelGraph } from './pixelGraph';
import { createAreaGraph } from './surface/areaGraph';
import { findPatches } from './surface/findPatches';

const NEIGHBORHOOD_RADIUS_PX = 70;

/** Returns the pixels of the patches under a stroke that have an outline, however faint, near the stroke. */
export async function findPatchesUnderStroke(
  graph: PixelGraph,
  strokeIndices: readonly number[],
): Promise<number[]> {
  const { pixels, pixelCount, task } = graph;
  const isNearStroke = markPixels(
    pixelCount,
    await dilatePixels(graph, strokeIndices, NEIGHBORHOOD_RADIUS_PX),
  );
  const neighborhood = await createAreaGraph(
    pixels,
    task,
    index => isNearStroke[index] === 1,
    false,
  );
  const { patches } = await findPatches(neighborhood);
  const isOnStroke = markPixels(pixelCount, strokeIndices);
  return patches
    .map(patch => patch.areaIndices)
    .filter(
      indices =>
        indices.some(index => isOnStroke[index]) &&
        !indices.some(index => isOnBorder(neighborhood, index)),
    )
    .flat();
}

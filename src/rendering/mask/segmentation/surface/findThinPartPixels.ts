import { createBackgroundModel } from '../backgroundModel';
import { floodFill } from '../connectivity';
import {
  BACKGROUND,
  findLabeledPixels,
  FOREGROUND,
  type Labels,
} from '../labels';
import { measureContrast } from '../logColor';
import type { PixelGraph } from '../pixelGraph';
import { sampleItems } from '../statistics';

const MAX_SURFACE_SAMPLE_COUNT = 20000;
const MIN_CONTRAST = 0.55;

/** Extends the objects on a plain wall along the stems and leaf tips that are too thin to be patches. */
export async function findThinPartPixels(
  graph: PixelGraph,
  labels: Labels,
): Promise<number[]> {
  const surfaceIndices = await findLabeledPixels(graph, labels, BACKGROUND);
  const compareWithWall = await createBackgroundModel(
    graph,
    sampleItems(surfaceIndices, MAX_SURFACE_SAMPLE_COUNT),
  );

  function isDarkerThanWall(index: number): boolean {
    const difference = compareWithWall(index);
    return difference.luma < 0 && measureContrast(difference) > MIN_CONTRAST;
  }

  return floodFill(
    graph,
    await findLabeledPixels(graph, labels, FOREGROUND),
    (_from, to) => labels[to] === BACKGROUND && isDarkerThanWall(to),
  );
}

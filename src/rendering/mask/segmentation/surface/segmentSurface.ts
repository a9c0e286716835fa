import { BACKGROUND, fillPixels, FOREGROUND, type Labels } from '../labels';
import { averageBy } from '../statistics';
import type { AreaGraph } from './areaGraph';
import { findPatches } from './findPatches';
import { findPicturePixels } from './findPicturePixels';
import { findSurface } from './findSurface';
import { findThinPartPixels } from './findThinPartPixels';
import { groupPatches, measureArea } from './patchGroups';
import type { Patch } from './patches';

const MAX_SPECK_SIZE_PX = 20;
const MAX_MOTIF_SIZE_PX = 300;
/** So many islands are the motifs of a sparse pattern, or the veins of marble. */
const MIN_MOTIF_COUNT = 12;
/** The dark joints of a rougher wall look like stems. */
const MAX_SMOOTH_VARIATION = 0.3;

function isSmooth(surface: ReadonlySet<Patch>): boolean {
  const variation = averageBy(
    [...surface],
    patch => patch.variation,
    patch => patch.areaIndices.length,
  );
  return variation < MAX_SMOOTH_VARIATION;
}

function isIsland(object: readonly Patch[], maxSizePx: number): boolean {
  return (
    measureArea(object) <= maxSizePx &&
    object.every(patch => patch.crossingWidthPx === 0)
  );
}

function excludeMotifs(
  candidates: readonly Patch[][],
  hasPattern: boolean,
): Patch[][] {
  const objects = candidates.filter(
    object => !isIsland(object, MAX_SPECK_SIZE_PX),
  );
  const largeObjects = objects.filter(
    object => !isIsland(object, MAX_MOTIF_SIZE_PX),
  );
  return hasPattern || objects.length - largeObjects.length >= MIN_MOTIF_COUNT
    ? largeObjects
    : objects;
}

/** Separates the old wall, floor or ceiling in the area from the objects in front of it. */
export async function segmentSurface(graph: AreaGraph): Promise<Labels> {
  const patchGraph = await findPatches(graph);
  const { patches, hasPattern } = patchGraph;
  const surface = await findSurface(graph, patchGraph);
  const objects = excludeMotifs(
    groupPatches(patches.filter(patch => !surface.has(patch))),
    hasPattern,
  );

  const labels = new Uint8Array(graph.pixelCount);
  await graph.task.forEachSlowItem(patches, patch =>
    fillPixels(labels, patch.areaIndices, BACKGROUND),
  );
  for (const object of objects) {
    const indices = object.flatMap(patch => patch.areaIndices);
    fillPixels(labels, indices, FOREGROUND);
    if (!graph.isFloor) {
      fillPixels(labels, await findPicturePixels(graph, indices), FOREGROUND);
    }
  }
  if (!graph.isFloor && !hasPattern && isSmooth(surface)) {
    fillPixels(labels, await findThinPartPixels(graph, labels), FOREGROUND);
  }
  return labels;
}

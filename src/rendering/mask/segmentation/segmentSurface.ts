import { getMedian } from '../../surface/lighting/percentile';
import {
  dilatePixels,
  findComponents,
  splitIntoComponents,
  type Component,
} from './connectivity';
import {
  BACKGROUND,
  fillPixels,
  findLabeledPixels,
  FOREGROUND,
  type Labels,
} from './labels';
import { measureOutline } from './measureOutline';
import {
  getSmoothnessLimit,
  isOnBorder,
  LOG_OFFSET,
  samplePixels,
  type PixelGraph,
} from './pixelGraph';
import { propagateLabels } from './propagateLabels';
import { seedPatternedSurface } from './seedPatternedSurface';
import { seedPlainSurface } from './seedPlainSurface';

/** Below this share of the median luminance, a surface and an object look alike. */
const DEEP_SHADOW_SHARE = 0.1;

// Shares of the area.
const MIN_LARGE_PATCH_SHARE = 0.06;
const MIN_PLAIN_SHARE = 0.25;
const MAX_MOTIF_SHARE = 0.01;

const MIN_OBJECT_CONTRAST = 0.3;
const MIN_MOTIF_COUNT = 25;
const MAX_SPECK_SIZE_PX = 12;
/** Half the width of the thickest leaf or chair leg that the surface shows again behind. */
const OCCLUDER_RADIUS_PX = 5;

function findSmoothPatches(graph: PixelGraph): Promise<Component[]> {
  const { luma, roughness, indices } = graph;
  const maxRoughness = getSmoothnessLimit(graph);
  const medianLuma = getMedian(samplePixels(indices).map(index => luma[index]));
  const minLuma = Math.log(
    LOG_OFFSET + DEEP_SHADOW_SHARE * (Math.exp(medianLuma) - LOG_OFFSET),
  );
  return findComponents(
    graph,
    index => roughness[index] <= maxRoughness && luma[index] >= minLuma,
  );
}

function findObjects(graph: PixelGraph, labels: Labels): Promise<Component[]> {
  return findComponents(graph, index => labels[index] === FOREGROUND);
}

/** Many small islands are the motifs of an old wallpaper, not objects. */
async function hasMotifs(graph: PixelGraph, labels: Labels): Promise<boolean> {
  const islands = (await findObjects(graph, labels)).filter(
    object =>
      object.length > MAX_SPECK_SIZE_PX &&
      object.length < MAX_MOTIF_SHARE * graph.indices.length &&
      !object.some(index => isOnBorder(graph, index)),
  );
  return islands.length >= MIN_MOTIF_COUNT;
}

async function labelPattern(
  graph: PixelGraph,
  patches: readonly Component[],
  isFloor: boolean,
): Promise<Labels> {
  const labels = await propagateLabels(
    graph,
    await seedPatternedSurface(graph, patches, isFloor),
  );
  // A rare colour with no outline is grain, or a gradual change of light.
  for (const object of await findObjects(graph, labels)) {
    if (measureOutline(graph, object).contrast < MIN_OBJECT_CONTRAST) {
      fillPixels(labels, object, BACKGROUND);
    }
    await graph.task.yieldIfDue();
  }
  return labels;
}

async function labelPixels(
  graph: PixelGraph,
  isFloor: boolean,
): Promise<Labels> {
  const areaPx = graph.indices.length;
  const patches = await findSmoothPatches(graph);
  const largePatches = patches.filter(
    patch => patch.length > MIN_LARGE_PATCH_SHARE * areaPx,
  );
  const plainAreaPx = largePatches.reduce(
    (sum, patch) => sum + patch.length,
    0,
  );
  if (isFloor || plainAreaPx <= MIN_PLAIN_SHARE * areaPx) {
    return labelPattern(graph, patches, isFloor);
  }

  const labels = await propagateLabels(
    graph,
    await seedPlainSurface(graph, patches, largePatches),
  );
  if (await hasMotifs(graph, labels)) {
    // The plain model has found the ground, and the pattern model adds the motifs.
    const patternLabels = await labelPattern(graph, patches, isFloor);
    fillPixels(
      labels,
      await findLabeledPixels(graph, patternLabels, BACKGROUND),
      BACKGROUND,
    );
  }
  return labels;
}

async function removeSpecks(graph: PixelGraph, labels: Labels): Promise<void> {
  const objects = await findObjects(graph, labels);
  const specks = objects.filter(object => object.length <= MAX_SPECK_SIZE_PX);
  fillPixels(labels, specks.flat(), BACKGROUND);
}

/** A white cushion deep inside a sofa is not a hole through which a white wall shows. */
async function removeEnclosedSurface(
  graph: PixelGraph,
  labels: Labels,
): Promise<void> {
  const surfaceIndices = await findLabeledPixels(graph, labels, BACKGROUND);
  const [, ...detachedGroups] = await splitIntoComponents(
    graph,
    await dilatePixels(graph, surfaceIndices, OCCLUDER_RADIUS_PX),
  );
  const enclosedGroups = detachedGroups.filter(
    group => group.length < MIN_LARGE_PATCH_SHARE * graph.indices.length,
  );
  fillPixels(labels, enclosedGroups.flat(), FOREGROUND);
}

/** Separates the old wall, floor or ceiling that dominates `graph` from the objects in front of it. */
export async function segmentSurface(
  graph: PixelGraph,
  isFloor: boolean,
): Promise<Labels> {
  const labels = await labelPixels(graph, isFloor);
  await removeSpecks(graph, labels);
  await removeEnclosedSurface(graph, labels);
  return labels;
}

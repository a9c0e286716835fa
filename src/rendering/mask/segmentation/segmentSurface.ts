import { getMedian } from '../../surface/lighting/percentile';
import {
  dilatePixels,
  findComponents,
  splitIntoComponents,
  type Component,
} from './connectivity';
import { findPicturePixels } from './findPicturePixels';
import {
  BACKGROUND,
  fillPixels,
  findLabeledPixels,
  FOREGROUND,
  markPixels,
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
/** Pale planks or tiles merge into patches, so a floor is plain only if one patch is this large. */
const MIN_PLAIN_FLOOR_SHARE = 0.5;
const MAX_MOTIF_SHARE = 0.01;

const MIN_OBJECT_CONTRAST = 0.3;
const MIN_MOTIF_COUNT = 25;
const MIN_OBJECT_PATCH_SIZE_PX = 40;
/** The width of the edge that surrounds a patch. */
const PATCH_MARGIN_PX = 3;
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

/** Returns the smooth parts of the objects in `labels` that are too large to be motifs. */
async function findLargeObjectPixels(
  graph: PixelGraph,
  labels: Labels,
  patches: readonly Component[],
): Promise<number[]> {
  const largeObjects = (await findObjects(graph, labels)).filter(
    object => object.length >= MAX_MOTIF_SHARE * graph.indices.length,
  );
  const isInLargeObject = markPixels(graph.pixelCount, largeObjects.flat());
  const smoothIndices: number[][] = [];
  for (const patch of patches.filter(
    ({ length }) => length >= MIN_OBJECT_PATCH_SIZE_PX,
  )) {
    smoothIndices.push(
      await graph.task.filter(patch, index => isInLargeObject[index] === 1),
    );
  }
  return dilatePixels(graph, smoothIndices.flat(), PATCH_MARGIN_PX);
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
  const isPlain = isFloor
    ? largePatches.some(patch => patch.length > MIN_PLAIN_FLOOR_SHARE * areaPx)
    : plainAreaPx > MIN_PLAIN_SHARE * areaPx;
  if (!isPlain) {
    return labelPattern(graph, patches, isFloor);
  }

  const labels = await propagateLabels(
    graph,
    await seedPlainSurface(graph, patches, largePatches, isFloor),
  );
  if (await hasMotifs(graph, labels)) {
    // The plain model has found the ground, and the pattern model adds the motifs.
    const patternLabels = await labelPattern(graph, patches, isFloor);
    fillPixels(
      patternLabels,
      await findLargeObjectPixels(graph, labels, patches),
      FOREGROUND,
    );
    fillPixels(
      labels,
      await findLabeledPixels(graph, patternLabels, BACKGROUND),
      BACKGROUND,
    );
  }
  return labels;
}

/** Removes specks, and fills the pictures on a wall. */
async function refineObjects(
  graph: PixelGraph,
  labels: Labels,
  isFloor: boolean,
): Promise<void> {
  for (const object of await findObjects(graph, labels)) {
    if (object.length <= MAX_SPECK_SIZE_PX) {
      fillPixels(labels, object, BACKGROUND);
    } else if (!isFloor) {
      fillPixels(labels, await findPicturePixels(graph, object), FOREGROUND);
    }
  }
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
  await refineObjects(graph, labels, isFloor);
  await removeEnclosedSurface(graph, labels);
  return labels;
}

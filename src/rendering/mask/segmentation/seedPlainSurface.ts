import { getMedian } from '../../surface/lighting/percentile';
import {
  createBackgroundModel,
  type BackgroundDifference,
  type BackgroundModel,
} from './backgroundModel';
import type { Component } from './connectivity';
import { findFloorHighlights, isClipped } from './findFloorHighlights';
import { findStandingPatches } from './findStandingPatches';
import {
  BACKGROUND,
  createSeeds,
  fillPixels,
  FOREGROUND,
  markPixels,
  UNLABELED,
  type Seeds,
} from './labels';
import { measureOutline } from './measureOutline';
import { samplePixels, type PixelGraph } from './pixelGraph';

// The variation that light alone causes on a neutral wall, in logarithmic units.
const WARMTH_TOLERANCE = 0.15;
const TINT_TOLERANCE = 0.045;
const SHADOW_TOLERANCE = 0.7;
const HIGHLIGHT_TOLERANCE = 0.9;
/** A shadow or a highlight has another light source, and so another colour. */
const TOLERANCE_PER_EXPOSURE = 0.6;
/** Light that a coloured surface bounces onto itself changes its saturation. */
const TOLERANCE_PER_WARMTH = 0.8;

const MIN_OBJECT_DEVIATION = 7;
const MATCH_EXPOSURE_TOLERANCE = 0.3;
const MATCH_CHROMA_WEIGHT = 4;
const MAX_MATCH_ROUGHNESS = 0.3;

const MIN_PATCH_SIZE_PX = 40;
const MIN_PATCH_MATCH_SHARE = 0.5;
/** The mean over a patch has little noise, so a smaller deviation than a pixel's is conclusive. */
const MIN_PATCH_DEVIATION = 1.2;
/** An object's outline is sharp, whereas a sun patch has a penumbra. */
const MIN_OBJECT_SHARPNESS = 0.77;
const MIN_SHARP_PATCH_DEVIATION = 1;
/** Room light is diffuse, so a shadow's outline is softer than even a sun patch's. */
const MAX_SHADOW_SHARPNESS = 0.68;
const MAX_DARK_PATCH_EXPOSURE = -0.3;
const MIN_DARK_OBJECT_CONTRAST = 0.3;

const MAX_SHADOW_EXPOSURE = -0.05;
const MIN_SUN_EXPOSURE = 0.35;
/** Sunlight is warm, so a sun patch is cooler than its wall only as far as the camera bleaches it. */
const MAX_SUN_COOLING = 0.05;
const SUN_BLEACHING_SHARE = 0.25;

function measureChromaDeviation({
  exposure,
  warmth,
  tint,
  backgroundWarmth,
}: BackgroundDifference): number {
  const toleranceScale =
    1 +
    TOLERANCE_PER_EXPOSURE * Math.min(1, Math.abs(exposure)) +
    TOLERANCE_PER_WARMTH * Math.abs(backgroundWarmth);
  return (
    ((warmth / WARMTH_TOLERANCE) ** 2 + (tint / TINT_TOLERANCE) ** 2) /
    toleranceScale ** 2
  );
}

function measureDeviation(difference: BackgroundDifference): number {
  const { exposure } = difference;
  const tolerance = exposure > 0 ? HIGHLIGHT_TOLERANCE : SHADOW_TOLERANCE;
  return measureChromaDeviation(difference) + (exposure / tolerance) ** 2;
}

function measurePatchDifference(
  patch: Component,
  compareWithSurface: BackgroundModel,
): BackgroundDifference {
  const differences = samplePixels(patch).map(compareWithSurface);
  const getTypical = (field: keyof BackgroundDifference): number =>
    getMedian(differences.map(difference => difference[field]));
  return {
    exposure: getTypical('exposure'),
    warmth: getTypical('warmth'),
    tint: getTypical('tint'),
    backgroundWarmth: getTypical('backgroundWarmth'),
  };
}

/** Finds white trim and pale upholstery, which are as well lit as a pale wall but not of its colour. */
function isPalerMaterial({
  exposure,
  warmth,
  tint,
  backgroundWarmth,
}: BackgroundDifference): boolean {
  const isCooler =
    -warmth >
    MAX_SUN_COOLING + SUN_BLEACHING_SHARE * Math.abs(backgroundWarmth);
  const hasOtherTint =
    exposure < MIN_SUN_EXPOSURE && Math.abs(tint) > TINT_TOLERANCE;
  return exposure > MAX_SHADOW_EXPOSURE && (isCooler || hasOtherTint);
}

function isObjectPatch(
  graph: PixelGraph,
  patch: Component,
  difference: BackgroundDifference,
  isSurface: Uint8Array,
): boolean {
  const chromaDeviation = measureChromaDeviation(difference);
  if (chromaDeviation > MIN_PATCH_DEVIATION || isPalerMaterial(difference)) {
    return true;
  }
  if (difference.exposure < MAX_DARK_PATCH_EXPOSURE) {
    const { contrast, sharpness } = measureOutline(graph, patch, isSurface);
    return (
      contrast > MIN_DARK_OBJECT_CONTRAST && sharpness > MAX_SHADOW_SHARPNESS
    );
  }
  const deviation =
    chromaDeviation +
    (Math.max(0, difference.exposure) / HIGHLIGHT_TOLERANCE) ** 2;
  return (
    deviation > MIN_SHARP_PATCH_DEVIATION &&
    measureOutline(graph, patch).sharpness > MIN_OBJECT_SHARPNESS
  );
}

/** Joins the largest patch with the large patches that a shelf or a joint separates from it. */
async function findSurfacePixels(
  graph: PixelGraph,
  [mainPatch, ...candidates]: readonly Component[],
): Promise<number[]> {
  if (candidates.length === 0) {
    return mainPatch;
  }
  const compareWithMainPatch = await createBackgroundModel(graph, mainPatch);
  const parts = candidates.filter(patch => {
    const difference = measurePatchDifference(patch, compareWithMainPatch);
    // The nearer a patch is in size to the main one, the less likely it is to be an object.
    return (
      measureDeviation(difference) <
      MIN_OBJECT_DEVIATION * (patch.length / mainPatch.length) ** 2
    );
  });
  return mainPatch.concat(...parts);
}

/**
 * Seeds paint or carpet by comparing each pixel with the surface around it. `patches` are the smooth
 * components, and `largePatches` are those that may be the surface itself, largest first.
 */
export async function seedPlainSurface(
  graph: PixelGraph,
  patches: readonly Component[],
  largePatches: readonly Component[],
  isFloor: boolean,
): Promise<Seeds> {
  const seeds = createSeeds(graph.pixelCount);
  const { labels, foregroundProbabilities } = seeds;
  const surfaceIndices = await findSurfacePixels(graph, largePatches);
  const compareWithSurface = await createBackgroundModel(graph, surfaceIndices);
  const isSurface = markPixels(graph.pixelCount, surfaceIndices);

  function seedPixel(index: number): void {
    const difference = compareWithSurface(index);
    const deviation = measureDeviation(difference);
    const mismatch =
      MATCH_CHROMA_WEIGHT * measureChromaDeviation(difference) +
      (difference.exposure / MATCH_EXPOSURE_TOLERANCE) ** 2;
    foregroundProbabilities[index] = deviation / (1 + deviation);
    if (deviation > MIN_OBJECT_DEVIATION) {
      labels[index] = FOREGROUND;
    } else if (mismatch < 1 && graph.roughness[index] < MAX_MATCH_ROUGHNESS) {
      labels[index] = BACKGROUND;
    }
  }

  // A patch is one material, so a pale cushion is not surface where its shading happens to match.
  function seedPatch(patch: Component): void {
    const difference = measurePatchDifference(patch, compareWithSurface);
    if (isObjectPatch(graph, patch, difference, isSurface)) {
      fillPixels(labels, patch, FOREGROUND);
    } else {
      const matches = patch.filter(index => labels[index] === BACKGROUND);
      if (matches.length < MIN_PATCH_MATCH_SHARE * patch.length) {
        fillPixels(labels, matches, UNLABELED);
      }
    }
  }

  // Near its window, a sun patch on a floor has as sharp an outline as an object.
  function isSunlit(index: number): boolean {
    const difference = compareWithSurface(index);
    return (
      isClipped(graph, index) ||
      (measureChromaDeviation(difference) < MIN_PATCH_DEVIATION &&
        !isPalerMaterial(difference))
    );
  }

  fillPixels(labels, surfaceIndices, BACKGROUND);
  const otherPatches = patches.filter(
    patch =>
      patch.length >= MIN_PATCH_SIZE_PX && labels[patch[0]] === UNLABELED,
  );
  await graph.task.forEach(graph.indices, index => {
    if (labels[index] === UNLABELED) {
      seedPixel(index);
    }
  });
  for (const patch of otherPatches) {
    seedPatch(patch);
    await graph.task.yieldIfDue();
  }
  if (isFloor) {
    const highlights = await findFloorHighlights(graph);
    fillPixels(
      labels,
      await graph.task.filter(highlights, isSunlit),
      BACKGROUND,
    );
  }
  const standingPatches = await findStandingPatches(
    graph,
    otherPatches,
    isFloor,
    index => labels[index] === BACKGROUND,
  );
  fillPixels(labels, standingPatches.flat(), FOREGROUND);
  return seeds;
}

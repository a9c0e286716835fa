import { readLinearColor } from '../../surface/linearColor';
import {
  assignColorBins,
  createHistogram,
  estimateDensity,
  filterHistogram,
  getColorBin,
  type BinRadii,
} from './colorHistogram';
import {
  dilatePixels,
  findComponents,
  findSurroundingPixels,
  floodFill,
  type Component,
} from './connectivity';
import {
  createSeeds,
  fillPixels,
  FOREGROUND,
  markPixels,
  UNLABELED,
  type Labels,
} from './labels';
import {
  calculateLuma,
  calculateTint,
  estimateMean,
  getSmoothnessLimit,
  isOnBorder,
  LOG_OFFSET,
  samplePixels,
  type PixelGraph,
} from './pixelGraph';
import { propagateLabels } from './propagateLabels';

/** The light on an object's other faces and folds, relative to the part that was touched. */
const SHADING_FACTORS = [0.13, 0.2, 0.3, 0.45, 0.67, 1, 1.4, 2];
const COLOR_TOLERANCE: BinRadii = { luma: 1, warmth: 2, tint: 1 };
const DENSITY_BLUR: BinRadii = { luma: 1, warmth: 1, tint: 1 };
/** A rarer colour in a sample is noise, or a slip of the finger. */
const MIN_COLOR_SHARE = 0.008;
/** A smooth patch above this share of the image is usually a wall, a floor or a window. */
const MIN_BACKDROP_SHARE = 0.05;
/** A rough stroke may slip onto a patch, so it selects one only with these shares of its length. */
const MIN_STROKE_SHARE = 0.04;
const MIN_DELIBERATE_STROKE_SHARE = 0.4;
/** Keeps a selection from running along the edges between backdrops. */
const BACKDROP_MARGIN_PX = 2;
/** The share of the image that counts as the stroke's neighbourhood. */
const NEARBY_SHARE = 0.35;
const MIN_LOCAL_COLOR_RATIO = 4;
/** How far the selection may extend over colours that the rest of the room has too. */
const MAX_REACH_PX = 45;
const SNAP_RADIUS_PX = 4;
/** The matte needs labels this far on the other side of the edge. */
const CONTEXT_RADIUS_PX = 8;
const MAX_HOLE_SHARE = 0.25;
const MIN_GAP_SIZE_PX = 12;

type PixelTest = (index: number) => boolean;

interface PatchClasses {
  touchedIndices: number[];
  backdropIndices: number[];
}

interface GrownRegion {
  certainIndices: number[];
  /** Pixels of the object's colour, among which its edges decide. */
  possibleIndices: number[];
}

/** Returns a test for the colours that are frequent in `sampleBins`. */
async function createColorTest(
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
function getShadedBins({ pixels }: PixelGraph, index: number): number[] {
  const color = readLinearColor(
    pixels,
    index % pixels.width,
    Math.floor(index / pixels.width),
  );
  return SHADING_FACTORS.map(factor => {
    const [red, green, blue] = color.map(value =>
      Math.log(factor * value + LOG_OFFSET),
    );
    return getColorBin(
      calculateLuma(red, green, blue),
      red - blue,
      calculateTint(red, green, blue),
    );
  });
}

/** Finds the smooth patches that the stroke selects, and the large ones that it leaves alone. */
async function classifyPatches(
  graph: PixelGraph,
  strokeIndices: number[],
  isSelectable: PixelTest,
): Promise<PatchClasses> {
  const { pixelCount, roughness } = graph;

  function isTouched(patch: Component): boolean {
    const isInPatch = markPixels(pixelCount, patch);
    const minStrokeShare = isLarge(patch)
      ? MIN_DELIBERATE_STROKE_SHARE
      : MIN_STROKE_SHARE;
    return (
      estimateMean(strokeIndices, index => isInPatch[index]) > minStrokeShare
    );
  }

  function isLarge(patch: Component): boolean {
    return patch.length > MIN_BACKDROP_SHARE * pixelCount;
  }

  const isOnStroke = markPixels(pixelCount, strokeIndices);
  const maxRoughness = getSmoothnessLimit(graph);
  const patches = await findComponents(
    graph,
    index => roughness[index] <= maxRoughness && isSelectable(index),
  );
  const touchedPatches = patches.filter(
    patch => patch.some(index => isOnStroke[index]) && isTouched(patch),
  );
  return {
    touchedIndices: touchedPatches.flat(),
    backdropIndices: patches
      .filter(patch => isLarge(patch) && !touchedPatches.includes(patch))
      .flat(),
  };
}

/** Returns a test for the colours that are concentrated around `indices`, unlike a room's greys. */
async function createLocalColorTest(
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

/** Grows from the stroke over the smooth patches under it, then over neighbours of the same material. */
async function growRegion(
  graph: PixelGraph,
  bins: Uint16Array,
  strokeIndices: number[],
  isSelectable: PixelTest,
): Promise<GrownRegion> {
  const { touchedIndices, backdropIndices } = await classifyPatches(
    graph,
    strokeIndices,
    isSelectable,
  );
  const { pixelCount } = graph;
  const isBackdrop = markPixels(
    pixelCount,
    await dilatePixels(graph, backdropIndices, BACKDROP_MARGIN_PX),
  );
  const objectStrokeIndices = strokeIndices.filter(index => !isBackdrop[index]);
  const startIndices = touchedIndices.concat(objectStrokeIndices);
  const hasObjectColor = await createColorTest(
    graph,
    bins,
    samplePixels(objectStrokeIndices).flatMap(index =>
      getShadedBins(graph, index),
    ),
  );
  const hasLocalColor = await createLocalColorTest(graph, bins, startIndices);
  const isCandidate: PixelTest = index =>
    !isBackdrop[index] && isSelectable(index) && hasObjectColor(index);

  const certainIndices = await floodFill(
    graph,
    startIndices,
    (_from, to) => isCandidate(to) && hasLocalColor(to),
  );
  const reachableIndices = await findSurroundingPixels(
    graph,
    certainIndices,
    MAX_REACH_PX,
  );
  return {
    certainIndices,
    possibleIndices: await graph.task.filter(reachableIndices, isCandidate),
  };
}

/** Finds what `region` encloses, such as a cushion, except gaps that show the surroundings. */
async function findEnclosedParts(
  graph: PixelGraph,
  bins: Uint16Array,
  region: readonly number[],
): Promise<number[]> {
  const isInRegion = markPixels(graph.pixelCount, region);
  const holes = (
    await findComponents(graph, index => !isInRegion[index])
  ).filter(
    hole =>
      hole.length < MAX_HOLE_SHARE * region.length &&
      !hole.some(index => isOnBorder(graph, index)),
  );
  const surroundings = await findSurroundingPixels(
    graph,
    region.concat(holes.flat()),
    CONTEXT_RADIUS_PX,
  );
  const hasSurroundingColor = await createColorTest(
    graph,
    bins,
    samplePixels(surroundings).map(index => bins[index]),
  );
  return holes
    .filter(
      hole =>
        hole.length < MIN_GAP_SIZE_PX ||
        estimateMean(hole, hasSurroundingColor) < 0.5,
    )
    .flat();
}

/**
 * Gives `label` to the object or surface under a stroke, up to its edges. `currentLabels` is the mask
 * so far. The result is unlabelled away from the selection, where the mask stays as it is.
 */
export async function selectRegion(
  graph: PixelGraph,
  strokeIndices: number[],
  label: number,
  currentLabels: Labels,
): Promise<Labels> {
  const isSelectable: PixelTest = index => currentLabels[index] !== label;
  const bins = await assignColorBins(graph);
  const { certainIndices, possibleIndices } = await growRegion(
    graph,
    bins,
    strokeIndices,
    isSelectable,
  );
  const enclosedParts =
    label === FOREGROUND
      ? await findEnclosedParts(graph, bins, certainIndices)
      : [];
  const region = certainIndices.concat(enclosedParts);

  const seeds = createSeeds(graph.pixelCount);
  seeds.foregroundProbabilities.fill(0.5);
  seeds.labels.set(currentLabels);
  const snapBand = await findSurroundingPixels(graph, region, SNAP_RADIUS_PX);
  fillPixels(
    seeds.labels,
    snapBand.concat(possibleIndices).filter(isSelectable),
    UNLABELED,
  );
  fillPixels(seeds.labels, region, label);
  const snappedLabels = await propagateLabels(graph, seeds);

  const labels = new Uint8Array(graph.pixelCount);
  await graph.task.forEach(
    await dilatePixels(graph, region, CONTEXT_RADIUS_PX),
    index => {
      labels[index] = snappedLabels[index];
    },
  );
  return labels;
}

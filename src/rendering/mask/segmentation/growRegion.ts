import {
  createColorTest,
  createLocalColorTest,
  getShadedBins,
  type PixelTest,
} from './colorTests';
import {
  dilatePixels,
  findComponents,
  findSurroundingPixels,
  floodFill,
  type Component,
} from './connectivity';
import { markPixels } from './labels';
import { getRoughness, type PixelGraph } from './pixelGraph';
import { estimateShare, sampleItems } from './statistics';

// The greatest roughness of a pixel that has no edge beside it.
const MIN_SMOOTHNESS_LIMIT = 0.035;
const MAX_SMOOTHNESS_LIMIT = 0.09;
const SMOOTHNESS_LIMIT_PER_NOISE = 2;

/** A smooth patch above this share of the image is usually a wall, a floor or a window. */
const MIN_BACKDROP_SHARE = 0.05;
/** A rough stroke may slip onto a patch, so it selects one only with these shares of its length. */
const MIN_STROKE_SHARE = 0.04;
const MIN_DELIBERATE_STROKE_SHARE = 0.4;
/** Keeps a selection from running along the edges between backdrops. */
const BACKDROP_MARGIN_PX = 2;
/** How far the selection may extend over colours that the rest of the room has too. */
const MAX_REACH_PX = 45;

interface PatchClasses {
  touchedIndices: number[];
  backdropIndices: number[];
}

interface GrownRegion {
  certainIndices: number[];
  /** Pixels of the object's colour, among which its edges decide. */
  possibleIndices: number[];
  /** The area of the smooth patches under the stroke. */
  smoothAreaPx: number;
}

/** Finds the smooth patches that the stroke selects, and the large ones that it leaves alone. */
async function classifyPatches(
  graph: PixelGraph,
  strokeIndices: number[],
  isSelectable: PixelTest,
): Promise<PatchClasses> {
  const { pixelCount } = graph;

  function isTouched(patch: Component): boolean {
    const isInPatch = markPixels(pixelCount, patch);
    const minStrokeShare = isLarge(patch)
      ? MIN_DELIBERATE_STROKE_SHARE
      : MIN_STROKE_SHARE;
    return (
      estimateShare(strokeIndices, index => isInPatch[index] === 1) >
      minStrokeShare
    );
  }

  function isLarge(patch: Component): boolean {
    return patch.length > MIN_BACKDROP_SHARE * pixelCount;
  }

  const isOnStroke = markPixels(pixelCount, strokeIndices);
  const maxRoughness = Math.min(
    MIN_SMOOTHNESS_LIMIT + SMOOTHNESS_LIMIT_PER_NOISE * graph.noise,
    MAX_SMOOTHNESS_LIMIT,
  );
  const patches = await findComponents(
    graph,
    index => getRoughness(graph, index) <= maxRoughness && isSelectable(index),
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

/** Grows from the stroke over the smooth patches under it, then over neighbours of the same material. */
export async function growRegion(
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
    sampleItems(objectStrokeIndices).flatMap(index =>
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
    smoothAreaPx: touchedIndices.length,
    possibleIndices: await graph.task.filter(reachableIndices, isCandidate),
  };
}

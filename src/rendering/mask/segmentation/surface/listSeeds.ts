import { measureHueContrast, subtractColors } from '../logColor';
import { sampleItems } from '../statistics';
import type { AreaGraph } from './areaGraph';
import type { Patch } from './patches';

/** So many patches of one material and size are bricks or tiles, and are all seeds. */
const MIN_REPEAT_COUNT = 12;
const MAX_REPEAT_AREA_RATIO = 4.5;
const MAX_REPEAT_SAMPLE_COUNT = 30;
const MIN_STANDING_CROSSING_SHARE = 0.15;
const MIN_JUNCTION_LENGTH_PX = 10;
const MIN_JUNCTION_THICKNESS_PX = 2;
const PHOTO_SIDE_PX = 8;
/** Reflections make the parts of a floor beside its walls differ this much. */
const MAX_JUNCTION_HUE_CONTRAST = 0.27;

// The difference between patches of one material.
const LUMA_TOLERANCE = 0.8;
const WARMTH_TOLERANCE = 0.2;
const TINT_TOLERANCE = 0.05;
const GRAIN_TOLERANCE = 0.5;
const TOLERANCE_PER_WARMTH = 0.6;

export function measureCrossingShare({
  crossingWidthPx,
  areaIndices,
}: Patch): number {
  return crossingWidthPx / Math.sqrt(areaIndices.length);
}

export function isStanding(patch: Patch): boolean {
  return measureCrossingShare(patch) > MIN_STANDING_CROSSING_SHARE;
}

/** The hue of a saturated material varies more. */
function calculateHueScale({ color }: Patch): number {
  return 1 + TOLERANCE_PER_WARMTH * Math.abs(color.warmth);
}

export function haveSameMaterial(first: Patch, second: Patch): boolean {
  const scale = calculateHueScale(first);
  return (
    Math.abs(first.grain - second.grain) < GRAIN_TOLERANCE &&
    Math.abs(first.color.tint - second.color.tint) < scale * TINT_TOLERANCE &&
    Math.abs(first.color.warmth - second.color.warmth) <
      scale * WARMTH_TOLERANCE &&
    Math.abs(first.color.luma - second.color.luma) < LUMA_TOLERANCE
  );
}

function listRepeats(candidate: Patch, patches: readonly Patch[]): Patch[] {
  const repeats = patches.filter(patch => {
    const areaRatio = patch.areaIndices.length / candidate.areaIndices.length;
    return (
      patch.crossingWidthPx === 0 &&
      Math.max(areaRatio, 1 / areaRatio) < MAX_REPEAT_AREA_RATIO &&
      haveSameMaterial(candidate, patch)
    );
  });
  if (repeats.length < MIN_REPEAT_COUNT) {
    return [];
  }
  // Bricks vary, so many of them resemble another repeat but not `candidate`.
  const samples = sampleItems(repeats, MAX_REPEAT_SAMPLE_COUNT);
  return patches.filter(
    patch =>
      patch.crossingWidthPx === 0 &&
      samples.some(repeat => haveSameMaterial(repeat, patch)),
  );
}

export function endsAtJunction(patch: Patch): boolean {
  return (
    patch.junctionLengthPx > MIN_JUNCTION_LENGTH_PX &&
    patch.thicknessPx > MIN_JUNCTION_THICKNESS_PX &&
    !isStanding(patch)
  );
}

/** Returns the patch that meets the walls along the greatest length, which a rug does not. */
export function findJunctionPatch(
  patches: readonly Patch[],
): Patch | undefined {
  return patches
    .filter(endsAtJunction)
    .sort(
      (first, second) => second.junctionLengthPx - first.junctionLengthPx,
    )[0];
}

function reachesPhotoSide(
  { pixels: { width } }: AreaGraph,
  patch: Patch,
): boolean {
  return (
    patch.thicknessPx > MIN_JUNCTION_THICKNESS_PX &&
    !isStanding(patch) &&
    patch.superpixels.some(({ x }) => Math.min(x, width - x) < PHOTO_SIDE_PX)
  );
}

/** A rug and furniture can divide a floor into parts, each of which meets a wall or leaves the photo. */
export function isOuterFloorPart(graph: AreaGraph, patch: Patch): boolean {
  return endsAtJunction(patch) || reachesPhotoSide(graph, patch);
}

function listOuterFloorParts(
  graph: AreaGraph,
  candidate: Patch,
  patches: readonly Patch[],
): Patch[] {
  if (!endsAtJunction(candidate)) {
    return [];
  }
  return patches.filter(patch => {
    const difference = subtractColors(patch.color, candidate.color);
    return (
      Math.abs(difference.luma) < LUMA_TOLERANCE &&
      measureHueContrast(difference) <
        calculateHueScale(patch) * MAX_JUNCTION_HUE_CONTRAST &&
      isOuterFloorPart(graph, patch)
    );
  });
}

/** Returns `candidate` and the patches that are surface if it is. */
export function listSeeds(
  graph: AreaGraph,
  candidate: Patch,
  patches: readonly Patch[],
): Set<Patch> {
  return new Set([
    candidate,
    ...(graph.isFloor
      ? listOuterFloorParts(graph, candidate, patches)
      : listRepeats(candidate, patches)),
  ]);
}

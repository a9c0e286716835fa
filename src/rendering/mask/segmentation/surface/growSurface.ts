import { sumBy } from '../statistics';
import type { AreaGraph } from './areaGraph';
import { compareWithSurface, type Comparison } from './compareWithSurface';
import { discountMatchingFurniture } from './discountMatchingFurniture';
import { measureOpenLength, measureOutlineLength } from './edgeEvidence';
import { findMinimumCut, type CutLink } from './findMinimumCut';
import type { PatchGraph } from './findPatches';
import { groupPatches, measureArea } from './patchGroups';
import type { Patch } from './patches';
import {
  createSurfaceModel,
  measureReferenceDistance,
  type SurfaceModel,
} from './surfaceModel';

const MAX_PASS_COUNT = 6;
const CONVERGED_AREA_SHARE = 0.002;

// Scores are in pixels of a small patch that matches the surface exactly.
const OPEN_BOUNDARY_SCORE_PER_PX = 10;
const OUTLINE_SCORE_PER_PX = -14;
const CROSSING_SCORE_PER_PX = -13;
const SKIRTING_SCORE_PER_PX = -8;
const MIN_APPEARANCE_SCORE = -3;
const MIN_LINK_COST = 0.2;
/** The pixels of a patch are not independent evidence. */
const AREA_EXPONENT = 0.87;
/** A comparison has half its weight at this distance, plus a share of the patch's width. */
const HALF_WEIGHT_DISTANCE_PX = 8;
const HALF_WEIGHT_WIDTH_SHARE = 0.75;
const TOLERANCE_PER_WALL_SHARE = 5;
/** The area of a more ragged patch, such as the bars of a window, counts only up to this ratio. */
const MAX_AREA_PER_SQUARED_THICKNESS = 100;

/** The edge of a smaller reference may be that of a spot of light. */
const RELIABLE_REFERENCE_AREA_SHARE = 0.2;
const MIN_REFERENCE_THICKNESS_PX = 1.5;
const MAX_THIN_REFERENCE_DEVIATION = 0.3;
/** Furniture that looks like the surface hides at most this share of the junction. */
const MAX_MATCHING_CROSSING_SHARE = 0.25;
/** The surface shows again beyond an object this wide, plus a share of the width of what shows. */
const MAX_OCCLUDER_WIDTH_PX = 12;
const OCCLUDER_WIDTH_SHARE = 0.6;
/** A larger part of a wall may lie beyond an object of any width, such as a wardrobe. */
const MIN_WALL_PART_SHARE = 0.08;
const MAX_SKIRTING_HEIGHT_PX = 18;
const MIN_SKIRTING_ASPECT_RATIO = 2;

const SEED_COMPARISON: Comparison = { deviation: 0, distancePx: 0 };
const OBJECT_COMPARISON: Comparison = { deviation: 3, distancePx: 0 };

/** The more of a wall a patch fills, the less likely it is to be an object. */
function calculateWallTolerance(
  { areaIndices, thicknessPx }: Patch,
  wallAreaPx: number,
): number {
  const solidAreaPx = Math.min(
    areaIndices.length,
    MAX_AREA_PER_SQUARED_THICKNESS * thicknessPx ** 2,
  );
  return 1 + (TOLERANCE_PER_WALL_SHARE * solidAreaPx) / wallAreaPx;
}

/** Whether the surface itself continues across the junction. */
function isPartlyMarked(
  { junctionWidthPx }: AreaGraph,
  comparisons: ReadonlyMap<Patch, Comparison>,
  { isPlainWall }: SurfaceModel,
): boolean {
  // A plain wall continues without a break, whereas planks and tiles are separate patches.
  const matchingWidthPx = sumBy(
    [...comparisons],
    ([patch, { deviation, distancePx }]) =>
      deviation < 1 && (distancePx === 0 || !isPlainWall)
        ? patch.crossingWidthPx
        : 0,
  );
  return matchingWidthPx > MAX_MATCHING_CROSSING_SHARE * junctionWidthPx;
}

function scoreAppearance(
  patch: Patch,
  { deviation, distancePx }: Comparison,
  tolerance: number,
): number {
  const areaPx = patch.areaIndices.length;
  const halfWeightDistancePx =
    HALF_WEIGHT_DISTANCE_PX + HALF_WEIGHT_WIDTH_SHARE * Math.sqrt(areaPx);
  const weight =
    areaPx ** AREA_EXPONENT / (1 + (distancePx / halfWeightDistancePx) ** 2);
  return weight * Math.max(MIN_APPEARANCE_SCORE, 1 - deviation / tolerance);
}

function scoreOutline(
  patch: Patch,
  model: SurfaceModel,
  getReliability: (reference: Patch) => number,
): number {
  if (model.references.has(patch)) {
    return 0;
  }
  const outlineLengthPx = sumBy(
    patch.contacts.filter(({ neighbor }) => model.references.has(neighbor)),
    contact =>
      getReliability(contact.neighbor) *
      measureOutlineLength(patch, contact, model),
  );
  return OUTLINE_SCORE_PER_PX * outlineLengthPx;
}

function isSkirtingBoard({ areaIndices, junctionLengthPx }: Patch): boolean {
  const heightPx = areaIndices.length / junctionLengthPx;
  return (
    heightPx < MAX_SKIRTING_HEIGHT_PX &&
    junctionLengthPx > MIN_SKIRTING_ASPECT_RATIO * heightPx
  );
}

/** Furniture crosses the junction, and a skirting board lies along it. */
function scoreJunction(patch: Patch, isFloor: boolean): number {
  const skirtingLengthPx =
    !isFloor && isSkirtingBoard(patch) ? patch.junctionLengthPx : 0;
  return (
    CROSSING_SCORE_PER_PX * patch.crossingWidthPx +
    SKIRTING_SCORE_PER_PX * skirtingLengthPx
  );
}

function listLinks(patch: Patch, model: SurfaceModel): CutLink<Patch>[] {
  return patch.contacts
    .map(contact => ({
      first: patch,
      second: contact.neighbor,
      cost: OPEN_BOUNDARY_SCORE_PER_PX * measureOpenLength(contact, model),
    }))
    .filter(({ cost }) => cost > MIN_LINK_COST);
}

/** A white cushion deep inside a sofa is not a gap through which a white wall shows. */
function isNearSurface(group: readonly Patch[], model: SurfaceModel): boolean {
  const maxDistancePx =
    MAX_OCCLUDER_WIDTH_PX +
    OCCLUDER_WIDTH_SHARE * Math.sqrt(measureArea(group));
  return group.some(patch =>
    patch.superpixels.some(
      superpixel =>
        measureReferenceDistance(model, superpixel) <= maxDistancePx,
    ),
  );
}

/**
 * Returns the patches of the surface that `seeds` belong to. Each pass scores every patch against the
 * surface so far, and a minimum cut then labels all of them together. `likelyObjects` get a negative
 * score for their colour, whatever their neighbours are.
 */
export async function growSurface(
  graph: AreaGraph,
  patchGraph: PatchGraph,
  seeds: ReadonlySet<Patch>,
  likelyObjects: ReadonlySet<Patch>,
): Promise<Patch[]> {
  const { task, isFloor } = graph;
  const { patches } = patchGraph;
  const areaPx = measureArea(patches);
  let comparisons = new Map<Patch, Comparison>();

  function getComparison(patch: Patch): Comparison {
    return comparisons.get(patch) ?? SEED_COMPARISON;
  }

  function getReliability(reference: Patch): number {
    return seeds.has(reference)
      ? 1
      : Math.min(
          1,
          reference.areaIndices.length /
            (RELIABLE_REFERENCE_AREA_SHARE * areaPx),
        );
  }

  /** A reference keeps the comparison with which it joined the surface. */
  function comparePatch(
    patch: Patch,
    model: SurfaceModel,
  ): [Patch, Comparison] {
    if (likelyObjects.has(patch)) {
      return [patch, OBJECT_COMPARISON];
    }
    return [
      patch,
      model.references.has(patch)
        ? getComparison(patch)
        : compareWithSurface(patch, model),
    ];
  }

  function scorePatch(
    patch: Patch,
    model: SurfaceModel,
    endsAtJunction: boolean,
  ): [Patch, number] {
    const score =
      scoreAppearance(
        patch,
        getComparison(patch),
        isFloor ? 1 : calculateWallTolerance(patch, areaPx),
      ) +
      scoreOutline(patch, model, getReliability) +
      (endsAtJunction ? scoreJunction(patch, isFloor) : 0);
    return [patch, seeds.has(patch) ? Infinity : score];
  }

  function isReference(patch: Patch): boolean {
    return (
      patch.thicknessPx > MIN_REFERENCE_THICKNESS_PX ||
      getComparison(patch).deviation < MAX_THIN_REFERENCE_DEVIATION
    );
  }

  let surface = [...seeds];
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    const model = await createSurfaceModel(
      graph,
      patchGraph,
      new Set(surface.filter(isReference)),
    );
    comparisons = new Map(
      await task.map(patches, patch => comparePatch(patch, model)),
    );
    const endsAtJunction = !isPartlyMarked(graph, comparisons, model);
    if (endsAtJunction && model.isPlainWall) {
      comparisons = await discountMatchingFurniture(task, comparisons, model);
    }
    const scores = await task.map(patches, patch =>
      scorePatch(patch, model, endsAtJunction),
    );
    const links = await task.map(patches, patch => listLinks(patch, model));
    const selection = await findMinimumCut(task, new Map(scores), links.flat());
    const previousAreaPx = measureArea(surface);
    surface = groupPatches(selection)
      .filter(
        group =>
          isNearSurface(group, model) ||
          (!isFloor && measureArea(group) > MIN_WALL_PART_SHARE * areaPx),
      )
      .flat();
    if (
      Math.abs(measureArea(surface) - previousAreaPx) <
      CONVERGED_AREA_SHARE * areaPx
    ) {
      break;
    }
  }
  return surface;
}

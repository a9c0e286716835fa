import { calculateBounds } from '../../../../domain/geometry';
import type { LogColor } from '../logColor';
import { averageBy, sumBy } from '../statistics';
import type { AreaGraph } from './areaGraph';
import { endsAtJunction, isOuterFloorPart } from './listSeeds';
import type { Patch } from './patches';

/** Daylight alone can make a less warm floor neutral. */
const MIN_WOOD_WARMTH = 0.5;
// Wood along less of the junction, or across less of the photo, may be furniture.
const MIN_WOOD_JUNCTION_SHARE = 0.16;
const MIN_WOOD_WIDTH_SHARE = 0.6;
/** Wood keeps this share of its warmth at equal luma. Sun and deep shadow remove more. */
const MIN_WARMTH_SHARE = 0.55;
const WARMTH_SHARE_LOSS_PER_LUMA = 0.33;

function isWoodenFloor(
  { junctionWidthPx, pixels }: AreaGraph,
  woodPatches: readonly Patch[],
): boolean {
  return (
    sumBy(woodPatches, patch => patch.junctionLengthPx) >
      MIN_WOOD_JUNCTION_SHARE * junctionWidthPx &&
    calculateBounds(woodPatches.flatMap(patch => patch.superpixels)).width >
      MIN_WOOD_WIDTH_SHARE * pixels.width
  );
}

/**
 * Returns the patches that are too neutral to be part of a wooden floor, such as those of a cream rug.
 * Their neighbours cannot show this: beside glare, a rug differs as little as a sun patch does.
 */
export function findPalePatches(
  graph: AreaGraph,
  patches: readonly Patch[],
): Patch[] {
  const woodPatches = patches.filter(
    patch =>
      patch.color.warmth > MIN_WOOD_WARMTH && isOuterFloorPart(graph, patch),
  );
  if (!isWoodenFloor(graph, woodPatches)) {
    return [];
  }
  const averageWood = (axis: keyof LogColor): number =>
    averageBy(
      woodPatches,
      patch => patch.color[axis],
      patch => patch.areaIndices.length,
    );
  const woodLuma = averageWood('luma');
  const woodWarmth = averageWood('warmth');

  function isPale({ luma, warmth }: LogColor): boolean {
    const minShare =
      MIN_WARMTH_SHARE - WARMTH_SHARE_LOSS_PER_LUMA * Math.abs(luma - woodLuma);
    return warmth < minShare * woodWarmth;
  }

  // A window's glare is as pale as a rug, but it reaches the wall.
  return patches.filter(patch => isPale(patch.color) && !endsAtJunction(patch));
}

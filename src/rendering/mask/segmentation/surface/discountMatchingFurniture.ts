import { calculateBounds } from '../../../../domain/geometry';
import type { ChunkedTask } from '../../ChunkedTask';
import type { Comparison } from './compareWithSurface';
import type { Patch } from './patches';
import type { Superpixel } from './superpixels';
import type { SurfaceModel } from './surfaceModel';

const MIN_BASE_WIDTH_PX = 20;
/** A base is in deeper shadow than the parts above it, so it matches the wall less well. */
const MAX_BASE_DEVIATION = 2;
/** Arms and cushions extend this far to each side of a sofa's base. */
const OVERHANG_PX = 20;
/** A thinner patch may be the shadow beside the furniture. */
const MIN_PART_THICKNESS_PX = 3;
/** Less than 1, because a sun patch above a sofa is adjacent to the surface too. */
const MIN_ADJACENT_DEVIATION = 0.6;
const MIN_DETACHED_DEVIATION = 1.2;

/**
 * Raises the deviation of the patches above each base that has the wall's colour and crosses the junction.
 * In those columns, the wall's colour is the furniture's as well.
 */
export async function discountMatchingFurniture(
  task: ChunkedTask,
  comparisons: ReadonlyMap<Patch, Comparison>,
  { references }: SurfaceModel,
): Promise<Map<Patch, Comparison>> {
  const candidates = [...comparisons].filter(
    ([patch]) => !references.has(patch),
  );
  const baseBounds = candidates
    .filter(
      ([patch, { deviation }]) =>
        deviation < MAX_BASE_DEVIATION &&
        patch.crossingWidthPx > MIN_BASE_WIDTH_PX,
    )
    .map(([patch]) => calculateBounds(patch.superpixels));

  function isAboveBase({ x }: Superpixel): boolean {
    return baseBounds.some(
      base =>
        x >= base.x - OVERHANG_PX && x <= base.x + base.width + OVERHANG_PX,
    );
  }

  function isFurniturePart({ thicknessPx, superpixels }: Patch): boolean {
    return (
      thicknessPx > MIN_PART_THICKNESS_PX &&
      superpixels.filter(isAboveBase).length > superpixels.length / 2
    );
  }

  const discountedComparisons = new Map(comparisons);
  await task.forEachSlowItem(
    candidates,
    ([patch, { deviation, distancePx }]) => {
      if (isFurniturePart(patch)) {
        const minDeviation =
          distancePx === 0 ? MIN_ADJACENT_DEVIATION : MIN_DETACHED_DEVIATION;
        discountedComparisons.set(patch, {
          deviation: Math.max(deviation, minDeviation),
          distancePx,
        });
      }
    },
  );
  return discountedComparisons;
}

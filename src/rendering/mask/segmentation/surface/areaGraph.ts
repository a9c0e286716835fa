import type { PixelBuffer } from '../../../scene';
import type { ChunkedTask } from '../../ChunkedTask';
import { SUPERPIXEL_LOG_OFFSET } from '../logColor';
import { createPixelGraph, type PixelGraph } from '../pixelGraph';
import { estimateShare } from '../statistics';

/** How far the graph extends beyond the junction. */
const MARGIN_PX = 8;
/** A hand-placed outline misses the junction by this much. */
const OUTLINE_TOLERANCE_PX = 4;

/**
 * A layer's area, and a margin beyond its junction: a floor's far edge, or the lower edge of any other
 * surface. The surface ends at the junction, whereas furniture continues across it.
 */
export interface AreaGraph extends PixelGraph {
  isFloor: boolean;
  /** 0 in the area, and the number of rows from the junction in the margin. */
  marginDepths: Uint8Array;
  junctionWidthPx: number;
}

export async function createAreaGraph(
  pixels: PixelBuffer,
  task: ChunkedTask,
  isInArea: (index: number) => boolean,
  isFloor: boolean,
): Promise<AreaGraph> {
  const { width, height } = pixels;
  const marginDepths = new Uint8Array(width * height).fill(MARGIN_PX + 1);
  let junctionWidthPx = 0;
  for (let x = 0; x < width; x++) {
    let depth = Infinity;
    for (let step = 0; step < height; step++) {
      const index = (isFloor ? height - 1 - step : step) * width + x;
      depth = isInArea(index) ? 0 : depth + 1;
      if (depth <= MARGIN_PX) {
        marginDepths[index] = depth;
        junctionWidthPx += depth === MARGIN_PX ? 1 : 0;
      }
    }
    await task.yieldIfDue();
  }
  const graph = await createPixelGraph(
    pixels,
    task,
    index => marginDepths[index] <= MARGIN_PX,
    SUPERPIXEL_LOG_OFFSET,
  );
  return { ...graph, isFloor, marginDepths, junctionWidthPx };
}

/** Returns the number of columns in which `marginIndices` cross the whole margin. */
export function measureCrossingWidth(
  { marginDepths }: AreaGraph,
  marginIndices: readonly number[],
): number {
  const farIndices = marginIndices.filter(
    index => marginDepths[index] > OUTLINE_TOLERANCE_PX,
  );
  return farIndices.length / (MARGIN_PX - OUTLINE_TOLERANCE_PX);
}

/** Returns the number of columns in which `areaIndices` reach the junction. */
export function measureJunctionLength(
  { marginDepths, isFloor, pixels }: AreaGraph,
  areaIndices: readonly number[],
): number {
  const offset = (isFloor ? -1 : 1) * OUTLINE_TOLERANCE_PX * pixels.width;
  const share = estimateShare(
    areaIndices,
    index => marginDepths[index + offset] > 0,
  );
  return (share * areaIndices.length) / OUTLINE_TOLERANCE_PX;
}

import { getMedian, getPercentile } from '../../../percentile';
import type { LogColor } from '../logColor';
import type { AreaGraph } from './areaGraph';
import type { PatchGraph } from './findPatches';
import type { LightContext } from './lightChange';
import type { Patch } from './patches';
import type { Superpixel } from './superpixels';

const PIXELS_PER_SAMPLE = 200;
const LOW_LUMA_PERCENTILE = 0.1;
const HIGH_LUMA_PERCENTILE = 0.8;
const GRAIN_PERCENTILE = 0.35;
/** Noise and shading give a plain surface this much variation. */
const PLAIN_VARIATION = 0.05;
const MAX_PLAIN_VARIATION = 0.1;
const TOLERANCE_PER_VARIATION = 0.6;

/** What is known of the surface so far. */
export interface SurfaceModel extends LightContext {
  /** The patches that are reliable samples of the surface's colour. */
  references: ReadonlySet<Patch>;
  /** The nearest superpixel of `references` to each superpixel, by its `id`. */
  nearestReferences: (Superpixel | undefined)[];
  isPlainWall: boolean;
  variation: number;
  grain: number;
  lowLuma: number;
  highLuma: number;
  medianWarmth: number;
}

function measureSquaredDistance(first: Superpixel, second: Superpixel): number {
  const x = first.x - second.x;
  const y = first.y - second.y;
  return x * x + y * y;
}

/** Returns `Infinity` if a cut-out separates `superpixel` from every reference. */
export function measureReferenceDistance(
  { nearestReferences }: SurfaceModel,
  superpixel: Superpixel,
): number {
  const reference = nearestReferences[superpixel.id];
  return reference
    ? Math.sqrt(measureSquaredDistance(superpixel, reference))
    : Infinity;
}

/** Passes each reference on to the neighbouring superpixels, breadth first. */
async function findNearestReferences(
  { task }: AreaGraph,
  { superpixelNeighbors }: PatchGraph,
  references: ReadonlySet<Patch>,
): Promise<(Superpixel | undefined)[]> {
  const nearest = new Array<Superpixel>(superpixelNeighbors.length);
  const queue = [...references].flatMap(patch => patch.superpixels);
  queue.forEach(superpixel => (nearest[superpixel.id] = superpixel));
  await task.forEach(queue, ({ id }) => {
    const reference = nearest[id];
    superpixelNeighbors[id].forEach(neighbor => {
      const previous = nearest[neighbor.id];
      if (!previous) {
        nearest[neighbor.id] = reference;
        queue.push(neighbor);
      } else if (
        previous !== neighbor &&
        measureSquaredDistance(neighbor, reference) <
          measureSquaredDistance(neighbor, previous)
      ) {
        nearest[neighbor.id] = reference;
      }
    });
  });
  return nearest;
}

export async function createSurfaceModel(
  graph: AreaGraph,
  patchGraph: PatchGraph,
  references: ReadonlySet<Patch>,
): Promise<SurfaceModel> {
  const samples: { patch: Patch; color: LogColor }[] = [];
  let sizePx = 0;
  for (const patch of references) {
    for (const { indices, color } of patch.superpixels) {
      sizePx += indices.length;
      if (sizePx > samples.length * PIXELS_PER_SAMPLE) {
        samples.push({ patch, color });
      }
    }
  }
  const lumas = samples.map(({ color }) => color.luma);
  const variation = getMedian(samples.map(({ patch }) => patch.variation));
  return {
    isFloor: graph.isFloor,
    textureTolerance:
      TOLERANCE_PER_VARIATION * Math.max(0, variation - PLAIN_VARIATION),
    references,
    nearestReferences: await findNearestReferences(
      graph,
      patchGraph,
      references,
    ),
    isPlainWall:
      !graph.isFloor &&
      !patchGraph.hasPattern &&
      variation < MAX_PLAIN_VARIATION,
    variation,
    grain: getPercentile(
      samples.map(({ patch }) => patch.grain),
      GRAIN_PERCENTILE,
    ),
    lowLuma: getPercentile(lumas, LOW_LUMA_PERCENTILE),
    highLuma: getPercentile(lumas, HIGH_LUMA_PERCENTILE),
    medianWarmth: getMedian(samples.map(({ color }) => color.warmth)),
  };
}

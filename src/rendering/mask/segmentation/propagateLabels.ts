import { FOREGROUND, UNLABELED, type Labels, type Seeds } from './labels';
import {
  hasNeighborWithValue,
  measureEdge,
  type PixelGraph,
} from './pixelGraph';

const EDGE_WEIGHT = 600;
/** Below this size an edge's cost falls quadratically, so a soft shadow is cheap to cross. */
const SOFT_EDGE = 0.1;
/** Edges count for less on a surface with more noise than this. */
const REFERENCE_NOISE = 0.025;
const COLOR_WEIGHT = 40;
const UNREACHED_COST = 2 ** 30;

/**
 * Gives each unlabelled pixel the label of the seed with the cheapest path to it, so that the labels
 * meet at edges. This is Dijkstra's algorithm with a bucket queue. It modifies `seeds.labels`.
 */
export async function propagateLabels(
  graph: PixelGraph,
  { labels, foregroundProbabilities }: Seeds,
): Promise<Labels> {
  const { indices, neighborOffsets, noise, task } = graph;
  const edgeWeight = EDGE_WEIGHT * Math.min(1, (REFERENCE_NOISE / noise) ** 2);
  const costs = new Int32Array(graph.pixelCount);
  const buckets: number[][] = [[]];

  function calculateStepCost(from: number, to: number): number {
    const edge = measureEdge(graph, from, to);
    const probability = foregroundProbabilities[to];
    const mismatch =
      labels[from] === FOREGROUND ? 1 - probability : probability;
    return Math.floor(
      1 +
        (edgeWeight * edge * edge) / (edge + SOFT_EDGE) +
        COLOR_WEIGHT * mismatch * mismatch,
    );
  }

  function relaxNeighbors(index: number): void {
    for (let side = 0; side < 4; side++) {
      const neighbor = index + neighborOffsets[side];
      if (costs[neighbor] <= costs[index]) {
        continue;
      }
      const cost = costs[index] + calculateStepCost(index, neighbor);
      if (cost < costs[neighbor]) {
        costs[neighbor] = cost;
        labels[neighbor] = labels[index];
        buckets[cost] ??= [];
        buckets[cost].push(neighbor);
      }
    }
  }

  await task.forEach(indices, index => {
    if (labels[index] === UNLABELED) {
      costs[index] = UNREACHED_COST;
    } else if (hasNeighborWithValue(graph, labels, index, UNLABELED)) {
      buckets[0].push(index);
    }
  });
  for (let cost = 0; cost < buckets.length; cost++) {
    if (buckets[cost]) {
      await task.forEach(buckets[cost], index => {
        if (costs[index] === cost) {
          relaxNeighbors(index);
        }
      });
    }
  }
  return labels;
}

import { fillPixels } from './labels';
import type { PixelGraph } from './pixelGraph';

/** The indices of a connected set of pixels. */
export type Component = number[];

/** Extends `queue` with each pixel that it can reach, and clears those pixels in `isAvailable`. */
function expandQueue(
  { neighborOffsets, task }: PixelGraph,
  queue: number[],
  isAvailable: Uint8Array,
  canStep?: (from: number, to: number) => boolean,
): Promise<void> {
  fillPixels(isAvailable, queue, 0);
  return task.forEach(queue, index => {
    for (let side = 0; side < 4; side++) {
      const neighbor = index + neighborOffsets[side];
      if (isAvailable[neighbor] && (!canStep || canStep(index, neighbor))) {
        isAvailable[neighbor] = 0;
        queue.push(neighbor);
      }
    }
  });
}

/** Returns `startIndices` and every pixel that steps lead to, in breadth-first order. */
export async function floodFill(
  graph: PixelGraph,
  startIndices: readonly number[],
  canStep: (from: number, to: number) => boolean,
): Promise<number[]> {
  const queue = startIndices.slice();
  await expandQueue(graph, queue, graph.isInside.slice(), canStep);
  return queue;
}

/** Returns `indices` and every pixel within `radiusPx` steps of one. */
export function dilatePixels(
  graph: PixelGraph,
  indices: readonly number[],
  radiusPx: number,
): Promise<number[]> {
  const distances = new Uint8Array(graph.pixelCount);
  return floodFill(graph, indices, (from, to) => {
    distances[to] = distances[from] + 1;
    return distances[to] <= radiusPx;
  });
}

/** Returns the pixels within `radiusPx` steps of `indices`, without `indices` themselves. */
export async function findSurroundingPixels(
  graph: PixelGraph,
  indices: readonly number[],
  radiusPx: number,
): Promise<number[]> {
  return (await dilatePixels(graph, indices, radiusPx)).slice(indices.length);
}

/** Splits `indices` into connected components, largest first. */
async function splitIntoComponents(
  graph: PixelGraph,
  indices: readonly number[],
): Promise<Component[]> {
  const isAvailable = new Uint8Array(graph.pixelCount);
  fillPixels(isAvailable, indices, 1);
  const components: Component[] = [];
  let startIndex = isAvailable.indexOf(1);
  while (startIndex >= 0) {
    const component = [startIndex];
    await expandQueue(graph, component, isAvailable);
    components.push(component);
    startIndex = isAvailable.indexOf(1, startIndex);
  }
  return components.sort((first, second) => second.length - first.length);
}

/** Returns the connected components of the pixels that satisfy `isMember`, largest first. */
export async function findComponents(
  graph: PixelGraph,
  isMember: (index: number) => boolean,
): Promise<Component[]> {
  return splitIntoComponents(
    graph,
    await graph.task.filter(graph.indices, isMember),
  );
}

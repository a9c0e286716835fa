import type { LinearColor } from '../../../linearColor';
import { SUPERPIXEL_LOG_OFFSET, toLogColor, type LogColor } from '../logColor';
import { LINEAR_VALUES, measureEdge, type PixelGraph } from '../pixelGraph';

/** In pixels of one pure colour. */
const MIN_SUPERPIXEL_SIZE = 10;
/** A pixel with this much mixing counts as half a pixel, so the blur of an edge is no superpixel. */
const HALF_SIZE_MIXING = 0.15;
/** A pixel with this much mixing has half the weight in the mean colour. */
const HALF_WEIGHT_MIXING = 0.02;
const COST_PER_MIXING = 2;
/** A cost for crossing the lines of this grid keeps the superpixels of a flat area compact. */
const GRID_CELL_PX = 8;
const GRID_LINE_COST = 0.04;
const BUCKETS_PER_ROOT_COST = 200;

/** A few dozen connected pixels of about one colour. */
export interface Superpixel {
  /** The position in the list of all superpixels. */
  id: number;
  indices: number[];
  x: number;
  y: number;
  linearColor: LinearColor;
  color: LogColor;
}

/** Returns, for each pixel, how far its colour lies between those of two opposite neighbours. */
async function measureMixing(graph: PixelGraph): Promise<Float32Array> {
  const { isInside, rightEdges, downEdges } = graph;
  const { width } = graph.pixels;
  const mixing = new Float32Array(graph.pixelCount);

  function measureAxis(
    index: number,
    offset: number,
    edges: Float32Array,
  ): void {
    if (isInside[index - offset] && isInside[index + offset]) {
      const excess =
        measureEdge(graph, index - offset, index + offset) -
        Math.max(edges[index - offset], edges[index]);
      if (excess > mixing[index]) {
        mixing[index] = excess;
      }
    }
  }

  await graph.task.forEach(graph.indices, index => {
    measureAxis(index, 1, rightEdges);
    measureAxis(index, width, downEdges);
  });
  return mixing;
}

/** Groups the links in buckets of rising cost. A link is its first pixel's index, negated if vertical. */
async function sortLinks(
  graph: PixelGraph,
  mixing: Float32Array,
): Promise<number[][]> {
  const { isInside, rightEdges, downEdges } = graph;
  const { width } = graph.pixels;
  const buckets: number[][] = [];

  function addLink(link: number, colorCost: number, coordinate: number): void {
    const cost =
      colorCost + (coordinate % GRID_CELL_PX < 1 ? GRID_LINE_COST : 0);
    const bucket = Math.floor(BUCKETS_PER_ROOT_COST * Math.sqrt(cost));
    buckets[bucket] ??= [];
    buckets[bucket].push(link);
  }

  await graph.task.forEach(graph.indices, index => {
    const right = index + 1;
    const below = index + width;
    if (isInside[right]) {
      const mixingCost = COST_PER_MIXING * (mixing[index] + mixing[right]);
      addLink(index, rightEdges[index] + mixingCost, right % width);
    }
    if (isInside[below]) {
      const mixingCost = COST_PER_MIXING * (mixing[index] + mixing[below]);
      addLink(-index, downEdges[index] + mixingCost, below / width);
    }
  });
  return buckets.filter(Boolean);
}

/** Kruskal's algorithm, except that two groups of the minimum size stay apart. */
async function groupPixels(
  graph: PixelGraph,
  mixing: Float32Array,
): Promise<number[][]> {
  const { indices, pixelCount, task } = graph;
  const { width } = graph.pixels;
  const parents = new Int32Array(pixelCount);
  const sizes = new Float32Array(pixelCount);

  function findRoot(index: number): number {
    let root = parents[index];
    while (parents[root] !== root) {
      root = parents[root];
    }
    parents[index] = root;
    return root;
  }

  function joinGroups(link: number): void {
    const first = findRoot(link > 0 ? link : -link);
    const second = findRoot(link > 0 ? link + 1 : width - link);
    if (
      first !== second &&
      (sizes[first] < MIN_SUPERPIXEL_SIZE ||
        sizes[second] < MIN_SUPERPIXEL_SIZE)
    ) {
      parents[second] = first;
      sizes[first] += sizes[second];
    }
  }

  await task.forEach(indices, index => {
    const ratio = mixing[index] / HALF_SIZE_MIXING;
    parents[index] = index;
    sizes[index] = 1 / (1 + ratio * ratio);
  });
  for (const links of await sortLinks(graph, mixing)) {
    await task.forEach(links, joinGroups);
  }

  const groups: number[][] = [];
  const groupIdsByRoot = new Int32Array(pixelCount).fill(-1);
  await task.forEach(indices, index => {
    const root = findRoot(index);
    if (groupIdsByRoot[root] < 0) {
      groupIdsByRoot[root] = groups.length;
      groups.push([]);
    }
    groups[groupIdsByRoot[root]].push(index);
  });
  return groups;
}

function createSuperpixel(
  { pixels: { data, width } }: PixelGraph,
  mixing: Float32Array,
  indices: number[],
  id: number,
): Superpixel {
  let red = 0;
  let green = 0;
  let blue = 0;
  let weightSum = 0;
  let columnSum = 0;
  let indexSum = 0;
  for (let position = 0; position < indices.length; position++) {
    const index = indices[position];
    const weight = 1 / (HALF_WEIGHT_MIXING + mixing[index]);
    red += weight * LINEAR_VALUES[data[4 * index]];
    green += weight * LINEAR_VALUES[data[4 * index + 1]];
    blue += weight * LINEAR_VALUES[data[4 * index + 2]];
    weightSum += weight;
    columnSum += index % width;
    indexSum += index;
  }
  const linearColor: LinearColor = [
    red / weightSum,
    green / weightSum,
    blue / weightSum,
  ];
  return {
    id,
    indices,
    x: columnSum / indices.length,
    y: (indexSum - columnSum) / width / indices.length,
    linearColor,
    color: toLogColor(linearColor, SUPERPIXEL_LOG_OFFSET),
  };
}

/** Divides the graph into superpixels, whose outlines include every edge. */
export async function findSuperpixels(
  graph: PixelGraph,
): Promise<Superpixel[]> {
  const mixing = await measureMixing(graph);
  return graph.task.map(await groupPixels(graph, mixing), (indices, id) =>
    createSuperpixel(graph, mixing, indices, id),
  );
}

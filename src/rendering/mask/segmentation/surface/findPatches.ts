import { sampleItems, sumBy } from '../statistics';
import type { AreaGraph } from './areaGraph';
import { averageAlongBorders, findBorders } from './borders';
import { findPatternBoundaries } from './findPatternBoundaries';
import { createPatches, type Patch } from './patches';
import {
  createRegions,
  mergeRegions,
  type Boundary,
  type Region,
} from './regions';
import { findSuperpixels, type Superpixel } from './superpixels';
import { measureVariation, sampleRegionPixels } from './texture';

// The contrast at which a border is as likely to be an edge as not.
const MIN_EDGE_THRESHOLD = 0.035;
const MAX_EDGE_THRESHOLD = 0.12;
const EDGE_THRESHOLD_PER_NOISE = 1.5;
const EDGE_THRESHOLD_PER_VARIATION = 1.3;
/** Only a texture that fills about half of the area hides edges. */
const AREA_VARIATION_PERCENTILE = 0.52;
const PATTERN_EDGE_PROBABILITY = 0.2;
/** The length of a pattern's boundaries for each pixel of the area. */
const MIN_PATTERN_DENSITY = 0.03;

export interface PatchGraph {
  patches: Patch[];
  /** The superpixels that touch each superpixel, by its `id`. */
  superpixelNeighbors: Superpixel[][];
  hasPattern: boolean;
}

function calculateEdgeProbability(contrast: number, threshold: number): number {
  return contrast ** 2 / (contrast ** 2 + threshold ** 2);
}

/** Re-estimates `edgeLengthPx` of each boundary, so that the edges within a texture no longer count. */
async function discountTextureEdges(
  graph: AreaGraph,
  regions: readonly Region[],
  patternBoundaries: ReadonlySet<Boundary>,
  noiseThreshold: number,
): Promise<void> {
  const areaVariation = measureVariation(
    graph,
    sampleItems(graph.indices),
    AREA_VARIATION_PERCENTILE,
  );

  function estimateEdgeProbability(
    boundary: Boundary,
    variation: number,
  ): number {
    if (patternBoundaries.has(boundary)) {
      return PATTERN_EDGE_PROBABILITY;
    }
    const threshold =
      EDGE_THRESHOLD_PER_VARIATION * Math.min(variation, areaVariation);
    if (threshold < noiseThreshold) {
      return 1;
    }
    return calculateEdgeProbability(
      averageAlongBorders(boundary.borders, border => border.edgeContrast),
      threshold,
    );
  }

  const variations = new Map<Region, number>();
  await graph.task.forEachSlowItem(regions, region => {
    const variation = measureVariation(graph, sampleRegionPixels(region));
    variations.set(region, variation);
    region.boundaries.forEach((boundary, neighbor) => {
      const neighborVariation = variations.get(neighbor);
      if (neighborVariation !== undefined) {
        boundary.edgeLengthPx =
          boundary.lengthPx *
          estimateEdgeProbability(
            boundary,
            Math.min(variation, neighborVariation),
          );
      }
    });
  });
}

/** Divides the area into patches of one material: first smooth ones, and then patterned or grainy ones. */
export async function findPatches(graph: AreaGraph): Promise<PatchGraph> {
  const { task } = graph;
  const superpixels = await findSuperpixels(graph);
  const borders = await findBorders(graph, superpixels);
  const noiseThreshold = Math.min(
    MIN_EDGE_THRESHOLD + EDGE_THRESHOLD_PER_NOISE * graph.noise,
    MAX_EDGE_THRESHOLD,
  );
  const smoothRegions = await mergeRegions(
    task,
    await createRegions(task, superpixels, borders, border =>
      calculateEdgeProbability(border.edgeContrast, noiseThreshold),
    ),
  );

  const patternBoundaries = await findPatternBoundaries(task, smoothRegions);
  const patternLengthPx = sumBy(
    [...patternBoundaries],
    boundary => boundary.lengthPx,
  );
  await discountTextureEdges(
    graph,
    smoothRegions,
    patternBoundaries,
    noiseThreshold,
  );
  const regions = await mergeRegions(task, smoothRegions);

  const superpixelNeighbors = superpixels.map((): Superpixel[] => []);
  await task.forEach(borders, ({ first, second }) => {
    superpixelNeighbors[first.id].push(second);
    superpixelNeighbors[second.id].push(first);
  });
  return {
    patches: await createPatches(graph, regions),
    superpixelNeighbors,
    hasPattern: patternLengthPx > MIN_PATTERN_DENSITY * graph.indices.length,
  };
}

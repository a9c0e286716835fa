import type { ChunkedTask } from '../../ChunkedTask';
import type { Border } from './borders';
import type { Superpixel } from './superpixels';

const FIRST_SIZE_LIMIT_PX = 32;
const MAX_MERGE_EDGE_SHARE = 0.5;
/** A gap in an outline joins two regions only if it is longer than this share of the smaller one's width. */
const MIN_GAP_SHARE = 0.15;

/** The borders between two regions. */
export interface Boundary {
  borders: Border[];
  lengthPx: number;
  /** The part of the length that separates two materials. */
  edgeLengthPx: number;
}

/** A connected set of superpixels. */
export interface Region {
  superpixels: Superpixel[];
  sizePx: number;
  boundaries: Map<Region, Boundary>;
}

/** Returns a region for each superpixel. `getEdgeProbability` gives a value from 0 to 1. */
export async function createRegions(
  task: ChunkedTask,
  superpixels: readonly Superpixel[],
  borders: readonly Border[],
  getEdgeProbability: (border: Border) => number,
): Promise<Region[]> {
  const regions = superpixels.map(
    (superpixel): Region => ({
      superpixels: [superpixel],
      sizePx: superpixel.indices.length,
      boundaries: new Map(),
    }),
  );
  await task.forEach(borders, border => {
    const lengthPx = border.crossings.length;
    const boundary = {
      borders: [border],
      lengthPx,
      edgeLengthPx: lengthPx * getEdgeProbability(border),
    };
    const first = regions[border.first.id];
    const second = regions[border.second.id];
    first.boundaries.set(second, boundary);
    second.boundaries.set(first, boundary);
  });
  return regions;
}

/** Returns the region's area over its perimeter, which is half the width of a stripe. */
export function measureThickness({ sizePx, boundaries }: Region): number {
  let perimeterPx = 1;
  boundaries.forEach(({ lengthPx }) => (perimeterPx += lengthPx));
  return sizePx / perimeterPx;
}

/** Returns the region of each superpixel. */
export function indexRegions(
  regions: readonly Region[],
): Map<Superpixel, Region> {
  const regionsBySuperpixel = new Map<Superpixel, Region>();
  for (const region of regions) {
    region.superpixels.forEach(superpixel =>
      regionsBySuperpixel.set(superpixel, region),
    );
  }
  return regionsBySuperpixel;
}

function findMergePartner(region: Region): Region | undefined {
  let partner: Region | undefined;
  let minEdgeShare = MAX_MERGE_EDGE_SHARE;
  region.boundaries.forEach(({ lengthPx, edgeLengthPx }, neighbor) => {
    const minGapPx =
      MIN_GAP_SHARE * Math.sqrt(Math.min(region.sizePx, neighbor.sizePx));
    const edgeShare = (edgeLengthPx + minGapPx) / (lengthPx + minGapPx);
    if (edgeShare < minEdgeShare) {
      minEdgeShare = edgeShare;
      partner = neighbor;
    }
  });
  return partner;
}

/** Moves everything of `source` to `target`, which leaves `source` empty. */
function absorbRegion(target: Region, source: Region): void {
  target.sizePx += source.sizePx;
  target.superpixels.push(...source.superpixels);
  target.boundaries.delete(source);
  source.boundaries.delete(target);
  source.boundaries.forEach((boundary, neighbor) => {
    neighbor.boundaries.delete(source);
    const targetBoundary = target.boundaries.get(neighbor);
    if (targetBoundary) {
      targetBoundary.lengthPx += boundary.lengthPx;
      targetBoundary.edgeLengthPx += boundary.edgeLengthPx;
      targetBoundary.borders.push(...boundary.borders);
    } else {
      target.boundaries.set(neighbor, boundary);
      neighbor.boundaries.set(target, boundary);
    }
  });
  source.sizePx = 0;
  source.boundaries.clear();
}

function mergeWithPartner(region: Region): void {
  const partner = findMergePartner(region);
  if (!partner) {
    return;
  }
  // Either order gives the same result, and moving fewer boundaries is faster.
  if (region.boundaries.size < partner.boundaries.size) {
    absorbRegion(partner, region);
  } else {
    absorbRegion(region, partner);
  }
}

/**
 * Merges the regions whose boundary is mostly not an edge, and returns those that remain. Small regions
 * merge first, so an outline is judged along its whole length and a faint part of it causes no leak.
 */
export async function mergeRegions(
  task: ChunkedTask,
  initialRegions: Region[],
): Promise<Region[]> {
  let regions = initialRegions;
  for (let sizeLimitPx = FIRST_SIZE_LIMIT_PX; ; sizeLimitPx *= 2) {
    const isSmall = (region: Region): boolean => region.sizePx < sizeLimitPx;
    await task.forEachSlowItem(regions, region => {
      if (isSmall(region)) {
        mergeWithPartner(region);
      }
    });
    const remainingRegions = regions.filter(({ sizePx }) => sizePx > 0);
    if (remainingRegions.length === regions.length && regions.every(isSmall)) {
      return regions;
    }
    regions = remainingRegions;
  }
}

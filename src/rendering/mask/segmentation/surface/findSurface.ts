import { measureHueContrast, subtractColors } from '../logColor';
import { averageBy, estimateShare, sumBy } from '../statistics';
import type { AreaGraph } from './areaGraph';
import { findPalePatches } from './findPalePatches';
import type { PatchGraph } from './findPatches';
import { growSurface } from './growSurface';
import {
  findJunctionPatch,
  haveSameMaterial,
  isStanding,
  listSeeds,
  measureCrossingShare,
} from './listSeeds';
import type { Patch } from './patches';
import type { Superpixel } from './superpixels';

const MAX_CANDIDATE_COUNT = 30;
/** A share of the area. A larger patch that crosses the junction may be a floor with its skirting board. */
const MIN_CROSSING_CANDIDATE_SHARE = 0.12;
const MAX_ATTEMPT_COUNT = 4;
/** A surface with this share of the area's extent ends the search. */
const CONCLUSIVE_EXTENT_SHARE = 0.4;
/** A seed on an object can grow over the surface too, which adds only the object's extent. */
const MIN_EXTENT_GAIN = 1.5;
const MIN_PART_EXTENT_SHARE = 0.25;
const MAX_PART_HUE_CONTRAST = 0.5;
const MAX_PART_LUMA_DIFFERENCE = 1;
/** Of the patches of one material, a large one is the best seed. */
const OWN_AREA_EXPONENT = 0.4;

/** Furniture rarely hides all of a wall's top, and a rug does not reach a floor's far edge. */
const EDGE_BAND_PX = 15;
const TOP_BAND_WEIGHT = 8;
/** In deep shadow all materials look alike. */
const MAX_BLACK_LUMA = -3.8;
const BLACK_WEIGHT = 0.2;
const CROSSING_PENALTY = 2;
const FLOOR_CROSSING_PENALTY = 8;
const MIN_FLOOR_TOP_WIDTH_PX = 15;
const MIN_FLOOR_NEAR_WIDTH_PX = 15;
const ENCLOSED_FLOOR_WEIGHT = 0.1;

/** The spatial moments of a patch. `weight` is its area, scaled by how likely it is to be the surface. */
interface Mass {
  patch: Patch;
  weight: number;
  /** The width over which the patch lies along the area's top. */
  topWidthPx: number;
  /** The length over which the patch lies along the area's bottom or the photo's sides. */
  nearWidthPx: number;
  x: number;
  y: number;
  squaredRadius: number;
}

interface Attempt {
  candidate: Patch;
  surface: Set<Patch>;
  extent: number;
}

function measureMass({ marginDepths, pixels }: AreaGraph, patch: Patch): Mass {
  const { areaIndices, superpixels, color } = patch;
  const topShare = estimateShare(
    areaIndices,
    index => marginDepths[index - EDGE_BAND_PX * pixels.width] !== 0,
  );
  const nearShare = estimateShare(areaIndices, index => {
    const x = index % pixels.width;
    return (
      marginDepths[index + EDGE_BAND_PX * pixels.width] !== 0 ||
      Math.min(x, pixels.width - x) < EDGE_BAND_PX
    );
  });
  const likelihood =
    ((1 + TOP_BAND_WEIGHT * topShare) *
      (color.luma < MAX_BLACK_LUMA ? BLACK_WEIGHT : 1)) /
    (1 + CROSSING_PENALTY * measureCrossingShare(patch));
  const getSize = ({ indices }: Superpixel): number => indices.length;
  return {
    patch,
    weight: likelihood * areaIndices.length,
    topWidthPx: (topShare * areaIndices.length) / EDGE_BAND_PX,
    nearWidthPx: (nearShare * areaIndices.length) / EDGE_BAND_PX,
    x: averageBy(superpixels, ({ x }) => x, getSize),
    y: averageBy(superpixels, ({ y }) => y, getSize),
    squaredRadius: averageBy(superpixels, ({ x, y }) => x * x + y * y, getSize),
  };
}

/** Returns the moment of inertia, which is greater for the floor around a rug than for the rug. */
function measureExtent(masses: readonly Mass[]): number {
  const getWeight = (mass: Mass): number => mass.weight;
  const variance =
    averageBy(masses, mass => mass.squaredRadius, getWeight) -
    averageBy(masses, mass => mass.x, getWeight) ** 2 -
    averageBy(masses, mass => mass.y, getWeight) ** 2;
  return sumBy(masses, getWeight) * Math.max(1, variance);
}

/** Returns a factor that is low for furniture, which crosses a floor's far edge, and for a rug, which does not reach it. */
function rateFloor(masses: readonly Mass[]): number {
  const crossingWidthPx = sumBy(masses, mass => mass.patch.crossingWidthPx);
  const topWidthPx = sumBy(masses, mass => mass.topWidthPx);
  const objectShare = Math.min(
    1,
    Math.max(crossingWidthPx, MIN_FLOOR_TOP_WIDTH_PX) / topWidthPx,
  );
  // Until the far edge is fitted, the floor crosses it too. Unlike furniture, it also runs towards the camera.
  const isEnclosed =
    sumBy(masses, mass => mass.nearWidthPx) < MIN_FLOOR_NEAR_WIDTH_PX;
  return (
    (isEnclosed ? ENCLOSED_FLOOR_WEIGHT : 1) /
    (1 + FLOOR_CROSSING_PENALTY * objectShare)
  );
}

/** Returns the largest patches, with those of the most widespread material first. */
async function rankCandidates(
  { task, indices }: AreaGraph,
  masses: readonly Mass[],
): Promise<Patch[]> {
  const largestMasses = [...masses]
    .sort(
      (first, second) =>
        second.patch.areaIndices.length - first.patch.areaIndices.length,
    )
    .slice(0, MAX_CANDIDATE_COUNT);
  const candidates = await task.map(largestMasses, mass => ({
    patch: mass.patch,
    score:
      measureExtent(
        masses.filter(other => haveSameMaterial(mass.patch, other.patch)),
      ) *
      mass.patch.areaIndices.length ** OWN_AREA_EXPONENT,
  }));
  // The likeliest candidate may cross the junction, as a partly marked surface does.
  return candidates
    .sort((first, second) => second.score - first.score)
    .map(({ patch }) => patch)
    .filter(
      (patch, rank) =>
        rank === 0 ||
        !isStanding(patch) ||
        patch.areaIndices.length >
          MIN_CROSSING_CANDIDATE_SHARE * indices.length,
    );
}

/** Returns the best surface, with the others that are comparable parts of it, such as beyond a rug. */
function combineAttempts(attempts: readonly Attempt[]): Set<Patch> {
  const best = attempts.reduce((earlier, later) =>
    later.extent > MIN_EXTENT_GAIN * earlier.extent ? later : earlier,
  );
  const otherParts = attempts.filter(
    ({ candidate, surface, extent }) =>
      !surface.has(best.candidate) &&
      extent > MIN_PART_EXTENT_SHARE * best.extent &&
      measureHueContrast(
        subtractColors(candidate.color, best.candidate.color),
      ) < MAX_PART_HUE_CONTRAST &&
      Math.abs(candidate.color.luma - best.candidate.color.luma) <
        MAX_PART_LUMA_DIFFERENCE,
  );
  return new Set([best, ...otherParts].flatMap(({ surface }) => [...surface]));
}

/** Grows a surface from each of the likeliest patches, and returns the one with the greatest extent. */
export async function findSurface(
  graph: AreaGraph,
  patchGraph: PatchGraph,
): Promise<Set<Patch>> {
  const { patches } = patchGraph;
  const masses = await graph.task.map(patches, patch =>
    measureMass(graph, patch),
  );
  const conclusiveExtent = CONCLUSIVE_EXTENT_SHARE * measureExtent(masses);
  const palePatches = new Set(
    graph.isFloor ? findPalePatches(graph, patches) : [],
  );
  const possibleSeeds = patches.filter(patch => !palePatches.has(patch));
  const rankedCandidates = await rankCandidates(
    graph,
    masses.filter(({ patch }) => !palePatches.has(patch)),
  );
  const junctionPatch = graph.isFloor ? findJunctionPatch(patches) : undefined;
  let candidates = junctionPatch
    ? [junctionPatch, ...rankedCandidates]
    : rankedCandidates;
  const attempts: Attempt[] = [];
  while (attempts.length < MAX_ATTEMPT_COUNT && candidates.length > 0) {
    const [candidate] = candidates;
    const surface = new Set(
      await growSurface(
        graph,
        patchGraph,
        listSeeds(graph, candidate, possibleSeeds),
        palePatches,
      ),
    );
    const surfaceMasses = masses.filter(({ patch }) => surface.has(patch));
    const extent =
      measureExtent(surfaceMasses) *
      (graph.isFloor ? rateFloor(surfaceMasses) : 1);
    if (extent > conclusiveExtent) {
      return surface;
    }
    attempts.push({ candidate, surface, extent });
    candidates = candidates.filter(patch => !surface.has(patch));
  }
  return attempts.length > 0 ? combineAttempts(attempts) : new Set();
}

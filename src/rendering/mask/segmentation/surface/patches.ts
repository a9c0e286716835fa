import { getMedian, getPercentile } from '../../../percentile';
import type { LogColor } from '../logColor';
import { averageBy, sampleItems } from '../statistics';
import {
  measureCrossingWidth,
  measureJunctionLength,
  type AreaGraph,
} from './areaGraph';
import { averageAlongBorders, measureSharpness, type Border } from './borders';
import {
  measureColorChange,
  type ColorChange,
  type ColorPair,
} from './lightChange';
import { indexRegions, measureThickness, type Region } from './regions';
import type { Superpixel } from './superpixels';
import { measureGrain, measureVariation, sampleRegionPixels } from './texture';

const MAX_BORDER_SAMPLE_COUNT = 60;
/** Most borders with this contrast are outlines of objects, so they show how sharp the photo is. */
const MIN_OUTLINE_CONTRAST = 0.6;
const OUTLINE_SHARPNESS_PERCENTILE = 0.6;
const MAX_OUTLINE_SAMPLE_COUNT = 300;

/** Averages along the boundary between two patches. */
interface Edge {
  lengthPx: number;
  /** The median, so that a lamp's pole along a part of the boundary does not make all of it an outline. */
  contrast: number;
  edgeContrast: number;
  /** 1 is as sharp as the photo's typical outline. */
  sharpness: number;
}

/** A boundary as one of its patches has it. */
export interface Contact extends Edge {
  neighbor: Patch;
  /** The references are the neighbour's. */
  colorPairs: ColorPair[];
  colorChange: ColorChange;
}

/** A connected part of one material, which is wholly surface or wholly object. */
export interface Patch {
  superpixels: Superpixel[];
  /** Excludes the margin. */
  areaIndices: number[];
  /** The width over which the patch continues across the junction. */
  crossingWidthPx: number;
  /** The width over which the patch reaches the junction. */
  junctionLengthPx: number;
  perimeterPx: number;
  thicknessPx: number;
  color: LogColor;
  variation: number;
  grain: number;
  contacts: Contact[];
}

async function createPatch(graph: AreaGraph, region: Region): Promise<Patch> {
  const { superpixels } = region;
  const areaIndices: number[] = [];
  const marginIndices: number[] = [];
  await graph.task.forEachSlowItem(superpixels, ({ indices }) =>
    indices.forEach(index =>
      (graph.marginDepths[index] === 0 ? areaIndices : marginIndices).push(
        index,
      ),
    ),
  );
  const averageColor = (axis: keyof LogColor): number =>
    averageBy(
      superpixels,
      ({ color }) => color[axis],
      ({ indices }) => indices.length,
    );
  const sampleIndices = sampleRegionPixels(region);
  const thicknessPx = measureThickness(region);
  return {
    superpixels,
    areaIndices,
    crossingWidthPx: measureCrossingWidth(graph, marginIndices),
    junctionLengthPx: measureJunctionLength(graph, areaIndices),
    perimeterPx: region.sizePx / thicknessPx,
    thicknessPx,
    color: {
      luma: averageColor('luma'),
      warmth: averageColor('warmth'),
      tint: averageColor('tint'),
    },
    variation: measureVariation(graph, sampleIndices),
    grain: measureGrain(graph, sampleIndices),
    contacts: [],
  };
}

function measureOutlineSharpness(
  graph: AreaGraph,
  regions: readonly Region[],
): number {
  const outlineBorders = regions
    .flatMap(region => [...region.boundaries.values()])
    .flatMap(boundary => boundary.borders)
    .filter(border => border.contrast > MIN_OUTLINE_CONTRAST);
  const sharpnesses = sampleItems(outlineBorders, MAX_OUTLINE_SAMPLE_COUNT)
    .map(border => measureSharpness(graph, border))
    .filter(sharpness => sharpness > 0);
  return sharpnesses.length > 0
    ? getPercentile(sharpnesses, OUTLINE_SHARPNESS_PERCENTILE)
    : 1;
}

function measureBoundarySharpness(
  graph: AreaGraph,
  borders: readonly Border[],
): number {
  const measurements = borders
    .map(border => ({ border, sharpness: measureSharpness(graph, border) }))
    .filter(({ sharpness }) => sharpness > 0);
  return averageBy(
    measurements,
    ({ sharpness }) => sharpness,
    ({ border }) => border.crossings.length * border.contrast,
  );
}

/** Measures the `regions` that have pixels in the area, and the boundaries between them. */
export async function createPatches(
  graph: AreaGraph,
  regions: readonly Region[],
): Promise<Patch[]> {
  const regionsBySuperpixel = indexRegions(regions);
  const outlineSharpness = measureOutlineSharpness(graph, regions);

  function createContact(
    region: Region,
    neighbor: Patch,
    borders: readonly Border[],
    edge: Edge,
  ): Contact {
    const colorPairs = borders.map(({ first, second, crossings }) =>
      regionsBySuperpixel.get(first) === region
        ? { superpixel: first, reference: second, weight: crossings.length }
        : { superpixel: second, reference: first, weight: crossings.length },
    );
    return {
      ...edge,
      neighbor,
      colorPairs,
      colorChange: measureColorChange(colorPairs),
    };
  }

  const patchesByRegion = new Map<Region, Patch>();
  for (const region of regions) {
    const patch = await createPatch(graph, region);
    if (patch.areaIndices.length === 0) {
      continue;
    }
    patchesByRegion.set(region, patch);
    for (const [neighborRegion, boundary] of region.boundaries) {
      const neighbor = patchesByRegion.get(neighborRegion);
      if (neighbor) {
        const borders = sampleItems(boundary.borders, MAX_BORDER_SAMPLE_COUNT);
        const edge = {
          lengthPx: boundary.lengthPx,
          contrast: getMedian(
            borders.flatMap(({ crossings, contrast }) =>
              crossings.map(() => contrast),
            ),
          ),
          edgeContrast: averageAlongBorders(
            borders,
            border => border.edgeContrast,
          ),
          sharpness:
            measureBoundarySharpness(graph, borders) / outlineSharpness,
        };
        patch.contacts.push(createContact(region, neighbor, borders, edge));
        neighbor.contacts.push(
          createContact(neighborRegion, patch, borders, edge),
        );
        await graph.task.yieldIfDue();
      }
    }
  }
  return [...patchesByRegion.values()];
}

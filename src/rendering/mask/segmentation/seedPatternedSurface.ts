import { calculateBounds, clamp } from '../../../domain/geometry';
import { getMedian } from '../../surface/lighting/percentile';
import {
  assignColorBins,
  createHistogram,
  filterHistogram,
  seedFromSamples,
  type BinRadii,
} from './colorHistogram';
import type { Component } from './connectivity';
import { findFloorHighlights } from './findFloorHighlights';
import { findStandingPatches } from './findStandingPatches';
import { fillPixels, FOREGROUND, markPixels, type Seeds } from './labels';
import { measureOutline } from './measureOutline';
import {
  estimateMean,
  hasNeighborWithValue,
  samplePixels,
  type PixelGraph,
} from './pixelGraph';

/** The cells of this square grid fit the bits of one integer. */
const GRID_SIZE = 5;
/** Colours this close count as one material under different light. */
const LIGHT_VARIATION: BinRadii = { luma: 3, warmth: 3, tint: 0 };
/** Sun and lamps also make a material this much brighter and warmer, but never the reverse. */
const HIGHLIGHT_VARIATION: BinRadii = { luma: 4, warmth: 2, tint: 1 };
const MIN_PATTERN_SPREAD = 0.5;
const MIN_PATCH_SPREAD = 0.4;
/** A patch with more of its repeats' total area is spread by its own size, like a duvet. */
const MAX_REPEAT_SHARE = 0.4;
/** A large sun patch has no repeats either, but it keeps the surface's hue. */
const MAX_SUN_WARMTH_CHANGE = 0.55;
const MIN_OBJECT_SIZE_PX = 100;
/** Perimeter squared over area. The ground around motifs is far more ragged than an object. */
const MAX_OBJECT_RAGGEDNESS = 200;
const MIN_OBJECT_CONTRAST = 0.2;
/** Perspective and light let the repeats of one patch differ this much. */
const PATCH_TOLERANCES = [
  ['tint', 0.08],
  ['warmth', 0.7],
  ['luma', 1.8],
  ['logArea', 2],
  ['logThickness', 0.6],
] as const;

function countBits(bits: number): number {
  return bits === 0 ? 0 : 1 + countBits(bits & (bits - 1));
}

/** A grid over the graph's bounds. A set of its cells is a bit mask. */
interface Grid {
  getCell(index: number): number;
  getCells(indices: readonly number[]): number;
  /** Returns the share of the area's cells that `cells` contains. */
  getSpread(cells: number): number;
}

interface PatchFeatures {
  patch: Component;
  isRagged: boolean;
  cells: number;
  luma: number;
  warmth: number;
  tint: number;
  logArea: number;
  logThickness: number;
}

function createGrid({ indices, pixels: { width } }: PixelGraph): Grid {
  const bounds = calculateBounds(
    samplePixels(indices).map(index => ({
      x: index % width,
      y: index / width,
    })),
  );
  const toPosition = (offsetPx: number, lengthPx: number): number =>
    clamp(
      Math.floor((GRID_SIZE * offsetPx) / (lengthPx + 1)),
      0,
      GRID_SIZE - 1,
    );

  function getCell(index: number): number {
    const column = toPosition((index % width) - bounds.x, bounds.width);
    const row = toPosition(index / width - bounds.y, bounds.height);
    return 1 << (row * GRID_SIZE + column);
  }

  function getCells(cellIndices: readonly number[]): number {
    return samplePixels(cellIndices).reduce(
      (cells, index) => cells | getCell(index),
      0,
    );
  }

  const cellCount = Math.max(1, countBits(getCells(indices)));
  return {
    getCell,
    getCells,
    getSpread: cells => countBits(cells) / cellCount,
  };
}

/** Returns, for each colour bin, the spread of the pixels that have about that colour. */
async function measureColorSpread(
  graph: PixelGraph,
  grid: Grid,
  bins: Uint16Array,
): Promise<Float64Array> {
  const cellsByBin = createHistogram();
  await graph.task.forEach(graph.indices, index => {
    cellsByBin[bins[index]] |= grid.getCell(index);
  });
  const dilatedCells = await filterHistogram(
    graph,
    cellsByBin,
    LIGHT_VARIATION,
    (previous, current, next) => previous | current | next,
  );
  const litCells = await filterHistogram(
    graph,
    dilatedCells,
    HIGHLIGHT_VARIATION,
    (previous, current) => previous | current,
  );
  return litCells.map(grid.getSpread);
}

function arePatchesAlike(first: PatchFeatures, second: PatchFeatures): boolean {
  return PATCH_TOLERANCES.every(
    ([feature, tolerance]) =>
      Math.abs(first[feature] - second[feature]) < tolerance,
  );
}

/** Returns the pixels of the patches that, unlike stripes or tiles, do not repeat over the area. */
async function findUniquePatches(
  graph: PixelGraph,
  grid: Grid,
  patches: readonly Component[],
): Promise<number[]> {
  const isInPatch = new Uint8Array(graph.pixelCount);
  const allFeatures: PatchFeatures[] = [];
  for (const patch of patches) {
    fillPixels(isInPatch, patch, 1);
    const perimeterShare = estimateMean(patch, index =>
      hasNeighborWithValue(graph, isInPatch, index, 0),
    );
    allFeatures.push({
      patch,
      isRagged: perimeterShare ** 2 * patch.length > MAX_OBJECT_RAGGEDNESS,
      cells: grid.getCells(patch),
      luma: estimateMean(patch, index => graph.luma[index]),
      warmth: estimateMean(patch, index => graph.warmth[index]),
      tint: estimateMean(patch, index => graph.tint[index]),
      logArea: Math.log(patch.length),
      logThickness: -Math.log(perimeterShare),
    });
    await graph.task.yieldIfDue();
  }

  const medianWarmth = getMedian(
    samplePixels(graph.indices).map(index => graph.warmth[index]),
  );
  const uniquePatches: Component[] = [];
  for (const features of allFeatures.filter(({ isRagged }) => !isRagged)) {
    const repeats = allFeatures.filter(other =>
      arePatchesAlike(features, other),
    );
    const spread = grid.getSpread(
      repeats.reduce((cells, repeat) => cells | repeat.cells, 0),
    );
    const repeatsAreaPx = repeats.reduce(
      (sum, { patch }) => sum + patch.length,
      0,
    );
    const isLargeObject =
      features.patch.length > MAX_REPEAT_SHARE * repeatsAreaPx &&
      Math.abs(features.warmth - medianWarmth) > MAX_SUN_WARMTH_CHANGE;
    if (
      (spread < MIN_PATCH_SPREAD || isLargeObject) &&
      measureOutline(graph, features.patch).contrast > MIN_OBJECT_CONTRAST
    ) {
      uniquePatches.push(features.patch);
    }
    await graph.task.yieldIfDue();
  }
  return uniquePatches.flat();
}

/**
 * Seeds wallpaper, brick or tiles. A pattern repeats its colours and its smooth `patches` over the
 * whole area, whereas those of an object are local.
 */
export async function seedPatternedSurface(
  graph: PixelGraph,
  patches: readonly Component[],
  isFloor: boolean,
): Promise<Seeds> {
  const { indices, task } = graph;
  const grid = createGrid(graph);
  const bins = await assignColorBins(graph);
  const colorSpread = await measureColorSpread(graph, grid, bins);
  const isHighlight = markPixels(
    graph.pixelCount,
    isFloor ? await findFloorHighlights(graph) : [],
  );
  const uniqueIndices = await findUniquePatches(
    graph,
    grid,
    patches.filter(patch => patch.length >= MIN_OBJECT_SIZE_PX),
  );
  const objectIndices = await task.filter(
    uniqueIndices,
    index => !isHighlight[index],
  );

  const isObject = markPixels(graph.pixelCount, objectIndices);
  const isPattern = (index: number): boolean =>
    !isObject[index] &&
    (isHighlight[index] === 1 ||
      colorSpread[bins[index]] >= MIN_PATTERN_SPREAD);
  const standingIndices = (
    await findStandingPatches(graph, patches, isFloor, isPattern)
  ).flat();
  fillPixels(isObject, standingIndices, 1);
  const seeds = await seedFromSamples(graph, bins, {
    foreground: await task.filter(indices, index => !isPattern(index)),
    background: await task.filter(indices, isPattern),
  });
  fillPixels(seeds.labels, objectIndices, FOREGROUND);
  fillPixels(seeds.labels, standingIndices, FOREGROUND);
  return seeds;
}

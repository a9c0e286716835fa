import type { Component } from './connectivity';
import { markPixels } from './labels';
import {
  createPixelGraph,
  getSmoothnessLimit,
  measureEdge,
  type PixelGraph,
} from './pixelGraph';

/** How far each side of the junction is examined, which allows for a hand-placed corner. */
const REACH_PX = 6;
/** A greater change over the whole reach is a blurred edge, not shading. */
const MAX_SHADING_CONTRAST = 0.5;
/** Grain makes two pixels of one material differ this much. */
const MAX_GRAIN_CONTRAST = 0.15;
/** On a grainier surface every column has an edge, so a partly marked one cannot be recognised. */
const MAX_NOISE = 0.06;
const SECTION_COUNT = 10;
const MAX_SMOOTH_SECTION_SHARE = 0.35;
const MAX_MATCHING_COLUMN_SHARE = 0.35;

const MIN_CROSSING_WIDTH_PX = 4;
/** Of a patch's columns on the junction, the share that must have no edge. */
const MIN_CROSSING_SHARE = 0.2;
/** A larger share of the area may be the surface itself. */
const MAX_PATCH_SHARE = 0.15;

/** One column of the junction: a floor's far edge, or the lower edge of any other surface. */
interface JunctionColumn {
  /** The area's last pixel in the column. */
  index: number;
  /** Which of about `SECTION_COUNT` equal parts of the junction contains the column. */
  section: number;
  /** The colour distance from one side of the junction to the other. */
  contrast: number;
  hasEdge: boolean;
}

/** Returns the area's last pixel in each column, except on its sides and at the photo's border. */
async function findJunctionPixels(
  { indices, isInside, pixelCount, pixels: { width }, task }: PixelGraph,
  outwardOffset: number,
): Promise<number[]> {
  const outline = await task.filter(
    indices,
    index => !isInside[index + outwardOffset],
  );
  const innermostFirst = outwardOffset > 0 ? outline : outline.reverse();
  const outermostByColumn = new Map(
    innermostFirst.map(index => [index % width, index]),
  );
  const margin = (REACH_PX + 1) * width;
  return [...outermostByColumn.values()].filter(index => {
    const innerIndex = index - 2 * outwardOffset;
    const isOnSide = !isInside[innerIndex - 1] || !isInside[innerIndex + 1];
    return !isOnSide && index >= margin && index < pixelCount - margin;
  });
}

async function measureJunction(
  graph: PixelGraph,
  isFloor: boolean,
): Promise<JunctionColumn[]> {
  const { pixels, pixelCount, task } = graph;
  const { width } = pixels;
  const junctionIndices = await findJunctionPixels(
    graph,
    isFloor ? -width : width,
  );
  const reachOffset = REACH_PX * width;
  const listColumnPixels = (index: number): number[] =>
    Array.from(
      { length: 2 * REACH_PX + 1 },
      (_value, row) => index - reachOffset + row * width,
    );
  // `graph` has no colours outside the area.
  const isInBand = markPixels(
    pixelCount,
    junctionIndices.flatMap(listColumnPixels),
  );
  const band = await createPixelGraph(
    pixels,
    task,
    index => isInBand[index] === 1,
  );

  const maxEdge = getSmoothnessLimit(graph);
  const sectionWidthPx = junctionIndices.length / SECTION_COUNT;
  return junctionIndices.map(index => {
    const contrast = measureEdge(
      band,
      index - reachOffset,
      index + reachOffset,
    );
    const hasStep = listColumnPixels(index)
      .slice(1)
      .some(
        lowerIndex =>
          measureEdge(band, lowerIndex - width, lowerIndex) > maxEdge,
      );
    return {
      index,
      section: Math.floor((index % width) / sectionWidthPx),
      contrast,
      hasEdge: hasStep || contrast > MAX_SHADING_CONTRAST,
    };
  });
}

/** Counts the sections that contain at least two of `columns`, since a single column may be noise. */
function countSections(columns: readonly JunctionColumn[]): number {
  const sections = columns.map(({ section }) => section);
  return new Set(
    sections.filter(
      (section, position) => sections.indexOf(section) < position,
    ),
  ).size;
}

/** Furniture hides a junction locally, whereas a partly marked surface continues all along it. */
function isSurfaceContinuing(
  surfaceColumns: readonly JunctionColumn[],
): boolean {
  const smoothColumns = surfaceColumns.filter(({ hasEdge }) => !hasEdge);
  const matchingColumns = surfaceColumns.filter(
    ({ contrast }) => contrast < MAX_GRAIN_CONTRAST,
  );
  return (
    countSections(smoothColumns) >
      MAX_SMOOTH_SECTION_SHARE * countSections(surfaceColumns) ||
    matchingColumns.length > MAX_MATCHING_COLUMN_SHARE * surfaceColumns.length
  );
}

/**
 * Returns the `patches` that rise above a floor's far edge or reach below a wall's base, which
 * makes them furniture whatever their colour. Returns none if the surface does not end there.
 */
export async function findStandingPatches(
  graph: PixelGraph,
  patches: readonly Component[],
  isFloor: boolean,
  hasSurfaceColor: (index: number) => boolean,
): Promise<Component[]> {
  if (graph.noise > MAX_NOISE) {
    return [];
  }
  const columns = await measureJunction(graph, isFloor);
  if (
    isSurfaceContinuing(columns.filter(({ index }) => hasSurfaceColor(index)))
  ) {
    return [];
  }

  const isOnJunction = markPixels(
    graph.pixelCount,
    columns.map(({ index }) => index),
  );
  const isCrossing = markPixels(
    graph.pixelCount,
    columns.filter(({ hasEdge }) => !hasEdge).map(({ index }) => index),
  );
  const maxSizePx = MAX_PATCH_SHARE * graph.indices.length;
  const standingPatches: Component[] = [];
  for (const patch of patches.filter(
    ({ length }) => length >= MIN_CROSSING_WIDTH_PX && length < maxSizePx,
  )) {
    const junctionIndices = await graph.task.filter(
      patch,
      index => isOnJunction[index] === 1,
    );
    const crossingWidthPx = junctionIndices.filter(
      index => isCrossing[index],
    ).length;
    if (
      crossingWidthPx >= MIN_CROSSING_WIDTH_PX &&
      crossingWidthPx >= MIN_CROSSING_SHARE * junctionIndices.length
    ) {
      standingPatches.push(patch);
    }
  }
  return standingPatches;
}

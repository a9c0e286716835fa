import { assignColorBins } from './colorHistogram';
import { createColorTest, type PixelTest } from './colorTests';
import {
  dilatePixels,
  findComponents,
  findSurroundingPixels,
} from './connectivity';
import { findPatchesUnderStroke } from './findPatchesUnderStroke';
import { growRegion } from './growRegion';
import {
  createSeeds,
  fillPixels,
  FOREGROUND,
  markPixels,
  UNLABELED,
  type Labels,
} from './labels';
import { isOnBorder, type PixelGraph } from './pixelGraph';
import { propagateLabels } from './propagateLabels';
import { estimateShare, sampleItems } from './statistics';

/** In a room, a larger smooth share of the photo includes a wall or a floor. */
const MAX_SMOOTH_OBJECT_SHARE = 0.18;
const SNAP_RADIUS_PX = 4;
/** The matte needs labels this far on the other side of the edge. */
const CONTEXT_RADIUS_PX = 8;
const MAX_HOLE_SHARE = 0.25;
const MIN_GAP_SIZE_PX = 12;

export type PhotoSubject = 'room' | 'product';

interface Selection {
  strokeIndices: number[];
  label: number;
  /** The mask so far. */
  currentLabels: Labels;
  subject: PhotoSubject;
}

/** Finds what `region` encloses, such as a cushion, except gaps that show the surroundings. */
async function findEnclosedParts(
  graph: PixelGraph,
  bins: Uint16Array,
  region: readonly number[],
): Promise<number[]> {
  const isInRegion = markPixels(graph.pixelCount, region);
  const holes = (
    await findComponents(graph, index => !isInRegion[index])
  ).filter(
    hole =>
      hole.length < MAX_HOLE_SHARE * region.length &&
      !hole.some(index => isOnBorder(graph, index)),
  );
  const surroundings = await findSurroundingPixels(
    graph,
    region.concat(holes.flat()),
    CONTEXT_RADIUS_PX,
  );
  const hasSurroundingColor = await createColorTest(
    graph,
    bins,
    sampleItems(surroundings).map(index => bins[index]),
  );
  return holes
    .filter(
      hole =>
        hole.length < MIN_GAP_SIZE_PX ||
        estimateShare(hole, hasSurroundingColor) < 0.5,
    )
    .flat();
}

/**
 * Gives `label` to the object or surface under a stroke, up to its edges. The result is unlabelled
 * away from the selection, where the mask stays as it is.
 */
export async function selectRegion(
  graph: PixelGraph,
  { strokeIndices, label, currentLabels, subject }: Selection,
): Promise<Labels> {
  const isSelectable: PixelTest = index => currentLabels[index] !== label;
  const bins = await assignColorBins(graph);
  const grownRegion = await growRegion(
    graph,
    bins,
    strokeIndices,
    isSelectable,
  );
  const hasLeaked =
    subject === 'room' &&
    label === FOREGROUND &&
    grownRegion.smoothAreaPx > MAX_SMOOTH_OBJECT_SHARE * graph.pixelCount;
  const certainIndices = hasLeaked
    ? [
        ...new Set(
          strokeIndices.concat(
            await findPatchesUnderStroke(graph, strokeIndices),
          ),
        ),
      ]
    : grownRegion.certainIndices;
  const possibleIndices = hasLeaked ? [] : grownRegion.possibleIndices;
  const enclosedParts =
    label === FOREGROUND
      ? await findEnclosedParts(graph, bins, certainIndices)
      : [];
  const region = certainIndices.concat(enclosedParts);

  const seeds = createSeeds(graph.pixelCount);
  seeds.foregroundProbabilities.fill(0.5);
  seeds.labels.set(currentLabels);
  const snapBand = await findSurroundingPixels(graph, region, SNAP_RADIUS_PX);
  fillPixels(
    seeds.labels,
    snapBand.concat(possibleIndices).filter(isSelectable),
    UNLABELED,
  );
  fillPixels(seeds.labels, region, label);
  const snappedLabels = await propagateLabels(graph, seeds);

  const labels = new Uint8Array(graph.pixelCount);
  await graph.task.forEach(
    await dilatePixels(graph, region, CONTEXT_RADIUS_PX),
    index => {
      labels[index] = snappedLabels[index];
    },
  );
  return labels;
}

import { getMedian, getPercentile } from '../../percentile';
import { createBackgroundModel } from './backgroundModel';
import { assignColorBins, seedFromSamples } from './colorHistogram';
import {
  dilatePixels,
  findComponents,
  findSurroundingPixels,
  type Component,
} from './connectivity';
import {
  BACKGROUND,
  createSeeds,
  fillPixels,
  findLabeledPixels,
  FOREGROUND,
  markPixels,
  UNLABELED,
  type Labels,
} from './labels';
import type { LogColor } from './logColor';
import { getRoughness, isOnBorder, type PixelGraph } from './pixelGraph';
import { propagateLabels } from './propagateLabels';
import { estimateShare, sampleItems } from './statistics';

/** Low enough to find a white lampshade on a white sweep. */
const MIN_SMOOTHNESS_LIMIT = 0.015;
const MAX_SMOOTHNESS_LIMIT = 0.07;
const SMOOTHNESS_LIMIT_PER_NOISE = 2.5;
/** A backdrop runs along this share of the border. A product may touch a smaller one. */
const MIN_PATCH_BORDER_SHARE = 0.04;
const MIN_PLAIN_BORDER_SHARE = 0.8;
const MIN_COLOR_TOLERANCE = 0.02;
const TOLERANCE_PER_VARIATION = 3;
const VARIATION_PERCENTILE = 0.95;
/** In multiples of the colour tolerance. */
const MIN_PRODUCT_DEVIATION = 2;
const HALO_WIDTH_PX = 10;
const HALO_DISTANCES_PX = [1, 2, 3, 4, 5, 6];
const MAX_HALO_SHARE = 0.15;
/** In fractions of the photo. */
const CENTER_RADIUS = 0.25;
const BORDER_BAND_PX = 6;
const REFINEMENT_COUNT = 2;
/** Shares of the largest piece. */
const MIN_PIECE_SHARE = 0.03;
const MAX_HOLE_SHARE = 0.01;

function measureDistance({ luma, warmth, tint }: LogColor): number {
  return Math.hypot(luma, warmth, tint);
}

/** Everything that differs from the backdrop by more than the backdrop's own variation is product. */
async function labelAgainstBackdrop(
  graph: PixelGraph,
  backdropIndices: readonly number[],
  maxRoughness: number,
): Promise<Labels> {
  const compareWithBackdrop = await createBackgroundModel(
    graph,
    backdropIndices,
  );
  const variations = sampleItems(backdropIndices)
    .map(compareWithBackdrop)
    .map(measureDistance);
  const tolerance =
    MIN_COLOR_TOLERANCE +
    TOLERANCE_PER_VARIATION * getPercentile(variations, VARIATION_PERCENTILE);
  const deviations = new Float32Array(graph.pixelCount);
  const seeds = createSeeds(graph.pixelCount);
  const { labels, foregroundProbabilities } = seeds;
  fillPixels(labels, backdropIndices, BACKGROUND);
  await graph.task.forEach(
    await findLabeledPixels(graph, labels, UNLABELED),
    index => {
      const deviation = measureDistance(compareWithBackdrop(index)) / tolerance;
      deviations[index] = deviation;
      foregroundProbabilities[index] = Math.min(
        1,
        deviation / MIN_PRODUCT_DEVIATION,
      );
      if (deviation > MIN_PRODUCT_DEVIATION) {
        labels[index] = FOREGROUND;
      } else if (deviation < 1 && getRoughness(graph, index) <= maxRoughness) {
        labels[index] = BACKGROUND;
      }
    },
  );

  // JPEG compression leaves a faint halo beside a strong edge.
  const edgeBand = await findSurroundingPixels(
    graph,
    await findLabeledPixels(graph, labels, BACKGROUND),
    HALO_WIDTH_PX,
  );
  const haloIndices = await graph.task.filter(edgeBand, index =>
    HALO_DISTANCES_PX.some(distancePx =>
      graph.neighborOffsets.some(
        offset =>
          deviations[index] <
          MAX_HALO_SHARE * deviations[index + distancePx * offset],
      ),
    ),
  );
  fillPixels(labels, haloIndices, BACKGROUND);
  return propagateLabels(graph, seeds);
}

function isNearCenter(
  { pixels: { width, height } }: PixelGraph,
  index: number,
): boolean {
  return (
    Math.hypot((index % width) / width - 0.5, index / width / height - 0.5) <
    CENTER_RADIUS
  );
}

/** In a room or a showroom, the product is what has other colours than the photo's border. */
async function labelAgainstBorderColors(
  graph: PixelGraph,
  borderIndices: readonly number[],
  backdropIndices: readonly number[],
): Promise<Labels> {
  const { indices, task } = graph;
  const bins = await assignColorBins(graph);
  const borderBand = await dilatePixels(graph, borderIndices, BORDER_BAND_PX);
  const certainBackground = borderBand.concat(backdropIndices);

  async function labelFromSamples(
    foreground: number[],
    background: number[],
  ): Promise<Labels> {
    const seeds = await seedFromSamples(graph, bins, {
      foreground,
      background,
    });
    fillPixels(seeds.labels, certainBackground, BACKGROUND);
    const newLabels = await propagateLabels(graph, seeds);
    const [, ...clutter] = await findComponents(
      graph,
      index => newLabels[index] === FOREGROUND,
    );
    fillPixels(newLabels, clutter.flat(), BACKGROUND);
    return newLabels;
  }

  const isBackdrop = markPixels(graph.pixelCount, backdropIndices);
  const centerIndices = await task.filter(
    indices,
    index => !isBackdrop[index] && isNearCenter(graph, index),
  );
  let labels = await labelFromSamples(centerIndices, certainBackground);
  const listPixels = (label: number): Promise<number[]> =>
    findLabeledPixels(graph, labels, label);
  for (let count = 0; count < REFINEMENT_COUNT; count++) {
    labels = await labelFromSamples(
      await listPixels(FOREGROUND),
      await listPixels(BACKGROUND),
    );
  }

  const maxHoleSizePx = MAX_HOLE_SHARE * (await listPixels(FOREGROUND)).length;
  const gaps = await findComponents(
    graph,
    index => labels[index] === BACKGROUND,
  );
  fillPixels(
    labels,
    gaps.filter(gap => gap.length < maxHoleSizePx).flat(),
    FOREGROUND,
  );
  return labels;
}

/** Separates the product in the middle of a photo from its surroundings. */
export async function segmentProduct(graph: PixelGraph): Promise<Labels> {
  const borderIndices = await graph.task.filter(graph.indices, index =>
    isOnBorder(graph, index),
  );
  const borderNoise = getMedian(
    borderIndices.map(index => getRoughness(graph, index)),
  );
  const maxRoughness = Math.min(
    MIN_SMOOTHNESS_LIMIT + SMOOTHNESS_LIMIT_PER_NOISE * borderNoise,
    MAX_SMOOTHNESS_LIMIT,
  );

  function measureBorderShare(patch: Component): number {
    const isInPatch = markPixels(graph.pixelCount, patch);
    return estimateShare(borderIndices, index => isInPatch[index] === 1);
  }

  const patches = await findComponents(
    graph,
    index => getRoughness(graph, index) <= maxRoughness,
  );
  const backdropIndices = patches
    .filter(
      patch => patch.length > MIN_PATCH_BORDER_SHARE * borderIndices.length,
    )
    .filter(patch => measureBorderShare(patch) > MIN_PATCH_BORDER_SHARE)
    .flat();
  if (measureBorderShare(backdropIndices) < MIN_PLAIN_BORDER_SHARE) {
    return labelAgainstBorderColors(graph, borderIndices, backdropIndices);
  }

  const labels = await labelAgainstBackdrop(
    graph,
    backdropIndices,
    maxRoughness,
  );
  const pieces = await findComponents(
    graph,
    index => labels[index] === FOREGROUND,
  );
  const specks = pieces.filter(
    piece => piece.length < MIN_PIECE_SHARE * pieces[0].length,
  );
  fillPixels(labels, specks.flat(), BACKGROUND);
  return labels;
}

import type { PixelBuffer } from '../scene';
import { dilatePixels } from './segmentation/connectivity';
import {
  BACKGROUND,
  FOREGROUND,
  UNLABELED,
  type Labels,
} from './segmentation/labels';
import {
  hasNeighborWithValue,
  type PixelGraph,
} from './segmentation/pixelGraph';

const WINDOW_RADIUS_PX = 3;
const COVERAGE_SIGMA_PX = 1.2;
const COLOR_SIGMA_PX = 1.8;
const EDGE_BAND_PX = 2;
/** A pixel on the edge mixes both colours, so it counts only where there is no purer one. */
const EDGE_PIXEL_WEIGHT = 0.05;

/** Low-resolution images from which a shader finds each edge in the full photo. All are opaque. */
export interface MatteGuide {
  /** Red is the local share of background. Green is set where the labels apply. */
  coverage: PixelBuffer;
  /** The mean colour on each side of the nearest edge. */
  backgroundColors: PixelBuffer;
  foregroundColors: PixelBuffer;
}

interface WindowTap {
  offset: number;
  coverageWeight: number;
  colorWeight: number;
}

function createWindow(imageWidth: number): WindowTap[] {
  const taps: WindowTap[] = [];
  for (let y = -WINDOW_RADIUS_PX; y <= WINDOW_RADIUS_PX; y++) {
    for (let x = -WINDOW_RADIUS_PX; x <= WINDOW_RADIUS_PX; x++) {
      const distancePx = Math.hypot(x, y);
      if (distancePx <= WINDOW_RADIUS_PX) {
        taps.push({
          offset: y * imageWidth + x,
          coverageWeight: Math.exp(
            -0.5 * (distancePx / COVERAGE_SIGMA_PX) ** 2,
          ),
          colorWeight: Math.exp(-0.5 * (distancePx / COLOR_SIGMA_PX) ** 2),
        });
      }
    }
  }
  return taps;
}

/** Copies the outermost labels outward, over the partly covered pixels along the area's outline. */
async function extendLabels(
  graph: PixelGraph,
  labels: Labels,
): Promise<Labels> {
  const { width, height } = graph.pixels;
  const extendedLabels = labels.slice();
  await graph.task.forEach(graph.indices, index => {
    if (
      labels[index] === UNLABELED ||
      !hasNeighborWithValue(graph, labels, index, UNLABELED)
    ) {
      return;
    }
    const column = index % width;
    const row = Math.floor(index / width);
    for (
      let y = Math.max(row - EDGE_BAND_PX, 0);
      y <= Math.min(row + EDGE_BAND_PX, height - 1);
      y++
    ) {
      for (
        let x = Math.max(column - EDGE_BAND_PX, 0);
        x <= Math.min(column + EDGE_BAND_PX, width - 1);
        x++
      ) {
        extendedLabels[y * width + x] ||= labels[index];
      }
    }
  });
  return extendedLabels;
}

function createCoverage(
  { width, height }: PixelBuffer,
  labels: Labels,
): PixelBuffer {
  const colorBytes = new Uint8Array(12);
  colorBytes.set([255, 0, 0, 255], 4 * UNLABELED);
  colorBytes.set([255, 255, 0, 255], 4 * BACKGROUND);
  colorBytes.set([0, 255, 0, 255], 4 * FOREGROUND);
  const colorsByLabel = new Uint32Array(colorBytes.buffer);
  const colors = new Uint32Array(labels).map(label => colorsByLabel[label]);
  return { width, height, data: new Uint8Array(colors.buffer) };
}

export async function createMatteGuide(
  graph: PixelGraph,
  labels: Labels,
): Promise<MatteGuide> {
  const { pixels, indices, task } = graph;
  const { data } = pixels;
  const taps = createWindow(pixels.width);
  const coverage = createCoverage(pixels, await extendLabels(graph, labels));
  const backgroundColors = { ...pixels, data: data.slice() };
  const foregroundColors = { ...pixels, data: data.slice() };
  const edgeIndices = await task.filter(
    indices,
    index =>
      labels[index] !== UNLABELED &&
      hasNeighborWithValue(
        graph,
        labels,
        index,
        labels[index] === FOREGROUND ? BACKGROUND : FOREGROUND,
      ),
  );
  const purities = new Float32Array(graph.pixelCount).fill(1);
  edgeIndices.forEach(index => (purities[index] = EDGE_PIXEL_WEIGHT));

  /** Writes the mean colour of `label` around a pixel to `output`, and returns the label's coverage. */
  function averageWindow(
    index: number,
    label: number,
    output: Uint8Array,
  ): number {
    let coverageSum = 0;
    let weightSum = 0;
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let tapIndex = 0; tapIndex < taps.length; tapIndex++) {
      const tap = taps[tapIndex];
      const neighbor = index + tap.offset;
      if (labels[neighbor] === label) {
        const weight = tap.colorWeight * purities[neighbor];
        coverageSum += tap.coverageWeight;
        weightSum += weight;
        red += weight * data[4 * neighbor];
        green += weight * data[4 * neighbor + 1];
        blue += weight * data[4 * neighbor + 2];
      }
    }
    if (weightSum > 0) {
      output[4 * index] = Math.round(red / weightSum);
      output[4 * index + 1] = Math.round(green / weightSum);
      output[4 * index + 2] = Math.round(blue / weightSum);
    }
    return coverageSum;
  }

  await task.forEach(
    await dilatePixels(graph, edgeIndices, EDGE_BAND_PX),
    index => {
      const background = averageWindow(
        index,
        BACKGROUND,
        backgroundColors.data,
      );
      const foreground = averageWindow(
        index,
        FOREGROUND,
        foregroundColors.data,
      );
      coverage.data[4 * index] = Math.round(
        (255 * background) / (background + foreground),
      );
    },
  );
  return { coverage, backgroundColors, foregroundColors };
}

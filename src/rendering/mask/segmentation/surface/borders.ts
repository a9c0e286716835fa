import { fillPixels } from '../labels';
import {
  measureContrast,
  subtractColors,
  TINT_WEIGHT,
  type LogColor,
} from '../logColor';
import type { PixelGraph } from '../pixelGraph';
import { averageBy, sampleItems } from '../statistics';
import type { Superpixel } from './superpixels';

const MAX_PROFILE_COUNT = 4;
const MAX_HUE_BANDING = 0.12;
const BANDING_PER_DARKNESS = 0.06;
const BANDING_REDUCTION_PER_LUMA = 1.5;

/** The line along which two superpixels touch. */
export interface Border {
  first: Superpixel;
  second: Superpixel;
  /** Each pair of neighbouring pixels, as a pixel of `first` and the offset to one of `second`. */
  crossings: { index: number; offset: number }[];
  /** The colour of `first` minus that of `second`. */
  colorStep: LogColor;
  contrast: number;
  /** The part of `contrast` that is an edge, as opposed to a gradient. */
  edgeContrast: number;
}

/** JPEG compression leaves steps of hue on a dim wall, but with no step of luma. */
function estimateBanding(luma: number, lumaStep: number): number {
  const banding = Math.min(MAX_HUE_BANDING, -BANDING_PER_DARKNESS * luma);
  return Math.max(0, banding - BANDING_REDUCTION_PER_LUMA * lumaStep);
}

function createBorder(first: Superpixel, second: Superpixel): Border {
  const colorStep = subtractColors(first.color, second.color);
  const lumaStep = Math.abs(colorStep.luma);
  const contrast = Math.max(
    lumaStep,
    measureContrast(colorStep) - estimateBanding(first.color.luma, lumaStep),
  );
  return {
    first,
    second,
    crossings: [],
    colorStep,
    contrast,
    edgeContrast: contrast,
  };
}

/** Returns the colour change within two pixels of the border, less the gradient beside them. */
function measureEdgeHeight(graph: PixelGraph, { crossings }: Border): number {
  let heightSum = 0;
  for (let position = 0; position < crossings.length; position++) {
    const { index, offset } = crossings[position];
    const stride = offset > 0 ? offset : -offset;
    const start = offset > 0 ? index : index + offset;
    const edges = stride === 1 ? graph.rightEdges : graph.downEdges;
    const height =
      edges[start] +
      Math.max(edges[start - stride], edges[start + stride]) -
      2 *
        Math.min(
          edges[start - 2 * stride] ?? 0,
          edges[start + 2 * stride] ?? 0,
        );
    if (height > 0) {
      heightSum += height;
    }
  }
  return heightSum / crossings.length;
}

export async function findBorders(
  graph: PixelGraph,
  superpixels: readonly Superpixel[],
): Promise<Border[]> {
  const { isInside, task } = graph;
  const { width } = graph.pixels;
  const ids = new Int32Array(graph.pixelCount);
  await task.forEachSlowItem(superpixels, ({ id, indices }) =>
    fillPixels(ids, indices, id),
  );
  const bordersByPair = new Map<number, Border>();

  function addCrossing(index: number, neighbor: number): void {
    if (ids[index] > ids[neighbor]) {
      addCrossing(neighbor, index);
      return;
    }
    const pair = ids[index] * superpixels.length + ids[neighbor];
    let border = bordersByPair.get(pair);
    if (!border) {
      border = createBorder(
        superpixels[ids[index]],
        superpixels[ids[neighbor]],
      );
      bordersByPair.set(pair, border);
    }
    border.crossings.push({ index, offset: neighbor - index });
  }

  await task.forEach(graph.indices, index => {
    if (ids[index + 1] !== ids[index] && isInside[index + 1]) {
      addCrossing(index, index + 1);
    }
    if (ids[index + width] !== ids[index] && isInside[index + width]) {
      addCrossing(index, index + width);
    }
  });
  return task.map([...bordersByPair.values()], border => ({
    ...border,
    edgeContrast: Math.min(border.contrast, measureEdgeHeight(graph, border)),
  }));
}

export function averageAlongBorders(
  borders: readonly Border[],
  getValue: (border: Border) => number,
): number {
  return averageBy(borders, getValue, border => border.crossings.length);
}

/** Of the colour change over four pixels across the border, returns the share within the steepest two. */
export function measureSharpness(
  { luma, warmth, tint, isInside }: PixelGraph,
  { crossings, colorStep }: Border,
): number {
  function projectPixel(index: number): number {
    return (
      colorStep.luma * luma[index] +
      colorStep.warmth * warmth[index] +
      TINT_WEIGHT * colorStep.tint * tint[index]
    );
  }

  let innerSum = 0;
  let outerSum = 0;
  for (const { index, offset } of sampleItems(crossings, MAX_PROFILE_COUNT)) {
    if (!isInside[index - 2 * offset] || !isInside[index + 3 * offset]) {
      continue;
    }
    // The profile falls from `first` to `second`.
    const profile = [-2, -1, 0, 1, 2, 3].map(step =>
      projectPixel(index + step * offset),
    );
    const center = profile[1] - profile[3] > profile[2] - profile[4] ? 2 : 3;
    innerSum += profile[center - 1] - profile[center + 1];
    outerSum +=
      Math.max(profile[center - 2], profile[center - 1]) -
      Math.min(profile[center + 1], profile[center + 2]);
  }
  return innerSum > 0 ? innerSum / outerSum : 0;
}

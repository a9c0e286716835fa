import { getMedian } from '../../surface/lighting/percentile';
import type { Component } from './connectivity';
import { markPixels } from './labels';
import { measureEdge, samplePixels, type PixelGraph } from './pixelGraph';

const OUTLINE_WIDTH_PX = 5;

/** Medians along the outline of a patch. */
interface Outline {
  /** The colour distance from one side of the outline to the other. */
  contrast: number;
  /** The share of the colour change that occurs within two pixels. */
  sharpness: number;
}

function measureCrossing(
  graph: PixelGraph,
  index: number,
  offset: number,
): Outline {
  const edges = Array.from({ length: OUTLINE_WIDTH_PX }, (_value, step) =>
    measureEdge(graph, index + step * offset, index + (step + 1) * offset),
  );
  const pairSums = edges.slice(1).map((edge, step) => edge + edges[step]);
  const edgeSum = edges.reduce((sum, edge) => sum + edge, Number.EPSILON);
  return {
    contrast: measureEdge(graph, index, index + OUTLINE_WIDTH_PX * offset),
    sharpness: Math.max(...pairSums) / edgeSum,
  };
}

/** Measures the part of the outline that has a pixel of `isOuterSide` beyond it. */
export function measureOutline(
  graph: PixelGraph,
  patch: Component,
  isOuterSide: Uint8Array = graph.isInside,
): Outline {
  const isInPatch = markPixels(graph.pixelCount, patch);
  const crossings = samplePixels(patch).flatMap(index =>
    graph.neighborOffsets
      .filter(offset => {
        const outerIndex = index + OUTLINE_WIDTH_PX * offset;
        return (
          !isInPatch[index + offset] &&
          !isInPatch[outerIndex] &&
          isOuterSide[outerIndex]
        );
      })
      .map(offset => measureCrossing(graph, index, offset)),
  );
  return {
    contrast: getMedian(crossings.map(({ contrast }) => contrast)),
    sharpness: getMedian(crossings.map(({ sharpness }) => sharpness)),
  };
}

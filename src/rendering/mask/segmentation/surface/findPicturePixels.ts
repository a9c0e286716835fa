import type { Component } from '../connectivity';
import { isOnBorder } from '../pixelGraph';
import { sampleItems } from '../statistics';
import type { AreaGraph } from './areaGraph';

/** A frame in perspective fills this share of its bounding box. */
const MIN_RECTANGULARITY = 0.85;
/** An emptier frame is a moulding or an open shelf, through which the wall shows. */
const MIN_FILLED_SHARE = 0.35;

/**
 * Returns every pixel within `object` if it is a rectangle that hangs clear of the area's outline,
 * and no pixel otherwise. A picture's sky or mount often has the colour of the wall.
 */
export async function findPicturePixels(
  graph: AreaGraph,
  object: Component,
): Promise<number[]> {
  const { marginDepths } = graph;
  const { width } = graph.pixels;
  if (
    sampleItems(object).some(
      index => isOnBorder(graph, index) || marginDepths[index + width] > 0,
    )
  ) {
    return [];
  }
  const spansByRow = new Map<number, { left: number; right: number }>();
  await graph.task.forEach(object, index => {
    const column = index % width;
    const row = Math.floor(index / width);
    const span = spansByRow.get(row) ?? { left: column, right: column };
    span.left = Math.min(span.left, column);
    span.right = Math.max(span.right, column + 1);
    spansByRow.set(row, span);
  });

  const spans = [...spansByRow.values()];
  const areaPx = spans.reduce((sum, { left, right }) => sum + right - left, 0);
  const widthPx =
    Math.max(...spans.map(({ right }) => right)) -
    Math.min(...spans.map(({ left }) => left));
  if (
    areaPx < MIN_RECTANGULARITY * widthPx * spans.length ||
    object.length < MIN_FILLED_SHARE * areaPx
  ) {
    return [];
  }
  const spanIndices = [...spansByRow].flatMap(([row, { left, right }]) =>
    Array.from(
      { length: right - left },
      (_value, offset) => row * width + left + offset,
    ),
  );
  return graph.task.filter(spanIndices, index => marginDepths[index] === 0);
}

import { calculateBounds } from '../geometry';
import { sortLayers } from '../layers';
import type { Layer } from '../records';

const MIN_RUG_ASPECT_RATIO = 2.2;

/** Whether the layer is an accessory that lies flat, and so belongs under other furniture. */
export function isRug(layer: Layer): boolean {
  return (
    layer.productSnapshots[0]?.category === 'accessory' &&
    Number(layer.widthM) > MIN_RUG_ASPECT_RATIO * Number(layer.heightM)
  );
}

function doBoundsOverlap(firstLayer: Layer, secondLayer: Layer): boolean {
  const first = calculateBounds(firstLayer.points);
  const second = calculateBounds(secondLayer.points);
  const union = calculateBounds([...firstLayer.points, ...secondLayer.points]);
  return (
    union.width < first.width + second.width &&
    union.height < first.height + second.height
  );
}

/**
 * Returns how many positions `piece` must move to pass the next piece or curtain that it overlaps, or
 * 0 when there is none. So each move shows, and none is behind a wall or a floor.
 */
export function findOverlapStepCount(
  layers: readonly Layer[],
  piece: Layer,
  direction: 'forward' | 'backward',
): number {
  const stack =
    direction === 'forward' ? sortLayers(layers) : sortLayers(layers).reverse();
  const layersAhead = stack.slice(
    stack.findIndex(({ id }) => id === piece.id) + 1,
  );
  const overlapIndex = layersAhead.findIndex(
    layer =>
      (layer.kind === 'furniture' ||
        layer.kind === 'curtain' ||
        direction === 'forward') &&
      doBoundsOverlap(layer, piece),
  );
  return overlapIndex + 1;
}

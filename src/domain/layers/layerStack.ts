import { containsPoint } from '../geometry';
import type { Layer, LayerKind, PhotoPoint } from '../records';
import { getCutouts } from './layerGeometry';

export const MAX_LAYER_COUNT = 40;

/** From back to front, as these things overlap in a room. */
const KIND_ORDER: LayerKind[] = [
  'ceiling',
  'floor',
  'tile',
  'wall',
  'featureWall',
  'panel',
  'curtain',
  'furniture',
];

/** Returns the layers from back to front. */
export function sortLayers(layers: readonly Layer[]): Layer[] {
  return [...layers].sort((first, second) => first.z - second.z);
}

/** Returns the layers that are drawn, from back to front. */
export function getVisibleLayers(layers: readonly Layer[]): Layer[] {
  return sortLayers(layers).filter(layer => !layer.isHidden);
}

/** Adds or moves `layer` to `index`, counted from the back, and renumbers `z`. */
export function insertLayer(
  layers: readonly Layer[],
  layer: Layer,
  index: number,
): Layer[] {
  const stack = sortLayers(layers).filter(({ id }) => id !== layer.id);
  stack.splice(Math.max(0, index), 0, layer);
  return stack.map((item, z) => (item.z === z ? item : { ...item, z }));
}

/** Returns the index for a new layer, so that wallpaper added after a curtain goes behind it. */
export function findInsertionIndex(
  layers: readonly Layer[],
  kind: LayerKind,
): number {
  const belongsBehind = sortLayers(layers).map(
    layer => KIND_ORDER.indexOf(layer.kind) <= KIND_ORDER.indexOf(kind),
  );
  return belongsBehind.lastIndexOf(true) + 1;
}

/** Returns the frontmost visible, unlocked layer that covers `point`. */
export function findLayerAtPoint(
  layers: readonly Layer[],
  point: PhotoPoint,
): Layer | undefined {
  return getVisibleLayers(layers)
    .reverse()
    .find(
      layer =>
        !layer.isLocked &&
        containsPoint(layer.points, point) &&
        !getCutouts(layer).some(cutout => containsPoint(cutout, point)),
    );
}

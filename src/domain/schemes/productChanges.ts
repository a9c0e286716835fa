import { selectChangedFields } from '../changedFields';
import {
  attachSnapshots,
  createProductSnapshot,
  findSnapshot,
} from '../layers';
import type { Layer, Product, ProductSnapshot } from '../records';

export interface ProductChange {
  snapshot: ProductSnapshot;
  /** Null when the product was deleted, or moved to a category that the layer cannot use. */
  current: ProductSnapshot | null;
}

function areSnapshotsEqual(
  first: ProductSnapshot,
  second: ProductSnapshot,
): boolean {
  const changedFields = {
    ...selectChangedFields(first, second),
    ...selectChangedFields(second, first),
  };
  return Object.keys(changedFields).length === 0;
}

function findProductChange(
  snapshot: ProductSnapshot,
  product: Product | undefined,
): ProductChange | undefined {
  // An absent product is a library item, or one that has not synced yet.
  if (!product) {
    return undefined;
  }
  if (product.deleted || product.data.category !== snapshot.category) {
    return { snapshot, current: null };
  }
  const current = createProductSnapshot(product);
  return areSnapshotsEqual(snapshot, current)
    ? undefined
    : { snapshot, current };
}

/** Lists each product that differs from its snapshot in `layers`, once. */
export function findProductChanges(
  layers: readonly Layer[],
  findProduct: (productId: string) => Product | undefined,
): ProductChange[] {
  const changes = layers
    .flatMap(layer => layer.productSnapshots)
    .flatMap(
      snapshot =>
        findProductChange(snapshot, findProduct(snapshot.productId)) ?? [],
    );
  return [
    ...new Map(
      changes.map(change => [change.snapshot.productId, change]),
    ).values(),
  ];
}

function getPictureKey(
  layer: Layer,
  productId: string,
): string | null | undefined {
  const snapshot = findSnapshot(layer, productId);
  return snapshot?.textureKey ?? snapshot?.imageKey;
}

function updateLayer(
  layer: Layer,
  snapshots: readonly ProductSnapshot[],
): Layer {
  if (layer.kind !== 'furniture') {
    return attachSnapshots(layer, snapshots);
  }
  const updatedLayer = attachSnapshots(layer, snapshots);
  const { productId } = layer.params;
  if (
    getPictureKey(layer, productId) === getPictureKey(updatedLayer, productId)
  ) {
    return updatedLayer;
  }
  // The cut-out was made from the previous picture.
  return {
    ...updatedLayer,
    params: { ...layer.params, cutoutKey: null, cutoutStrokes: [] },
  };
}

/** Takes new snapshots of the changed products. A deleted product keeps its snapshot. */
export function applyProductChanges(
  layers: readonly Layer[],
  changes: readonly ProductChange[],
): Layer[] {
  const snapshots = changes.flatMap(change => change.current ?? []);
  return layers.map(layer => updateLayer(layer, snapshots));
}

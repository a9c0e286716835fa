import type { Layer, Product, ProductSnapshot } from '../records';

export function createProductSnapshot({
  id,
  data,
}: Pick<Product, 'id' | 'data'>): ProductSnapshot {
  const { imageKeys, ...fields } = data;
  delete fields.notes;
  return { ...fields, productId: id, imageKey: imageKeys[0] ?? null };
}

export function findSnapshot(
  layer: Pick<Layer, 'productSnapshots'>,
  productId: string | null | undefined,
): ProductSnapshot | undefined {
  return layer.productSnapshots.find(
    snapshot => snapshot.productId === productId,
  );
}

function collectProductIds(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([field, child]) =>
    field === 'productId' && typeof child === 'string'
      ? [child]
      : collectProductIds(child),
  );
}

/**
 * Makes `productIds` and `productSnapshots` list exactly the products that a `productId` field of
 * `params` names, at any depth. `newSnapshots` replace stored snapshots of the same product.
 */
export function attachSnapshots<L extends Layer>(
  layer: L,
  newSnapshots: readonly ProductSnapshot[] = [],
): L {
  const candidates = {
    productSnapshots: [...newSnapshots, ...layer.productSnapshots],
  };
  const productSnapshots = [
    ...new Set(collectProductIds(layer.params)),
  ].flatMap(productId => findSnapshot(candidates, productId) ?? []);
  return {
    ...layer,
    productIds: productSnapshots.map(snapshot => snapshot.productId),
    productSnapshots,
  };
}

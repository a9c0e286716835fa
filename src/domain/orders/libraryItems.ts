import { createProductSnapshot } from '../layers';
import type { SpaceLines } from '../pricing/priceOrder';
import { findLibraryCopy } from '../products/catalogue';
import type {
  DecimalString,
  Product,
  ProductData,
  ProductSnapshot,
} from '../records';
import { listSnapshots, replaceSnapshots } from './productRows';

function isLibraryItem(snapshot: ProductSnapshot): boolean {
  return snapshot.productId === snapshot.libraryItemId;
}

/** Replaces each library item with the user's copy of it, where `products` has one. */
export function linkLibraryItems<Lines extends SpaceLines>(
  lines: Lines,
  products: readonly Product[],
): Lines {
  return replaceSnapshots(lines, snapshot => {
    if (!isLibraryItem(snapshot)) {
      return undefined;
    }
    const copy = findLibraryCopy(products, snapshot.productId);
    return copy && createProductSnapshot(copy);
  });
}

/** Lists each library item of `lines` once. */
export function listLibraryItems(lines: SpaceLines): ProductSnapshot[] {
  const items = listSnapshots(lines).filter(isLibraryItem);
  return [...new Map(items.map(item => [item.productId, item])).values()];
}

export function createProductFromSnapshot(
  snapshot: ProductSnapshot,
  price: DecimalString,
): ProductData {
  const { productId: _productId, imageKey, ...material } = snapshot;
  return { ...material, price, imageKeys: imageKey ? [imageKey] : [] };
}

import type {
  LibraryItem,
  MediaKey,
  Product,
  ProductCategory,
  ProductData,
  Scheme,
} from '../records';
import { sortByLastEdit } from '../schemes/options';
import { createSearchIndex, type SearchIndex } from '../search';
import { sortByKey, sortByText } from '../sorting';

/** What a grid, a strip or a picker lists. */
export type CatalogueEntry = Product | LibraryItem;

const MAX_LEADING_BLANK_TILE_COUNT = 4;

export const SORT_ORDERS = [
  'recent',
  'name',
  'lowestPrice',
  'highestPrice',
] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export function isProduct(entry: CatalogueEntry): entry is Product {
  return 'data' in entry;
}

export function getEntryData(entry: CatalogueEntry): ProductData | LibraryItem {
  return isProduct(entry) ? entry.data : entry;
}

/** The first is the cover. */
export function getImageKeys(entry: CatalogueEntry): MediaKey[] {
  return isProduct(entry)
    ? entry.data.imageKeys
    : [...new Set([entry.imageKey, entry.textureKey ?? entry.imageKey])];
}

export function hasImage(entry: CatalogueEntry): boolean {
  return getImageKeys(entry).length > 0;
}

export function filterByCategories<Entry extends CatalogueEntry>(
  entries: readonly Entry[],
  categories: readonly ProductCategory[],
): Entry[] {
  return entries.filter(entry =>
    categories.includes(getEntryData(entry).category),
  );
}

export function sortProducts(
  products: readonly Product[],
  order: SortOrder,
): Product[] {
  switch (order) {
    case 'recent':
      return sortByKey(products, product => product.updatedAt, 'descending');
    case 'name':
      return sortByText(products, product => product.data.name);
    case 'lowestPrice':
      return [...products].sort(comparePrices);
    case 'highestPrice':
      return [...products].sort(comparePrices).reverse();
  }
}

function comparePrices(first: Product, second: Product): number {
  return Number(first.data.price) - Number(second.data.price);
}

export function createCatalogueIndex(
  entries: readonly CatalogueEntry[],
): SearchIndex<CatalogueEntry> {
  return createSearchIndex(entries, entry =>
    isProduct(entry)
      ? [entry.data.name, entry.data.model]
      : [entry.name, entry.model, ...entry.tags],
  );
}

export function findLibraryCopy(
  products: readonly Product[],
  libraryItemId: string,
): Product | undefined {
  return products.find(product => product.data.libraryItemId === libraryItemId);
}

/**
 * Lists the products by name, then the uncopied library items in the order of `categories`.
 * Products without an image come last when there are many, as after importing a price list.
 */
export function listChoices({
  products,
  libraryItems,
  categories,
}: {
  products: readonly Product[];
  libraryItems: readonly LibraryItem[];
  categories: readonly ProductCategory[];
}): CatalogueEntry[] {
  const ownProducts = sortProducts(
    filterByCategories(products, categories),
    'name',
  );
  const copiedIds = new Set(
    ownProducts.map(product => product.data.libraryItemId),
  );
  const uncopiedItems = libraryItems.filter(item => !copiedIds.has(item.id));
  const libraryChoices = categories.flatMap(category =>
    filterByCategories(uncopiedItems, [category]),
  );
  const productsWithImage = ownProducts.filter(hasImage);
  const productsWithoutImage = ownProducts.filter(
    product => !hasImage(product),
  );
  return productsWithoutImage.length > MAX_LEADING_BLANK_TILE_COUNT
    ? [...productsWithImage, ...libraryChoices, ...productsWithoutImage]
    : [...productsWithImage, ...productsWithoutImage, ...libraryChoices];
}

/** A layer can name a library item that the user has copied since. */
export function matchesProductId(
  entry: CatalogueEntry,
  productId: string | null | undefined,
): boolean {
  if (!productId) {
    return false;
  }
  return (
    entry.id === productId ||
    (isProduct(entry) && entry.data.libraryItemId === productId)
  );
}

/** Most recently changed first. */
export function selectSchemesUsing(
  entry: CatalogueEntry,
  schemes: readonly Scheme[],
): Scheme[] {
  const matchingSchemes = schemes.filter(scheme =>
    scheme.data.layers.some(layer =>
      layer.productIds.some(productId => matchesProductId(entry, productId)),
    ),
  );
  return sortByLastEdit(matchingSchemes);
}

import type { ProductSnapshot } from '../../../../domain/records';
import { useImportLibraryItem } from '../../../../hooks/useImportLibraryItem';
import { useLibraryItems } from '../../../../hooks/useLibraryItems';

type ProductsBySlug = Record<string, ProductSnapshot>;

/** The returned function resolves null when the device lacks any of the items or their images. */
export function useImportLibraryFabrics(): (
  slugs: readonly string[],
) => Promise<ProductsBySlug | null> {
  const libraryItems = useLibraryItems();
  const importLibraryItem = useImportLibraryItem();

  return async slugs => {
    const productsBySlug: ProductsBySlug = {};
    for (const slug of slugs) {
      const item = libraryItems.find(candidate => candidate.slug === slug);
      const product = item && (await importLibraryItem(item));
      if (!product) {
        return null;
      }
      productsBySlug[slug] = product;
    }
    return productsBySlug;
  };
}

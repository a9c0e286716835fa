import type { LibraryItem, ProductSnapshot } from '../domain/records';
import { useAccountServices } from './useAccountServices';

export function useImportLibraryItem(): (
  item: LibraryItem,
) => Promise<ProductSnapshot | null> {
  const { libraryMediaCache } = useAccountServices();
  return async ({ id, slug: _slug, tags: _tags, ...material }) => {
    await libraryMediaCache.importImage(material.imageKey);
    await libraryMediaCache.importImage(
      material.textureKey ?? material.imageKey,
    );
    return { ...material, productId: id, libraryItemId: id };
  };
}

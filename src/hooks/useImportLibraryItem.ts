import { useTranslation } from 'react-i18next';
import { useToast } from '../components/design-system';
import { createProductSnapshot } from '../domain/layers';
import { findLibraryCopy, getImageKeys } from '../domain/products/catalogue';
import type { LibraryItem, ProductSnapshot } from '../domain/records';
import { ApiError } from '../services/api/ApiError';
import { useAccountServices } from './useAccountServices';

/**
 * Returns a function that resolves the snapshot of a library item, or of the user's priced copy
 * if there is one. It resolves null after it has shown why the item's images are unavailable.
 */
export function useImportLibraryItem(): (
  item: LibraryItem,
) => Promise<ProductSnapshot | null> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { libraryMediaCache, recordStore } = useAccountServices();

  return async item => {
    const copy = findLibraryCopy(recordStore.getRecords('product'), item.id);
    if (copy) {
      return createProductSnapshot(copy);
    }
    try {
      await Promise.all(
        getImageKeys(item).map(key => libraryMediaCache.importImage(key)),
      );
    } catch (error) {
      const message =
        error instanceof ApiError
          ? t('library.notDownloaded', { name: item.name })
          : t('common.saveFailed');
      showToast({ message, isError: true });
      return null;
    }
    const { id, slug: _slug, tags: _tags, ...material } = item;
    return { ...material, productId: id, libraryItemId: id };
  };
}

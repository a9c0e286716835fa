import areDeepEqual from 'fast-deep-equal';
import { getImageKeys } from '../../domain/products/catalogue';
import type { LibraryItem } from '../../domain/records';
import { hasErrorStatus } from '../api/ApiError';
import type { AccountServices } from '../session/AccountServices';

const PAGE_SIZE = 100;
const STORED_ITEMS_NAME = 'libraryItems';

/** Undefined until the first download on this device completes. */
export function getStoredLibraryItems({
  localValueStore,
}: AccountServices): LibraryItem[] | undefined {
  return localValueStore.getValue(STORED_ITEMS_NAME);
}

/** Replaces the stored items once every page has arrived, and resolves their number. */
export async function downloadLibraryItems(
  services: AccountServices,
): Promise<number> {
  const items: LibraryItem[] = [];
  let offset: number | null = 0;
  while (offset !== null) {
    const page = await services.api.getLibraryPage({
      offset,
      limit: PAGE_SIZE,
    });
    items.push(...page.items);
    offset = page.nextOffset ?? null;
  }
  if (!areDeepEqual(items, getStoredLibraryItems(services))) {
    await services.localValueStore.setValue(STORED_ITEMS_NAME, items);
  }
  return items.length;
}

/** Downloads the stored items' missing images one at a time, leaving bandwidth for visible ones. */
export async function downloadLibraryImages(
  services: AccountServices,
): Promise<void> {
  const { libraryMediaCache } = services;
  const missingKeys = (getStoredLibraryItems(services) ?? [])
    .flatMap(getImageKeys)
    .filter(key => !libraryMediaCache.hasImage(key));
  for (const key of missingKeys) {
    try {
      await libraryMediaCache.downloadImage(key);
    } catch (error) {
      // The server can have replaced an image since the items were stored.
      if (!hasErrorStatus(error, 404)) {
        throw error;
      }
    }
  }
}

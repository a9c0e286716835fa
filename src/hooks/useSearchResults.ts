import { useMemo } from 'react';
import { searchItems, type SearchIndex } from '../domain/search';

/** The items that match `query`. The index is built at the first keystroke, so browsing and sync do not build it. */
export function useSearchResults<Item>(
  items: readonly Item[],
  createIndex: (items: readonly Item[]) => SearchIndex<Item>,
  query: string,
): readonly Item[] {
  const isSearching = query !== '';
  const index = useMemo(
    () => (isSearching ? createIndex(items) : null),
    [createIndex, items, isSearching],
  );
  return useMemo(
    () => (index ? searchItems(index, query) : items),
    [items, index, query],
  );
}

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import {
  createCatalogueIndex,
  matchesProductId,
  type CatalogueEntry,
} from '../../../domain/products/catalogue';
import { searchItems } from '../../../domain/search';
import { useLayout } from '../../../hooks/useLayout';
import { NoSearchResults, ScreenScrollView } from '../../design-system';
import { ProductTile } from './ProductTile';
import { TILE_GAP, type GridLayout } from './useGridLayout';

export interface GridProps {
  layout: GridLayout;
  query: string;
  selectedProductId?: string | null;
  loadingId?: string | null;
  onPress: (entry: CatalogueEntry) => void;
  /** A tile's test id is `<tileTestID>-<id>`. */
  tileTestID: string;
}

interface ProductGridProps extends GridProps {
  entries: readonly CatalogueEntry[];
  addedIds?: ReadonlySet<string>;
  /** Shown when `entries` is empty. */
  emptyState?: ReactElement;
}

/** A virtualised grid of the entries that match `query`. */
export function ProductGrid({
  entries,
  addedIds,
  emptyState,
  layout,
  query,
  selectedProductId,
  loadingId,
  onPress,
  tileTestID,
}: ProductGridProps): ReactElement {
  const { margin, tabBarInset } = useLayout();
  const listRef = useRef<FlashListRef<CatalogueEntry>>(null);
  const matches = useMatches(entries, query);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (matches.length === 0) {
    return (
      <ScreenScrollView hasTabBar={layout.hasTabBar}>
        {entries.length === 0 ? emptyState : <NoSearchResults query={query} />}
      </ScreenScrollView>
    );
  }

  const paddingBottom = layout.hasTabBar ? tabBarInset : 0;
  return (
    <FlashList
      ref={listRef}
      testID="product-grid"
      data={matches}
      numColumns={layout.columnCount}
      keyExtractor={entry => entry.id}
      renderItem={({ item: entry }) => (
        <ProductTile
          testID={`${tileTestID}-${entry.id}`}
          entry={entry}
          size={layout.tileSize}
          isSelected={matchesProductId(entry, selectedProductId)}
          isAdded={addedIds?.has(entry.id) ?? false}
          isLoading={entry.id === loadingId}
          onPress={() => onPress(entry)}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: margin - TILE_GAP / 2,
        paddingBottom,
      }}
    />
  );
}

/** The index is built at the first keystroke, so browsing and sync do not pay for it. */
function useMatches(
  entries: readonly CatalogueEntry[],
  query: string,
): readonly CatalogueEntry[] {
  const isSearching = query !== '';
  const index = useMemo(
    () => (isSearching ? createCatalogueIndex(entries) : null),
    [entries, isSearching],
  );
  return useMemo(
    () => (index ? searchItems(index, query) : entries),
    [entries, index, query],
  );
}

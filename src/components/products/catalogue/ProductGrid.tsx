import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  createCatalogueIndex,
  matchesProductId,
  type CatalogueEntry,
} from '../../../domain/products/catalogue';
import { useLayout } from '../../../hooks/useLayout';
import { useSearchResults } from '../../../hooks/useSearchResults';
import { NoSearchResults, ScreenScrollView } from '../../design-system';
import { ProductTile, useTileHeight } from './ProductTile';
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
  const listRef = useRef<FlatList<CatalogueEntry>>(null);
  const matches = useSearchResults(entries, createCatalogueIndex, query);
  // Rows have a calculated height. Under another screen they measure as 0, which would
  // mount all of them.
  const rowHeight = useTileHeight(layout.tileSize);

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
    <FlatList
      key={layout.columnCount}
      ref={listRef}
      testID="product-grid"
      data={matches}
      numColumns={layout.columnCount}
      getItemLayout={(_rows, index) => ({
        index,
        length: rowHeight,
        offset: index * rowHeight,
      })}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      windowSize={2}
      columnWrapperStyle={styles.row}
      renderItem={({ item: entry }) => (
        <ProductTile
          testID={`${tileTestID}-${entry.id}`}
          entry={entry}
          size={layout.tileSize}
          height={rowHeight}
          isSelected={matchesProductId(entry, selectedProductId)}
          isAdded={addedIds?.has(entry.id) ?? false}
          isLoading={entry.id === loadingId}
          onPress={() => onPress(entry)}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: margin,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: TILE_GAP },
});

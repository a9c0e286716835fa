import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Header,
  IconButton,
  Screen,
  SearchField,
} from '../../components/design-system';
import { LibraryGrid } from '../../components/products/catalogue/LibraryGrid';
import { ProductGrid } from '../../components/products/catalogue/ProductGrid';
import {
  SourceControl,
  type CatalogueSource,
} from '../../components/products/catalogue/SourceControl';
import { useTabGridLayout } from '../../components/products/catalogue/useGridLayout';
import {
  filterByCategories,
  sortProducts,
  type SortOrder,
} from '../../domain/products/catalogue';
import { PRODUCT_CATEGORIES } from '../../domain/products/categories';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useLayout } from '../../hooks/useLayout';
import { useLibraryItems } from '../../hooks/useLibraryItems';
import { useRecords } from '../../hooks/useRecords';
import { sizes, spacing } from '../../theme/theme';
import {
  CategoryChips,
  CategorySidebar,
  SIDEBAR_WIDTH_PT,
  type CategoryFilter,
} from './list/CategoryFilters';
import { NoProducts } from './list/NoProducts';
import { SortButton } from './list/SortButton';
import { useAddProductMenu } from './list/useAddProductMenu';

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { margin, isTablet, isWide } = useLayout();
  const allProducts = useFocusedValue(useRecords('product'));
  const libraryItems = useLibraryItems();
  const [source, setSource] = useState<CatalogueSource>('own');
  const [category, setCategory] = useState<CategoryFilter>('all');
  const [sortOrder, setSortOrder] = useState<SortOrder>('recent');
  const [query, setQuery] = useState<string | null>(null);
  const addMenu = useAddProductMenu({
    category: category === 'all' ? undefined : category,
    onBrowseLibrary: () => setSource('library'),
  });

  const categories = useMemo(
    () => (category === 'all' ? PRODUCT_CATEGORIES : [category]),
    [category],
  );
  const products = useMemo(
    () => sortProducts(filterByCategories(allProducts, categories), sortOrder),
    [allProducts, categories, sortOrder],
  );
  const sourceEntries = source === 'own' ? allProducts : libraryItems;
  const hasEntries = sourceEntries.length > 0;
  const hasSidebar = hasEntries && isWide;
  const isSearching = query !== null;
  const layout = useTabGridLayout(hasSidebar ? SIDEBAR_WIDTH_PT : 0);

  const actions = (
    <>
      {hasEntries && !isTablet && (
        <IconButton
          testID="products-search-toggle"
          icon={isSearching ? X : Search}
          label={t(isSearching ? 'common.closeSearch' : 'common.search')}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      )}
      {source === 'own' && allProducts.length > 1 && (
        <SortButton value={sortOrder} onChange={setSortOrder} />
      )}
      <IconButton
        testID="products-add"
        icon={Plus}
        label={t('products.add.title')}
        isLoading={addMenu.isImporting}
        onPress={addMenu.openMenu}
      />
    </>
  );

  return (
    <Screen testID="products-screen">
      <Header title={t('products.title')} actions={actions} />
      <View style={[styles.filters, { paddingHorizontal: margin }]}>
        <View style={[styles.controls, isTablet && styles.tabletControls]}>
          <SourceControl
            testID="products-source"
            value={source}
            onChange={setSource}
            style={isTablet && styles.tabletControl}
          />
          {hasEntries && (isTablet || isSearching) && (
            <SearchField
              testID="products-search"
              label={t(`products.search.${source}`)}
              autoFocus={!isTablet}
              value={query ?? ''}
              onChangeText={setQuery}
              style={isTablet && styles.tabletControl}
            />
          )}
        </View>
        {hasEntries && !hasSidebar && (
          <CategoryChips value={category} onChange={setCategory} />
        )}
      </View>
      <View style={styles.panes}>
        {hasSidebar && (
          <CategorySidebar
            entries={sourceEntries}
            value={category}
            onChange={setCategory}
          />
        )}
        <View key={`${category}:${sortOrder}`} style={styles.grid}>
          {source === 'library' ? (
            <LibraryGrid
              tileTestID="library-card"
              layout={layout}
              query={query ?? ''}
              categories={categories}
              onPress={({ id }) =>
                navigation.navigate('LibraryItem', { itemId: id })
              }
            />
          ) : (
            <ProductGrid
              tileTestID="product-card"
              layout={layout}
              query={query ?? ''}
              entries={products}
              emptyState={
                <NoProducts
                  isFiltered={hasEntries}
                  onAdd={addMenu.openMenu}
                  onBrowseLibrary={() => setSource('library')}
                />
              }
              onPress={({ id }) =>
                navigation.navigate('ProductDetail', { productId: id })
              }
            />
          )}
        </View>
      </View>
      {addMenu.sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingBottom: spacing.sm },
  controls: { gap: spacing.sm },
  tabletControls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  tabletControl: { flex: 1, maxWidth: sizes.listPaneWidth },
  panes: { flex: 1, flexDirection: 'row' },
  grid: { flex: 1 },
});

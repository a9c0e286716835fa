import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  filterByCategories,
  sortProducts,
} from '../../domain/products/catalogue';
import { useLayout } from '../../hooks/useLayout';
import { useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme/theme';
import {
  EmptyState,
  IconButton,
  SearchField,
  SheetContainer,
} from '../design-system';
import { LibraryGrid } from './catalogue/LibraryGrid';
import { ProductGrid } from './catalogue/ProductGrid';
import { SourceControl, type CatalogueSource } from './catalogue/SourceControl';
import { useSheetGridLayout } from './catalogue/useGridLayout';
import { useChooseEntry, type ProductChoiceProps } from './useChooseEntry';
import { useQuickAdd } from './useQuickAdd';

interface ProductPickerSheetProps extends ProductChoiceProps {
  isVisible: boolean;
  /** Also called before `onSelect`. */
  onClose: () => void;
  title: string;
}

export function ProductPickerSheet({
  isVisible,
  onClose,
  title,
  onSelect,
  ...choiceProps
}: ProductPickerSheetProps): ReactElement {
  return (
    <SheetContainer
      testID="product-picker"
      isTall
      isVisible={isVisible}
      title={title}
      onClose={onClose}
    >
      <ProductPicker
        {...choiceProps}
        onSelect={snapshot => {
          onClose();
          onSelect(snapshot);
        }}
      />
    </SheetContainer>
  );
}

function ProductPicker({
  categories,
  selectedProductId,
  onSelect,
}: ProductChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { margin } = useLayout();
  const layout = useSheetGridLayout();
  const allProducts = useRecords('product');
  const products = useMemo(
    () => sortProducts(filterByCategories(allProducts, categories), 'name'),
    [allProducts, categories],
  );
  const { chooseEntry, loadingId } = useChooseEntry(onSelect);
  const quickAdd = useQuickAdd({ categories, onSelect });
  const [query, setQuery] = useState('');
  const [selectedSource, setSelectedSource] = useState<CatalogueSource | null>(
    null,
  );
  const source = selectedSource ?? (products.length > 0 ? 'own' : 'library');
  const gridProps = {
    layout,
    query,
    selectedProductId,
    loadingId,
    tileTestID: 'product-option',
    onPress: chooseEntry,
  };

  return (
    <>
      <View style={[styles.filters, { paddingHorizontal: margin }]}>
        <SourceControl
          testID="product-picker-source"
          value={source}
          onChange={setSelectedSource}
        />
        <View style={styles.searchRow}>
          <SearchField
            testID="product-picker-search"
            label={t(`products.search.${source}`)}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <IconButton
            testID="product-picker-add"
            variant="secondary"
            icon={Plus}
            label={t('products.add.title')}
            isLoading={quickAdd.isImporting}
            onPress={quickAdd.addProduct}
          />
        </View>
      </View>
      {source === 'library' ? (
        <LibraryGrid {...gridProps} categories={categories} />
      ) : (
        <ProductGrid
          {...gridProps}
          entries={products}
          emptyState={
            <EmptyState
              testID="product-picker-empty"
              title={t('products.empty.categoryTitle')}
              message={t('products.empty.categoryMessage')}
              actions={[
                {
                  testID: 'product-picker-empty-add',
                  label: t('products.add.title'),
                  onPress: quickAdd.addProduct,
                },
              ]}
            />
          }
        />
      )}
      {quickAdd.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingBottom: spacing.md },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});

import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchField } from '../../../components/design-system';
import { ProductGrid } from '../../../components/products/catalogue/ProductGrid';
import { useSheetGridLayout } from '../../../components/products/catalogue/useGridLayout';
import { sortProducts } from '../../../domain/products/catalogue';
import type { Product } from '../../../domain/records';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme/theme';

interface DuplicatePickerProps {
  products: readonly Product[];
  onSelect: (productId: string) => void;
}

export function DuplicatePicker({
  products,
  onSelect,
}: DuplicatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { margin } = useLayout();
  const layout = useSheetGridLayout();
  const entries = useMemo(() => sortProducts(products, 'recent'), [products]);
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        testID="duplicate-search"
        label={t('products.search.own')}
        value={query}
        onChangeText={setQuery}
        style={[styles.search, { marginHorizontal: margin }]}
      />
      <ProductGrid
        tileTestID="product-option"
        layout={layout}
        query={query}
        entries={entries}
        onPress={entry => onSelect(entry.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.md },
});

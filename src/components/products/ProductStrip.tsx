import Camera from 'lucide-react-native/icons/camera';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  getEntryData,
  isProduct,
  listChoices,
  matchesProductId,
  type CatalogueEntry,
} from '../../domain/products/catalogue';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useLibraryItems } from '../../hooks/useLibraryItems';
import { useRecords } from '../../hooks/useRecords';
import { colors, spacing } from '../../theme/theme';
import { Icon, IconButton, OptionTile } from '../design-system';
import { LoadingOverlay } from './LoadingOverlay';
import { ProductImage } from './ProductImage';
import { ProductPickerSheet } from './ProductPickerSheet';
import { useChooseEntry, type ProductChoiceProps } from './useChooseEntry';
import { useQuickAdd } from './useQuickAdd';

const TILE_SIZE = 78;

interface ProductStripProps extends ProductChoiceProps {
  /** Replaces "Add new". */
  addLabel?: string;
  testID: string;
}

/** An editor sheet's choices: search, "Add new", the user's products, then the public library. */
export function ProductStrip({
  addLabel,
  testID,
  ...choiceProps
}: ProductStripProps): ReactElement {
  const { categories, selectedProductId, onSelect } = choiceProps;
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormat();
  const { isTablet, margin } = useLayout();
  const products = useRecords('product');
  const libraryItems = useLibraryItems();
  const { chooseEntry, loadingId } = useChooseEntry(onSelect);
  const quickAdd = useQuickAdd({ categories, onSelect });
  const listRef = useRef<FlatList<CatalogueEntry>>(null);
  const [isSearching, setIsSearching] = useState(false);

  // A product that was selected elsewhere is listed first, where it is visible.
  const [firstId, setFirstId] = useState(selectedProductId);
  const [previousId, setPreviousId] = useState(selectedProductId);
  const [pressedId, setPressedId] = useState<string | null>(null);
  if (selectedProductId !== previousId) {
    setPreviousId(selectedProductId);
    setFirstId(selectedProductId === pressedId ? firstId : selectedProductId);
  }
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstId]);

  const entries = useMemo(() => {
    const choices = listChoices({ products, libraryItems, categories });
    return [
      ...choices.filter(entry => matchesProductId(entry, firstId)),
      ...choices.filter(entry => !matchesProductId(entry, firstId)),
    ];
  }, [categories, firstId, libraryItems, products]);

  function renderEntry({
    item: entry,
  }: {
    item: CatalogueEntry;
  }): ReactElement {
    return (
      <OptionTile
        testID={`product-option-${entry.id}`}
        size={TILE_SIZE}
        label={getEntryData(entry).name}
        caption={
          isProduct(entry)
            ? formatUnitPrice(entry.data.price, entry.data.unit)
            : t('library.caption')
        }
        isSelected={matchesProductId(entry, selectedProductId)}
        onPress={() => {
          setPressedId(entry.id);
          chooseEntry(entry);
        }}
      >
        <ProductImage entry={entry} style={StyleSheet.absoluteFill} />
        {entry.id === loadingId && <LoadingOverlay />}
      </OptionTile>
    );
  }

  const actions = (
    <View style={styles.actions}>
      <IconButton
        testID={`${testID}-search`}
        variant="plain"
        icon={Search}
        label={t('common.search')}
        onPress={() => setIsSearching(true)}
        style={styles.searchButton}
      />
      <OptionTile
        testID={`${testID}-add`}
        size={TILE_SIZE}
        label={addLabel ?? t('products.addNew')}
        isDisabled={quickAdd.isImporting}
        onPress={quickAdd.addProduct}
      >
        {quickAdd.isImporting ? <LoadingOverlay /> : <Icon icon={Camera} />}
      </OptionTile>
    </View>
  );
  const inset = isTablet ? 0 : margin;

  return (
    <>
      <FlatList
        ref={listRef}
        testID={testID}
        horizontal
        data={entries}
        renderItem={renderEntry}
        ListHeaderComponent={actions}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.list, { marginHorizontal: -inset }]}
        contentContainerStyle={{ paddingHorizontal: inset }}
      />
      <ProductPickerSheet
        {...choiceProps}
        title={t('products.chooseProduct')}
        isVisible={isSearching}
        onClose={() => setIsSearching(false)}
      />
      {quickAdd.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  actions: { flexDirection: 'row', gap: spacing.xs },
  searchButton: {
    height: TILE_SIZE,
    marginTop: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
});

import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  SheetContainer,
  type SheetAction,
} from '../../../components/design-system';
import { useNewProductActions } from '../../../components/products/useNewProductActions';
import { MAX_IMAGE_COUNT } from '../../../domain/products/productImages';
import type { ProductCategory } from '../../../domain/records';
import { useRecords } from '../../../hooks/useRecords';
import { DuplicatePicker } from './DuplicatePicker';

interface AddProductMenuOptions {
  /** The category that a new product starts in. */
  category: ProductCategory | undefined;
  onBrowseLibrary: () => void;
}

interface AddProductMenu {
  openMenu: () => void;
  isImporting: boolean;
  /** The caller renders these. */
  sheets: ReactElement;
}

/** The menu of every way to add a product. */
export function useAddProductMenu({
  category,
  onBrowseLibrary,
}: AddProductMenuOptions): AddProductMenu {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const products = useRecords('product');
  const [openSheet, setOpenSheet] = useState<'menu' | 'duplicate' | null>(null);
  const { actions: newProductActions, isImporting } = useNewProductActions(
    MAX_IMAGE_COUNT,
    imageKeys => navigation.navigate('ProductForm', { category, imageKeys }),
  );

  const actions: SheetAction[] = [
    ...newProductActions,
    {
      testID: 'add-product-library',
      icon: SwatchBook,
      label: t('products.add.library'),
      description: t('products.add.libraryHint'),
      onPress: onBrowseLibrary,
    },
    {
      testID: 'add-product-duplicate',
      icon: Copy,
      label: t('products.add.duplicate'),
      description: t('products.add.duplicateHint'),
      isHidden: products.length === 0,
      onPress: () => setOpenSheet('duplicate'),
    },
    {
      testID: 'add-product-price-list',
      icon: FileSpreadsheet,
      label: t('products.add.priceList'),
      description: t('products.add.priceListHint'),
      onPress: () => navigation.navigate('PriceListImport', { category }),
    },
  ];

  function duplicateProduct(sourceProductId: string): void {
    setOpenSheet(null);
    navigation.navigate('ProductForm', { sourceProductId });
  }

  const sheets = (
    <>
      <ActionSheet
        testID="add-product"
        title={t('products.add.title')}
        actions={actions}
        isVisible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
      />
      <SheetContainer
        testID="duplicate-picker"
        isTall
        title={t('products.add.duplicate')}
        isVisible={openSheet === 'duplicate'}
        onClose={() => setOpenSheet(null)}
      >
        <DuplicatePicker products={products} onSelect={duplicateProduct} />
      </SheetContainer>
    </>
  );

  return { openMenu: () => setOpenSheet('menu'), isImporting, sheets };
}

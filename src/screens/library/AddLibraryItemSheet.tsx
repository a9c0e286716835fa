import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDecimalField, FormSheet } from '../../components/forms';
import { createProductFromSnapshot } from '../../domain/orders/libraryItems';
import { PRODUCT_SCHEMA } from '../../domain/products/productValidation';
import type { LibraryItem } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useImportLibraryItem } from '../../hooks/useImportLibraryItem';
import { useSettings } from '../../hooks/useSettings';

const PRICE_SCHEMA = PRODUCT_SCHEMA.pick(['price']);

interface AddLibraryItemSheetProps {
  item: LibraryItem;
  isVisible: boolean;
  onClose: () => void;
}

export function AddLibraryItemSheet({
  item,
  ...sheetProps
}: AddLibraryItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { recordStore } = useAccountServices();
  const { currency } = useSettings();
  const importLibraryItem = useImportLibraryItem();

  async function copyItem({ price }: { price: string }): Promise<boolean> {
    const snapshot = await importLibraryItem(item);
    if (!snapshot) {
      return false;
    }
    if (snapshot.productId === item.id) {
      await recordStore.createRecord(
        'product',
        createProductFromSnapshot(snapshot, price),
      );
    } else {
      // Another device copied the item while this sheet was open.
      await recordStore.updateRecord('product', snapshot.productId, { price });
    }
    return true;
  }

  return (
    <FormSheet
      {...sheetProps}
      testID="add-library-item"
      title={t('library.add')}
      subtitle={item.name}
      submitLabel={t('common.add')}
      successMessage={t('library.added')}
      schema={PRICE_SCHEMA}
      initialValues={{ price: '' }}
      onSave={copyItem}
    >
      <FormDecimalField
        name="price"
        testID="add-library-item-price"
        label={t('library.price')}
        suffix={t(`common.unitPrice.${item.unit}`, { price: currency })}
        autoFocus
      />
    </FormSheet>
  );
}

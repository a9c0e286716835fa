import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { array, object } from 'yup';

import { createProductFromSnapshot } from '../../domain/orders/libraryItems';
import { PRICE_SCHEMA } from '../../domain/orders/orderValidation';
import type { ProductSnapshot } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/theme';
import { FormDecimalField, FormSheet } from '../forms';
import { Swatch } from './Swatch';

const PRICES_SCHEMA = object({ prices: array(PRICE_SCHEMA) });

interface LibraryPricesSheetProps {
  /** The sheet is open while this is not empty. */
  items: readonly ProductSnapshot[];
  /** Called once the items are among the user's products, before `onClose`. */
  onSaved: () => void;
  onClose: () => void;
}

/** Asks for a price for each library item and copies the items to the user's products. */
export function LibraryPricesSheet({
  items,
  onSaved,
  onClose,
}: LibraryPricesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const { recordStore } = useAccountServices();

  async function saveProducts({ prices }: { prices: string[] }): Promise<void> {
    await recordStore.saveRecords(
      items.map((item, index) => ({
        type: 'product',
        data: createProductFromSnapshot(item, prices[index]),
      })),
    );
    onSaved();
  }

  return (
    <FormSheet
      testID="library-prices"
      isVisible={items.length > 0}
      title={t('orders.fromScheme.pricesTitle')}
      subtitle={t('orders.fromScheme.pricesMessage')}
      submitLabel={t('orders.fromScheme.pricesSubmit')}
      schema={PRICES_SCHEMA}
      initialValues={{ prices: items.map(() => '') }}
      onSave={saveProducts}
      onClose={onClose}
    >
      {items.map((item, index) => (
        <View key={item.productId} style={styles.row}>
          <View style={styles.swatch}>
            <Swatch product={item} icon={SwatchBook} />
          </View>
          <FormDecimalField
            testID={`library-price-${index}`}
            name={`prices[${index}]`}
            label={item.name}
            suffix={t(`common.unitPrice.${item.unit}`, { price: currency })}
            style={styles.field}
          />
        </View>
      ))}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  // Level with the input, below the field's label.
  swatch: { paddingTop: spacing.xl },
  field: { flex: 1 },
});

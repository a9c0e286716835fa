import SwatchBook from 'lucide-react-native/icons/swatch-book';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PricedRowText } from '../../components/orders/PricedRowText';
import { Swatch } from '../../components/orders/Swatch';
import { useRowText } from '../../components/orders/useRowText';
import type { PricedRow } from '../../domain/pricing/pricedRow';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/theme';

interface ProductRowProps {
  row: PricedRow;
  isApproximate: boolean;
  isPriceHidden?: boolean;
}

/** One row of a scheme's estimate. */
export function ProductRow({
  row,
  isApproximate,
  isPriceHidden = false,
}: ProductRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { getRowTitle, describeRow, formatQuantity } = useRowText();
  const value = row.amount && !isPriceHidden ? formatMoney(row.amount) : null;
  return (
    <View testID="scheme-product-row" style={styles.row}>
      <Swatch
        product={row.product}
        icon={row.role === 'charge' ? Scissors : SwatchBook}
      />
      <PricedRowText
        title={getRowTitle(row)}
        caption={isPriceHidden ? formatQuantity(row) : describeRow(row)}
        amountText={
          value && isApproximate ? t('pricing.approximate', { value }) : value
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});

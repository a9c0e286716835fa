import SwatchBook from 'lucide-react-native/icons/swatch-book';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../../components/design-system';
import { Swatch } from '../../components/orders/Swatch';
import { useRowText } from '../../components/orders/useRowText';
import type { PricedRow } from '../../domain/pricing/pricedRow';
import { useFormat } from '../../hooks/useFormat';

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
    <ListRow
      testID="scheme-product-row"
      leading={
        <Swatch
          product={row.product}
          icon={row.role === 'charge' ? Scissors : SwatchBook}
        />
      }
      title={getRowTitle(row)}
      subtitle={isPriceHidden ? formatQuantity(row) : describeRow(row)}
      trailing={
        value && (
          <Text variant="bodyMedium" isNumeric>
            {isApproximate ? t('pricing.approximate', { value }) : value}
          </Text>
        )
      }
    />
  );
}

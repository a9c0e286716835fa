import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Text } from '../../components/design-system';
import { convertToPercent } from '../../domain/decimal';
import { useFormat } from '../../hooks/useFormat';
import { useOrderEditor } from './OrderEditorContext';

export function TotalsSection(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { summary, isReadOnly, formatAmount, openSheet } = useOrderEditor();
  const { subtotal, discount, tax, total, incompleteLines } = summary.priced;
  const { taxRate } = summary.data;
  const hasDiscount = Big(discount).gt(0);
  const isApproximate = incompleteLines.length > 0;

  return (
    <ListGroup>
      <ListRow
        testID="order-subtotal"
        title={t('orders.totals.subtotal')}
        value={formatAmount(subtotal, isApproximate)}
      />
      {(hasDiscount || !isReadOnly) && (
        <ListRow
          testID="order-discount"
          title={t('orders.totals.discount')}
          value={
            hasDiscount
              ? t('orders.totals.deduction', { amount: formatAmount(discount) })
              : t('common.add')
          }
          onPress={
            isReadOnly ? undefined : () => openSheet({ name: 'discount' })
          }
        />
      )}
      {Big(taxRate).gt(0) && (
        <ListRow
          testID="order-tax"
          title={t('orders.totals.tax', {
            rate: formatNumber(convertToPercent(taxRate)),
          })}
          value={formatAmount(tax, isApproximate)}
        />
      )}
      <ListRow
        title={t('orders.totals.total')}
        trailing={
          <Text variant="heading" isNumeric>
            {formatAmount(total, isApproximate)}
          </Text>
        }
      />
    </ListGroup>
  );
}

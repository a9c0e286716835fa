import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  listDueOrders,
  sumOutstandingByCurrency,
  type OrderEntry,
} from '../../domain/orders/orderList';
import { joinTextParts } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme/theme';
import { Text } from '../design-system';

/** What customers owe on the listed orders. */
export function OutstandingSummary({
  entries,
}: {
  entries: readonly OrderEntry[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { isTablet } = useLayout();
  const payments = useRecords('payment');
  const dueOrders = useMemo(
    () => listDueOrders(entries, payments),
    [entries, payments],
  );
  if (dueOrders.length === 0) {
    return null;
  }

  const amounts = sumOutstandingByCurrency(dueOrders).map(
    ({ amount, currency }) => formatMoney(amount, currency),
  );
  return (
    <View
      testID="orders-outstanding"
      style={[styles.summary, isTablet && styles.tabletSummary]}
    >
      <Text color="textSecondary">
        {t('orders.list.outstanding', { count: dueOrders.length })}
      </Text>
      <Text variant="heading" color="accentText" isNumeric>
        {joinTextParts(amounts)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  tabletSummary: { justifyContent: 'flex-start' },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinSpaceNames } from '../../domain/orders/summarizeOrder';
import type { Order, OrderStatus } from '../../domain/records';
import { joinTextParts } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecord';
import { spacing, type Tone } from '../../theme/theme';
import { Badge, Card, Text } from '../design-system';
import { PendingBadge } from '../media/PendingBadge';
import { getBalanceFigures } from './balanceFigures';
import { useOrderSummary } from './useOrderSummary';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  confirmed: 'accent',
  inProduction: 'warning',
  installed: 'success',
  closed: 'neutral',
  cancelled: 'danger',
};

interface OrderRowProps {
  order: Order;
  /** Heads the row in a list that mixes customers. */
  customerName?: string;
}

/** An order's spaces, status and balance. Pressing it opens the order. */
export function OrderRow({ order, customerName }: OrderRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const summary = useOrderSummary(order);
  const { status, balance, payments } = summary;
  const { total, outstanding } = getBalanceFigures(summary, t, format);
  const description = joinTextParts([
    joinSpaceNames(order.data) || t('orders.noSpaces'),
    format.formatRelativeDate(order.data.createdOn),
  ]);
  const statusRecord = useRecord('orderStatus', order.id);
  const isPending = [order, statusRecord, ...payments].some(
    record => record?.isPending,
  );
  const isUnpaidDraft = status === 'draft' && payments.length === 0;
  const balanceState = isUnpaidDraft ? 'nothingDue' : balance.state;
  const isWhollyDue = balanceState === 'due' && payments.length === 0;

  return (
    <Card
      testID="order-row"
      style={styles.card}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    >
      <View style={styles.header}>
        <Text variant="bodyMedium" numberOfLines={2} style={styles.title}>
          {customerName ?? description}
        </Text>
        <PendingBadge isPending={isPending} />
        <Badge
          label={t(`orders.status.${status}`, { defaultValue: status })}
          tone={STATUS_TONES[status]}
        />
      </View>
      {customerName ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {description}
        </Text>
      ) : null}
      <Text
        variant="caption"
        color={
          balanceState === 'due' || balanceState === 'overpaid'
            ? 'accentText'
            : 'textSecondary'
        }
      >
        {t(`orders.balance.${isWhollyDue ? 'whollyDue' : balanceState}`, {
          total: total.value,
          outstanding: outstanding.value,
          overpaid: outstanding.value,
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});

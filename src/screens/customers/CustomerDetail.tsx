import Archive from 'lucide-react-native/icons/archive';
import PenLine from 'lucide-react-native/icons/pen-line';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Banner,
  Button,
  ButtonRow,
  Card,
  ReadOnlyBanner,
  ScreenScrollView,
  Section,
  Text,
} from '../../components/design-system';
import { PendingBadge } from '../../components/media/PendingBadge';
import { OrderRow } from '../../components/orders/OrderRow';
import { useStartOrder } from '../../components/orders/useStartOrder';
import { sortOrdersByNewest } from '../../domain/orders/orderList';
import type { Customer, FollowUp } from '../../domain/records';
import { useChildRecords } from '../../hooks/useChildRecords';
import { sizes, spacing } from '../../theme/theme';
import { CustomerContact } from './CustomerContact';
import { CustomerSchemes } from './CustomerSchemes';
import { CustomerTypeBadge } from './CustomerTypeBadge';
import { FollowUpSheet } from './FollowUpSheet';
import { FollowUpTimeline } from './FollowUpTimeline';
import { useContactLinks } from './useContactLinks';
import { useCustomerActions } from './useCustomerActions';

interface CustomerDetailProps {
  customer: Customer;
  /** Shown beside the name where the detail has no header of its own. */
  menu?: ReactNode;
  hasTabBar?: boolean;
}

export function CustomerDetail({
  customer,
  menu,
  hasTabBar,
}: CustomerDetailProps): ReactElement {
  const { t } = useTranslation();
  const { startOrder, sheets } = useStartOrder();
  const { restoreCustomer } = useCustomerActions(customer);
  const { openDialer } = useContactLinks();
  const orders = useChildRecords('order', customer.id);
  const [editedFollowUp, setEditedFollowUp] = useState<FollowUp | 'new' | null>(
    null,
  );
  const { name, phone, notes, type, archived } = customer.data;

  return (
    <ScreenScrollView
      maxWidth={sizes.contentMaxWidth}
      gap={spacing.lg + spacing.xs}
      hasTabBar={hasTabBar}
    >
      <View style={styles.identity}>
        <Avatar name={name} size={64} />
        <View style={styles.identityText}>
          <Text
            testID="customer-name"
            role="heading"
            variant="display"
            style={styles.name}
          >
            {name}
          </Text>
          <View style={styles.badges}>
            <CustomerTypeBadge type={type} />
            <PendingBadge isPending={customer.isPending} />
          </View>
        </View>
        {menu}
      </View>
      {customer.isReadOnly && <ReadOnlyBanner />}
      {(archived || customer.deleted) && (
        <Banner
          testID="customer-archived"
          tone="neutral"
          icon={Archive}
          title={t('customers.archived')}
          message={t('customers.detail.archivedMessage')}
          actions={[
            {
              testID: 'customer-archived-restore',
              label: t('common.restore'),
              onPress: restoreCustomer,
            },
          ]}
        />
      )}
      <ButtonRow>
        {phone ? (
          <Button
            testID="customer-call"
            variant="secondary"
            size="small"
            icon={Phone}
            label={t('customers.detail.call')}
            onPress={() => openDialer(phone)}
          />
        ) : null}
        <Button
          testID="customer-add-note"
          variant="secondary"
          size="small"
          icon={PenLine}
          label={t('customers.detail.note')}
          onPress={() => setEditedFollowUp('new')}
        />
        <Button
          testID="customer-add-order"
          variant="secondary"
          size="small"
          icon={ReceiptText}
          label={t('customers.detail.order')}
          onPress={() => startOrder(customer.id)}
        />
      </ButtonRow>
      <CustomerContact customer={customer} />
      {notes ? (
        <Section title={t('customers.detail.notes')}>
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      ) : null}
      <Section title={t('customers.detail.orders')}>
        {orders.length === 0 && (
          <Text color="textSecondary">{t('customers.detail.noOrders')}</Text>
        )}
        {sortOrdersByNewest(orders).map(order => (
          <OrderRow key={order.id} order={order} />
        ))}
      </Section>
      <CustomerSchemes customerId={customer.id} />
      <FollowUpTimeline
        customerId={customer.id}
        onAdd={() => setEditedFollowUp('new')}
        onEdit={setEditedFollowUp}
      />
      <FollowUpSheet
        customer={customer}
        followUp={editedFollowUp}
        onClose={() => setEditedFollowUp(null)}
      />
      {sheets}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  identityText: { flex: 1, gap: spacing.xs },
  name: { fontSize: 26, lineHeight: 32 },
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

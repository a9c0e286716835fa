import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  ListGroup,
  ListRow,
  Section,
  Text,
  useDialog,
  useSaveFeedback,
} from '../../components/design-system';
import { PendingBadge } from '../../components/media/PendingBadge';
import { sortByKey } from '../../domain/sorting';
import { formatFullDate } from '../../domain/dates';
import type { Payment } from '../../domain/records';
import { joinTextParts } from '../../domain/text';
import { useAccountServices } from '../../hooks/useAccountServices';
import { spacing } from '../../theme/theme';
import { useOrderEditor } from './OrderEditorContext';

export function PaymentsSection(): ReactElement {
  const { t } = useTranslation();
  const { summary, scroll } = useOrderEditor();
  const payments = sortByKey(
    summary.payments,
    ({ data, updatedAt }) => data.at + updatedAt,
  );

  return (
    <View ref={scroll.targetRefs.payments} collapsable={false}>
      <Section title={t('orders.payment.title')}>
        {payments.length === 0 ? (
          <Text color="textSecondary">{t('orders.payment.empty')}</Text>
        ) : (
          <ListGroup>
            {payments.map(payment => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </ListGroup>
        )}
      </Section>
    </View>
  );
}

function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const { recordStore } = useAccountServices();
  const { confirmAction } = useDialog();
  const runSave = useSaveFeedback();
  const amount = useOrderEditor().formatAmount(payment.data.amount);
  const date = formatFullDate(payment.data.at);

  async function deletePayment(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('orders.payment.deleteTitle'),
      message: t('orders.payment.deleteMessage', { amount, date }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runSave(
        () => recordStore.deleteRecord('payment', payment.id),
        t('orders.payment.deleted'),
      );
    }
  }

  return (
    <ListRow
      testID="payment-row"
      title={amount}
      subtitle={joinTextParts([date, payment.data.note])}
      trailing={
        <>
          <PendingBadge isPending={payment.isPending} />
          <IconButton
            testID="payment-delete"
            variant="plain"
            icon={Trash}
            label={t('orders.payment.delete', { amount })}
            style={styles.deleteButton}
            onPress={deletePayment}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginRight: -spacing.md },
});

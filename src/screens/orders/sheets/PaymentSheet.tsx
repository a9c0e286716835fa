import Big from 'big.js';
import type { ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { Chip } from '../../../components/design-system';
import {
  FormDateField,
  FormDecimalField,
  FormSheet,
  FormTextField,
} from '../../../components/forms';
import { getToday } from '../../../domain/dates';
import { roundMoney } from '../../../domain/money';
import {
  createPaymentAmountSchema,
  NOTE_SCHEMA,
} from '../../../domain/orders/orderValidation';
import { trimToNull } from '../../../domain/validation';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { spacing } from '../../../theme/theme';
import { useOrderEditor } from '../OrderEditorContext';
import type { OrderSheetProps } from '../orderSheet';

export function PaymentSheet({
  visibility,
}: OrderSheetProps<'payment'>): ReactElement {
  const { t } = useTranslation();
  const { recordStore } = useAccountServices();
  const { summary, formatAmount } = useOrderEditor();
  const { currency } = summary.data;
  const { outstanding } = summary.balance;
  const textValues = { outstanding: formatAmount(outstanding) };
  const schema = object({
    amount: createPaymentAmountSchema({
      outstanding,
      currency,
      limitMessage: t('orders.payment.tooLarge', textValues),
    }),
    note: NOTE_SCHEMA,
  });

  return (
    <FormSheet
      {...visibility}
      testID="payment-sheet"
      title={t('orders.payment.add')}
      subtitle={t('orders.payment.outstanding', textValues)}
      schema={schema}
      initialValues={{ amount: '', at: getToday(), note: '' }}
      successMessage={t('orders.payment.added')}
      onSave={({ amount, at, note }) =>
        recordStore.createRecord('payment', {
          orderId: summary.id,
          amount,
          at,
          note: trimToNull(note),
        })
      }
    >
      <View style={styles.amount}>
        <FormDecimalField
          testID="payment-amount"
          name="amount"
          label={t('orders.payment.amount')}
          suffix={currency}
        />
        <AmountShortcuts />
      </View>
      <FormDateField
        testID="payment-date"
        name="at"
        label={t('orders.payment.date')}
      />
      <FormTextField
        testID="payment-note"
        name="note"
        label={t('orders.payment.note')}
        placeholder={t('orders.payment.notePlaceholder')}
      />
    </FormSheet>
  );
}

/** Fills in a deposit of half the total, or the whole balance. */
function AmountShortcuts(): ReactElement {
  const { t } = useTranslation();
  const form = useForm();
  const { summary, formatAmount } = useOrderEditor();
  const { outstanding } = summary.balance;
  const half = roundMoney({
    amount: Big(outstanding).div(2),
    currency: summary.data.currency,
  });

  return (
    <View style={styles.shortcuts}>
      {summary.payments.length === 0 && (
        <Chip
          testID="payment-half"
          label={t('orders.payment.half', { amount: formatAmount(half) })}
          onPress={() => form.change('amount', half)}
        />
      )}
      <Chip
        testID="payment-all"
        label={t('orders.payment.all', { amount: formatAmount(outstanding) })}
        onPress={() => form.change('amount', outstanding)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { gap: spacing.xs },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { isTotalChangeAllowed } from '../../domain/orders/balance';
import {
  fillComputedFields,
  type OrderEdit,
} from '../../domain/orders/orderEdits';
import { isFinalStatus } from '../../domain/orders/orderStatus';
import { sumAmounts } from '../../domain/pricing/pricedRow';
import { priceOrder } from '../../domain/pricing/priceOrder';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useFormat } from '../../hooks/useFormat';
import { useDialog, useSaveFeedback, useToast } from '../design-system';

interface OrderEditRequest {
  orderId: string;
  edit: OrderEdit;
  successMessage?: string;
  /** Called when the edit is refused and the user asks to see the payments. */
  onViewPayments: () => void;
}

// The store updates after the disk write, so an edit must wait to read the previous edit's result.
const editMutex = new Mutex();

/**
 * Returns a function that applies an edit to a stored order and resolves whether it was saved.
 * It refuses an edit that would take the total below the amount paid.
 */
export function useSaveOrderEdit(): (
  request: OrderEditRequest,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { recordStore } = useAccountServices();
  const { confirmAction } = useDialog();
  const { showToast } = useToast();
  const runSave = useSaveFeedback();

  async function showRefusal(
    paid: string,
    total: string,
    onViewPayments: () => void,
  ): Promise<void> {
    const shouldViewPayments = await confirmAction({
      title: t('orders.belowPaid.title', { paid }),
      message: t('orders.belowPaid.message', { total }),
      confirmLabel: t('orders.belowPaid.action'),
    });
    if (shouldViewPayments) {
      onViewPayments();
    }
  }

  async function saveOrderEdit({
    orderId,
    edit,
    successMessage,
    onViewPayments,
  }: OrderEditRequest): Promise<boolean> {
    const previous = recordStore.requireRecord('order', orderId).data;
    const next = fillComputedFields(edit(previous));
    if (isEqual(previous, next)) {
      return true;
    }

    // A sync can close the order while one of its sheets is open.
    const status = recordStore.getRecord('orderStatus', orderId)?.data.status;
    if (status && isFinalStatus(status)) {
      showToast({ message: t(`orders.final.${status}.notice`), isError: true });
      return false;
    }

    const { currency } = next;
    const payments = recordStore.getChildRecords('payment', orderId);
    const paid = sumAmounts(
      payments.map(payment => payment.data),
      currency,
    );
    const nextTotal = priceOrder(next).total;
    if (
      !isTotalChangeAllowed({
        previousTotal: priceOrder(previous).total,
        nextTotal,
        paid,
      })
    ) {
      showRefusal(
        formatMoney(paid, currency),
        formatMoney(nextTotal, currency),
        onViewPayments,
      );
      return false;
    }
    return runSave(
      () => recordStore.updateRecord('order', orderId, next),
      successMessage,
    );
  }

  return request => editMutex.runExclusive(() => saveOrderEdit(request));
}

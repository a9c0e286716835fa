import { useTranslation } from 'react-i18next';

import { type OrderEdit } from '../../domain/orders/orderEdits';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useFormat } from '../../hooks/useFormat';
import {
  saveOrderEdit,
  type OrderEditRefusal,
} from '../../services/orders/saveOrderEdit';
import { useDialog, useSaveFeedback, useToast } from '../design-system';

interface OrderEditRequest {
  orderId: string;
  edit: OrderEdit;
  successMessage?: string;
  /** Called when the edit is refused and the user asks to see the payments. */
  onViewPayments: () => void;
}

/** Returns a function that saves an edit to an order, explains a refusal, and resolves whether it saved. */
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
    refusal: OrderEditRefusal,
    onViewPayments: () => void,
  ): Promise<void> {
    if (refusal.reason !== 'belowPaid') {
      const message =
        refusal.reason === 'tooLarge'
          ? t('orders.tooLarge')
          : t(`orders.final.${refusal.reason}.notice`);
      showToast({ message, isError: true });
      return;
    }
    const { paid, total, currency } = refusal;
    const shouldViewPayments = await confirmAction({
      title: t('orders.belowPaid.title', { paid: formatMoney(paid, currency) }),
      message: t('orders.belowPaid.message', {
        total: formatMoney(total, currency),
      }),
      confirmLabel: t('orders.belowPaid.action'),
    });
    if (shouldViewPayments) {
      onViewPayments();
    }
  }

  return ({ orderId, edit, successMessage, onViewPayments }) =>
    runSave(async () => {
      const refusal = await saveOrderEdit(recordStore, orderId, edit);
      if (refusal) {
        showRefusal(refusal, onViewPayments);
      }
      return !refusal;
    }, successMessage);
}

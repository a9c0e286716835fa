import { useTranslation } from 'react-i18next';

import { useDialog, useSaveFeedback } from '../../components/design-system';
import {
  canMoveStatus,
  isFinalStatus,
  type FinalStatus,
  type TargetStatus,
} from '../../domain/orders/orderStatus';
import { useAccountServices } from '../../hooks/useAccountServices';
import { getOrderStatus } from '../../services/orders/orderRecords';
import { useOrderEditor } from './OrderEditorContext';

/** Returns a function that moves the order to a status, with the checks and questions of that move. */
export function useStatusMove(): (status: TargetStatus) => Promise<void> {
  const { t } = useTranslation();
  const { recordStore } = useAccountServices();
  const { confirmAction } = useDialog();
  const runSave = useSaveFeedback();
  const { summary, checkOrder, formatAmount } = useOrderEditor();
  const { id, data, balance } = summary;

  function confirmFinalStatus(status: FinalStatus): Promise<boolean> {
    return confirmAction({
      title: t(`orders.final.${status}.question`),
      message:
        status === 'closed' && balance.state === 'due'
          ? t('orders.final.messageWithOutstanding', {
              outstanding: formatAmount(balance.outstanding),
            })
          : t('orders.final.message'),
      confirmLabel: t(`orders.move.${status}`),
      cancelLabel: t('orders.final.keep'),
      isDestructive: status === 'cancelled',
    });
  }

  async function offerPurchasedType(): Promise<void> {
    const customer = recordStore.getRecord('customer', data.customerId);
    if (customer?.data.type !== 'prospective' || customer.deleted) {
      return;
    }
    const isAccepted = await confirmAction({
      title: t('orders.purchased.title', { name: customer.data.name }),
      message: t('orders.purchased.message'),
      confirmLabel: t('orders.purchased.confirm'),
      cancelLabel: t('orders.purchased.cancel'),
    });
    if (isAccepted) {
      await runSave(() =>
        recordStore.updateRecord('customer', customer.id, {
          type: 'purchased',
        }),
      );
    }
  }

  return async status => {
    // A closed order cannot be edited, so an incomplete line could never be corrected.
    if (
      (status === 'confirmed' || status === 'closed') &&
      !(await checkOrder())
    ) {
      return;
    }
    if (isFinalStatus(status) && !(await confirmFinalStatus(status))) {
      return;
    }
    // A sync can change the status while a dialog is open.
    if (!canMoveStatus(getOrderStatus(recordStore, id), status)) {
      return;
    }

    const isSaved = await runSave(
      () => recordStore.saveRecord('orderStatus', id, { status }),
      t(`orders.moved.${status}`),
    );
    if (isSaved && status === 'confirmed') {
      await offerPurchasedType();
    }
  };
}

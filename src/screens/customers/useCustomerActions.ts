import { useTranslation } from 'react-i18next';
import { useDialog, useSaveFeedback } from '../../components/design-system';
import type { Customer } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';

interface CustomerActions {
  archiveCustomer: () => Promise<boolean>;
  restoreCustomer: () => Promise<boolean>;
  /** Asks first, and offers to archive a customer who has orders. Resolves whether it deleted. */
  deleteCustomer: () => Promise<boolean>;
}

export function useCustomerActions({
  id,
  data: { name, archived },
}: Customer): CustomerActions {
  const { t } = useTranslation();
  const { recordStore } = useAccountServices();
  const { confirmAction, showDialog } = useDialog();
  const runSave = useSaveFeedback();

  function archiveCustomer(): Promise<boolean> {
    return runSave(
      () => recordStore.updateRecord('customer', id, { archived: true }),
      t('customers.actions.archivedToast', { name }),
    );
  }

  function restoreCustomer(): Promise<boolean> {
    return runSave(
      () => recordStore.updateRecord('customer', id, { archived: false }),
      t('customers.actions.restoredToast', { name }),
    );
  }

  async function refuseDeletion(orderCount: number): Promise<void> {
    const title = t('customers.actions.refusedTitle');
    if (archived) {
      await showDialog({
        title,
        message: t('customers.detail.archivedMessage'),
        actions: [{ id: 'close', label: t('common.close') }],
      });
      return;
    }
    const shouldArchive = await confirmAction({
      title,
      message: t('customers.actions.refusedMessage', {
        name,
        count: orderCount,
      }),
      confirmLabel: t('customers.actions.archive'),
    });
    if (shouldArchive) {
      await archiveCustomer();
    }
  }

  async function deleteCustomer(): Promise<boolean> {
    const orderCount = recordStore.getChildRecords('order', id).length;
    if (orderCount > 0) {
      await refuseDeletion(orderCount);
      return false;
    }
    const isConfirmed = await confirmAction({
      title: t('customers.actions.deleteTitle', { name }),
      message: t('customers.actions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return (
      isConfirmed &&
      runSave(
        () => recordStore.deleteRecord('customer', id),
        t('customers.actions.deletedToast', { name }),
      )
    );
  }

  return { archiveCustomer, restoreCustomer, deleteCustomer };
}

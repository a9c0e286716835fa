import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  useDialog,
  useSaveFeedback,
} from '../../../components/design-system';
import { NEXT_STATUSES } from '../../../domain/orders/orderStatus';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useOrderEditor } from '../OrderEditorContext';
import type { OrderSheetProps } from '../orderSheet';
import { useStatusMove } from '../useStatusMove';

export function OrderMenuSheet({
  visibility,
}: OrderSheetProps<'orderMenu'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordStore } = useAccountServices();
  const { confirmAction } = useDialog();
  const runSave = useSaveFeedback();
  const moveStatus = useStatusMove();
  const { summary, isReadOnly, openSheet } = useOrderEditor();

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('orders.deleteDraft.title'),
      message: t('orders.deleteDraft.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await runSave(
        () => recordStore.deleteRecord('order', summary.id),
        t('orders.deleteDraft.done'),
      );
    }
  }

  const nextStatuses = isReadOnly ? [] : NEXT_STATUSES[summary.status];
  const [forwardMove, cancelMove] = nextStatuses.map(status => ({
    testID: `order-move-${status}`,
    icon: status === 'cancelled' ? Ban : ArrowRight,
    label: t(`orders.move.${status}`),
    isDestructive: status === 'cancelled',
    onPress: () => moveStatus(status),
  }));
  const viewCustomer = {
    testID: 'order-view-customer',
    icon: User,
    label: t('orders.viewCustomer'),
    onPress: () =>
      navigation.navigate('CustomerDetail', {
        customerId: summary.data.customerId,
      }),
  };
  const openOrderActions = [
    forwardMove,
    {
      testID: 'order-menu-add-space',
      icon: Plus,
      label: t('orders.space.addTitle'),
      onPress: () => openSheet({ name: 'spaceName' }),
    },
    viewCustomer,
    cancelMove,
    {
      testID: 'order-delete',
      icon: Trash,
      label: t('orders.deleteDraft.action'),
      isDestructive: true,
      isHidden: summary.status !== 'draft' || summary.payments.length > 0,
      onPress: deleteDraft,
    },
  ];

  return (
    <ActionSheet
      {...visibility}
      testID="order-menu"
      title={t('orders.reference', { reference: summary.reference })}
      subtitle={t(`orders.status.${summary.status}`)}
      actions={isReadOnly ? [viewCustomer] : openOrderActions}
    />
  );
}

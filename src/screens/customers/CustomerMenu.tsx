import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/design-system';
import type { Customer } from '../../domain/records';
import { useCustomerActions } from './useCustomerActions';

interface CustomerMenuProps {
  customer: Customer;
  onDeleted?: () => void;
}

export function CustomerMenu({
  customer,
  onDeleted,
}: CustomerMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { archiveCustomer, restoreCustomer, deleteCustomer } =
    useCustomerActions(customer);
  const isArchived = customer.deleted || customer.data.archived;

  async function deleteAndLeave(): Promise<void> {
    if (await deleteCustomer()) {
      onDeleted?.();
    }
  }

  if (customer.isReadOnly) {
    return null;
  }
  return (
    <MenuButton
      testID="customer-menu"
      title={customer.data.name}
      actions={[
        {
          testID: 'customer-edit',
          icon: Pencil,
          label: t('customers.actions.edit'),
          isHidden: customer.deleted,
          onPress: () =>
            navigation.navigate('CustomerForm', { customerId: customer.id }),
        },
        {
          testID: 'customer-archive',
          icon: Archive,
          label: t('customers.actions.archive'),
          isHidden: isArchived,
          onPress: archiveCustomer,
        },
        {
          testID: 'customer-restore',
          icon: ArchiveRestore,
          label: t('common.restore'),
          isHidden: !isArchived,
          onPress: restoreCustomer,
        },
        {
          testID: 'customer-delete',
          icon: Trash,
          label: t('common.delete'),
          isDestructive: true,
          isHidden: customer.deleted,
          onPress: deleteAndLeave,
        },
      ]}
    />
  );
}

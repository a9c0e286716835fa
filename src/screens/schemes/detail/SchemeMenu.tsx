import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { CustomerPickerSheet } from '../../../components/customers/CustomerPickerSheet';
import {
  MenuButton,
  type SheetAction,
} from '../../../components/design-system';
import { FormSheet, FormTextField } from '../../../components/forms';
import { RoomSourceSheet } from '../../../components/schemes/RoomSourceSheet';
import { useStartDesign } from '../../../components/schemes/useStartDesign';
import type { Scheme } from '../../../domain/records';
import { NAME_SCHEMA } from '../../../domain/validation';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useCustomer } from '../../../hooks/useCustomer';
import { useSchemeActions } from '../useSchemeActions';

const RENAME_SCHEMA = object({ name: NAME_SCHEMA });

export function SchemeMenu({ scheme }: { scheme: Scheme }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordStore } = useAccountServices();
  const { reuseScheme } = useStartDesign();
  const { duplicateScheme, assignCustomer, deleteScheme } =
    useSchemeActions(scheme);
  const customer = useCustomer(scheme.data.customerId);
  const [openSheet, setOpenSheet] = useState<
    'rename' | 'customer' | 'reuse' | null
  >(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  async function deleteAndLeave(): Promise<void> {
    if (await deleteScheme()) {
      navigation.goBack();
    }
  }

  const actions: SheetAction[] = [
    {
      testID: 'scheme-duplicate',
      icon: Copy,
      label: t('common.duplicate'),
      description: t('schemes.actions.duplicateHint'),
      onPress: duplicateScheme,
    },
    {
      testID: 'scheme-reuse',
      icon: ImagePlus,
      label: t('schemes.actions.reuse'),
      description: t('schemes.actions.reuseHint'),
      onPress: () => setOpenSheet('reuse'),
    },
    {
      testID: 'scheme-rename',
      icon: Pencil,
      label: t('common.rename'),
      onPress: () => setOpenSheet('rename'),
    },
    {
      testID: 'scheme-view-customer',
      icon: User,
      label: t('schemes.actions.viewCustomer'),
      isHidden: !customer,
      onPress: () =>
        customer &&
        navigation.navigate('CustomerDetail', { customerId: customer.id }),
    },
    {
      testID: 'scheme-change-customer',
      icon: UserPen,
      label: t(
        customer
          ? 'schemes.actions.changeCustomer'
          : 'schemes.actions.addCustomer',
      ),
      onPress: () => setOpenSheet('customer'),
    },
    {
      testID: 'scheme-delete',
      icon: Trash,
      label: t('common.delete'),
      isDestructive: true,
      onPress: deleteAndLeave,
    },
  ];

  return (
    <>
      <MenuButton
        testID="scheme-menu"
        title={scheme.data.name}
        actions={actions}
      />
      <FormSheet
        testID="rename-scheme"
        title={t('schemes.actions.renameTitle')}
        isVisible={openSheet === 'rename'}
        onClose={closeSheet}
        schema={RENAME_SCHEMA}
        initialValues={{ name: scheme.data.name }}
        onSave={({ name }) =>
          recordStore.updateRecord('scheme', scheme.id, { name: name.trim() })
        }
      >
        <FormTextField
          name="name"
          testID="rename-scheme-name"
          label={t('common.name')}
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
        />
      </FormSheet>
      <CustomerPickerSheet
        isVisible={openSheet === 'customer'}
        onClose={closeSheet}
        onSelect={assignCustomer}
        onClear={customer && (() => assignCustomer(null))}
      />
      <RoomSourceSheet
        title={t('schemes.actions.reuse')}
        subtitle={t('schemes.actions.reuseHint')}
        isVisible={openSheet === 'reuse'}
        onClose={closeSheet}
        onSelect={room => reuseScheme(scheme, room)}
      />
    </>
  );
}

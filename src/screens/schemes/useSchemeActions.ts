import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialog, useSaveFeedback } from '../../components/design-system';
import type { Scheme } from '../../domain/records';
import {
  createOptionName,
  deriveSchemeData,
} from '../../domain/schemes/derive';
import { selectRoomOptions } from '../../domain/schemes/options';
import { RESTORE_DAY_COUNT } from '../../domain/schemes/recentlyDeleted';
import { useAccountServices } from '../../hooks/useAccountServices';

/** Each action resolves whether it was carried out. */
interface SchemeActions {
  /** Opens the duplicate. */
  duplicateScheme: () => Promise<boolean>;
  assignCustomer: (customerId: string | null) => Promise<boolean>;
  /** Asks first. */
  deleteScheme: () => Promise<boolean>;
  restoreScheme: () => Promise<boolean>;
}

export function useSchemeActions({ id, data }: Scheme): SchemeActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordStore } = useAccountServices();
  const { confirmAction } = useDialog();
  const runSave = useSaveFeedback();

  function duplicateScheme(): Promise<boolean> {
    const options = selectRoomOptions(
      data,
      recordStore.getRecords('scheme'),
      schemeId => recordStore.getRecord('scheme', schemeId),
    );
    const name = createOptionName(
      data.name,
      options.map(option => option.data.name),
    );
    return runSave(async () => {
      const duplicate = await recordStore.createRecord(
        'scheme',
        deriveSchemeData({
          parentId: id,
          data,
          name,
          createdAt: new Date().toISOString(),
        }),
      );
      navigation.dispatch(
        StackActions.replace('SchemeDetail', { schemeId: duplicate.id }),
      );
    }, t('schemes.actions.duplicated'));
  }

  async function deleteScheme(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t('schemes.actions.deleteTitle', { name: data.name }),
      message: t('schemes.actions.deleteMessage', { count: RESTORE_DAY_COUNT }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return (
      isConfirmed &&
      runSave(
        () => recordStore.deleteRecord('scheme', id),
        t('schemes.actions.deleted'),
      )
    );
  }

  return {
    duplicateScheme,
    deleteScheme,
    assignCustomer: customerId =>
      runSave(() => recordStore.updateRecord('scheme', id, { customerId })),
    restoreScheme: () =>
      runSave(
        () => recordStore.restoreRecord('scheme', id),
        t('schemes.actions.restored', { name: data.name }),
      ),
  };
}

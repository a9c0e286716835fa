import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  ListRow,
  useDialog,
  useSaveFeedback,
} from '../../../components/design-system';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useSessionManager } from '../../../hooks/useSession';
import { formatUnsyncedItems } from '../../../hooks/useSyncSummary';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const runSave = useSaveFeedback();
  const sessionManager = useSessionManager();
  const { syncEngine, user } = useAccountServices();

  function getSignOutText(): { title: string; message: string } {
    const status = syncEngine.getStatus();
    const changeCount = status.pendingCount + status.rejectedCount;
    const photoCount = status.uploadCount + status.rejectedUploadCount;
    if (changeCount + photoCount === 0) {
      return {
        title: t('account.signOutTitle'),
        message: t('account.signOutMessage'),
      };
    }
    return {
      title: t('account.signOutPendingTitle'),
      message: t('account.signOutPendingMessage', {
        count: changeCount + photoCount,
        items: formatUnsyncedItems(t, changeCount, photoCount),
        email: user.email,
      }),
    };
  }

  async function confirmSignOut(): Promise<void> {
    if (
      await confirmAction({
        ...getSignOutText(),
        confirmLabel: t('account.signOut'),
      })
    ) {
      await runSave(() => sessionManager.signOut());
    }
  }

  return (
    <ListGroup title={t('account.title')}>
      <ListRow
        testID="account-email"
        icon={CircleUser}
        title={user.email}
        subtitle={t('account.signedInAs')}
      />
      <ListRow
        testID="sign-out"
        icon={LogOut}
        title={t('account.signOut')}
        onPress={confirmSignOut}
      />
      <ListRow
        testID="delete-account"
        icon={Trash}
        title={t('account.deleteAccount')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}

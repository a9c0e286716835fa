import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getAccountErrorCode } from '../../components/account/accountErrors';
import {
  Banner,
  useDialog,
  useSaveFeedback,
} from '../../components/design-system';
import { useSession, useSessionManager } from '../../hooks/useSession';
import type { User } from '../../services/api/types';

/** Explains why Sign in appeared when the user did not sign out. */
export function SessionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  const sessionManager = useSessionManager();
  if (session.status !== 'signedOut') {
    return null;
  }

  const { endedSession, restoreError } = session;
  if (restoreError) {
    return (
      <Banner
        testID="restore-failed-notice"
        tone="danger"
        icon={CircleAlert}
        title={t('auth.restoreFailedTitle')}
        message={t(`auth.error.${getAccountErrorCode(restoreError)}`)}
        actions={[
          {
            testID: 'retry-restore',
            label: t('common.retry'),
            onPress: () => sessionManager.restoreSession(),
          },
        ]}
      />
    );
  }
  if (endedSession?.endReason === 'accountDeleted') {
    return <DeletedAccountNotice user={endedSession.user} />;
  }
  return endedSession ? (
    <Banner
      testID="session-expired-notice"
      icon={KeyRound}
      title={t('auth.sessionExpiredTitle')}
      message={t('auth.sessionExpiredMessage')}
    />
  ) : null;
}

function DeletedAccountNotice({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialog();
  const runSave = useSaveFeedback();
  const sessionManager = useSessionManager();

  async function confirmErase(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('auth.eraseTitle'),
      message: t('auth.eraseMessage'),
      confirmLabel: t('auth.eraseConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runSave(
        () => sessionManager.eraseDeletedAccount(user),
        t('auth.erased'),
      );
    }
  }

  return (
    <Banner
      testID="account-deleted-notice"
      icon={UserX}
      title={t('auth.accountDeletedTitle')}
      message={t('auth.accountDeletedMessage', { email: user.email })}
      actions={[
        {
          testID: 'erase-deleted-account',
          label: t('auth.erase'),
          onPress: confirmErase,
        },
      ]}
    />
  );
}

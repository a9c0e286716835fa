import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccountForm,
  AccountFormError,
  AccountSubmitButton,
} from '../../../components/account/AccountForm';
import { PasswordField } from '../../../components/account/PasswordField';
import {
  Banner,
  Header,
  ListGroup,
  ListRow,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  useToast,
} from '../../../components/design-system';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useRecords } from '../../../hooks/useRecords';
import { useSessionManager } from '../../../hooks/useSession';
import { sizes } from '../../../theme/theme';

const ERASED_TYPES = ['product', 'scheme', 'customer', 'order'] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const sessionManager = useSessionManager();
  const { user } = useAccountServices();

  async function deleteAccount({
    password,
  }: {
    password: string;
  }): Promise<void> {
    await sessionManager.deleteAccount(password);
    showToast({ message: t('account.deleted') });
  }

  return (
    <AccountForm initialValues={{ password: '' }} onSubmit={deleteAccount}>
      <Screen testID="delete-account-screen">
        <Header title={t('account.deleteAccount')} onBack={navigation.goBack} />
        <ScreenScrollView maxWidth={sizes.formMaxWidth}>
          <Banner
            tone="danger"
            icon={TriangleAlert}
            title={t('account.deleteWarningTitle')}
            message={t('account.deleteWarningMessage', { email: user.email })}
          />
          <ListGroup title={t('account.erasedTitle')}>
            {ERASED_TYPES.map(type => (
              <ErasedRecordsRow key={type} type={type} />
            ))}
          </ListGroup>
          <PasswordField
            testID="delete-account-password"
            name="password"
            label={t('account.confirmPassword')}
          />
          <AccountFormError
            testID="delete-account-error"
            invalidCredentialsMessage={t('account.wrongPassword')}
          />
        </ScreenScrollView>
        <ScreenFooter>
          <AccountSubmitButton
            testID="delete-account-submit"
            variant="danger"
            label={t('account.deleteSubmit')}
          />
        </ScreenFooter>
      </Screen>
    </AccountForm>
  );
}

function ErasedRecordsRow({
  type,
}: {
  type: (typeof ERASED_TYPES)[number];
}): ReactElement {
  const { t } = useTranslation();
  const records = useRecords(type);
  return (
    <ListRow
      title={t(`account.erased.${type}`)}
      value={String(records.length)}
    />
  );
}

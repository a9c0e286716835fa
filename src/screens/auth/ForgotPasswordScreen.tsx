import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeEmail } from '../../components/account/accountFields';
import { AccountForm } from '../../components/account/AccountForm';
import { useSessionManager } from '../../hooks/useSession';
import { AuthActions } from './AuthActions';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';

export function ForgotPasswordScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionManager = useSessionManager();

  async function sendCode(values: { email: string }): Promise<void> {
    const email = normalizeEmail(values.email);
    await sessionManager.requestPasswordReset(email);
    navigation.navigate('ResetPassword', { email });
  }

  return (
    <AccountForm
      initialValues={{ email: route.params.email }}
      onSubmit={sendCode}
    >
      <AuthLayout
        testID="forgot-password-screen"
        title={t('auth.forgotTitle')}
        subtitle={t('auth.forgotSubtitle')}
        onBack={navigation.goBack}
      >
        <EmailField testID="forgot-password-email" />
        <AuthActions
          testID="forgot-password"
          submitLabel={t('auth.sendCode')}
        />
      </AuthLayout>
    </AccountForm>
  );
}

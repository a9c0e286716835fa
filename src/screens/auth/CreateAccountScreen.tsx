import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeEmail } from '../../components/account/accountFields';
import { AccountForm } from '../../components/account/AccountForm';
import { PasswordField } from '../../components/account/PasswordField';
import { Button, type TextFieldRef } from '../../components/design-system';
import { useSessionManager } from '../../hooks/useSession';
import { AuthActions } from './AuthActions';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';

export function CreateAccountScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionManager = useSessionManager();
  const passwordRef = useRef<TextFieldRef>(null);
  return (
    <AccountForm
      initialValues={{ email: route.params.email, newPassword: '' }}
      onSubmit={({ email, newPassword }) =>
        sessionManager.signUp({
          email: normalizeEmail(email),
          password: newPassword,
        })
      }
    >
      <AuthLayout
        testID="create-account-screen"
        title={t('auth.createAccount')}
        subtitle={t('auth.createAccountSubtitle')}
        onBack={navigation.goBack}
      >
        <EmailField testID="create-account-email" nextFieldRef={passwordRef} />
        <PasswordField
          ref={passwordRef}
          testID="create-account-password"
          name="newPassword"
          label={t('auth.password')}
        />
        <AuthActions
          testID="create-account"
          submitLabel={t('auth.createAccount')}
        >
          <Button
            testID="back-to-sign-in"
            variant="secondary"
            label={t('auth.haveAccount')}
            onPress={navigation.goBack}
          />
        </AuthActions>
      </AuthLayout>
    </AccountForm>
  );
}

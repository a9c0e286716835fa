import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getAccountErrorCode } from '../../components/account/accountErrors';
import { normalizeResetCode } from '../../components/account/accountFields';
import { AccountForm } from '../../components/account/AccountForm';
import { PasswordField } from '../../components/account/PasswordField';
import {
  Button,
  useToast,
  type TextFieldRef,
} from '../../components/design-system';
import { FormTextField } from '../../components/forms';
import { useSessionManager } from '../../hooks/useSession';
import { AuthActions } from './AuthActions';
import { AuthLayout } from './AuthLayout';

export function ResetPasswordScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const sessionManager = useSessionManager();
  const passwordRef = useRef<TextFieldRef>(null);
  const codeRequest = useMutation({
    mutationFn: () => sessionManager.requestPasswordReset(email),
    onSuccess: () => showToast({ message: t('auth.codeSent') }),
    onError: error =>
      showToast({
        message: t(`auth.error.${getAccountErrorCode(error)}`),
        isError: true,
      }),
  });

  async function resetPassword({
    code,
    newPassword,
  }: {
    code: string;
    newPassword: string;
  }): Promise<void> {
    await sessionManager.confirmPasswordReset({
      email,
      code: normalizeResetCode(code),
      password: newPassword,
    });
    showToast({ message: t('auth.passwordChanged') });
  }

  return (
    <AccountForm
      initialValues={{ code: '', newPassword: '' }}
      onSubmit={resetPassword}
    >
      <AuthLayout
        testID="reset-password-screen"
        title={t('auth.resetTitle')}
        subtitle={t('auth.resetSubtitle', { email })}
        onBack={navigation.goBack}
      >
        <FormTextField
          testID="reset-password-code"
          name="code"
          label={t('auth.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <PasswordField
          ref={passwordRef}
          testID="reset-password-password"
          name="newPassword"
          label={t('auth.newPassword')}
        />
        <AuthActions
          testID="reset-password"
          submitLabel={t('auth.resetSubmit')}
        >
          <Button
            testID="resend-code"
            variant="secondary"
            label={t('auth.resendCode')}
            isLoading={codeRequest.isPending}
            onPress={codeRequest.mutate}
          />
        </AuthActions>
      </AuthLayout>
    </AccountForm>
  );
}

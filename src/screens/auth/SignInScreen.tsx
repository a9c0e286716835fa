import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { normalizeEmail } from '../../components/account/accountFields';
import { AccountForm } from '../../components/account/AccountForm';
import { PasswordField } from '../../components/account/PasswordField';
import {
  Button,
  Text,
  Touchable,
  type TextFieldRef,
} from '../../components/design-system';
import { useLayout } from '../../hooks/useLayout';
import { useSession, useSessionManager } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme/theme';
import { AuthActions } from './AuthActions';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { SessionNotice } from './SessionNotice';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const sessionManager = useSessionManager();
  const endedSession =
    session.status === 'signedOut' ? session.endedSession : undefined;
  const [initialEmail] = useState(
    endedSession?.endReason === 'sessionExpired' ? endedSession.user.email : '',
  );
  return (
    <AccountForm
      initialValues={{ email: initialEmail, password: '' }}
      onSubmit={({ email, password }) =>
        sessionManager.signIn({ email: normalizeEmail(email), password })
      }
    >
      <AuthLayout
        testID="sign-in-screen"
        title={t('auth.appName')}
        subtitle={t('auth.tagline')}
      >
        <SessionNotice />
        <SignInFields />
      </AuthLayout>
    </AccountForm>
  );
}

function SignInFields(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText } = useLayout();
  const form = useForm<{ email: string }>();
  const passwordRef = useRef<TextFieldRef>(null);
  const getEmailParams = () => ({ email: form.getState().values?.email ?? '' });
  return (
    <>
      <EmailField testID="sign-in-email" nextFieldRef={passwordRef} />
      <View style={!hasLargeText && styles.passwordRow}>
        <PasswordField
          ref={passwordRef}
          testID="sign-in-password"
          name="password"
          label={t('auth.password')}
        />
        <Touchable
          testID="forgot-password"
          onPress={() =>
            navigation.navigate('ForgotPassword', getEmailParams())
          }
          style={[styles.link, !hasLargeText && styles.linkBesideLabel]}
        >
          <Text variant="captionMedium" color="accentText">
            {t('auth.forgotPassword')}
          </Text>
        </Touchable>
      </View>
      <AuthActions testID="sign-in" submitLabel={t('auth.signIn')}>
        <Button
          testID="open-create-account"
          variant="secondary"
          label={t('auth.createAnAccount')}
          onPress={() => navigation.navigate('CreateAccount', getEmailParams())}
        />
      </AuthActions>
    </>
  );
}

const styles = StyleSheet.create({
  // The row takes over the gap above it, so that the link's 44 pt target lies inside the row.
  passwordRow: { marginTop: -spacing.lg, paddingTop: spacing.lg + spacing.xs },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  linkBesideLabel: { position: 'absolute', top: 0, right: 0 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AccountFormError,
  AccountSubmitButton,
} from '../../components/account/AccountForm';
import { spacing } from '../../theme/theme';

interface AuthActionsProps {
  submitLabel: string;
  /** A secondary button. */
  children?: ReactNode;
  /** The test ids are `<testID>-error` and `<testID>-submit`. */
  testID: string;
}

/** The end of a form: why it failed, and its buttons. */
export function AuthActions({
  submitLabel,
  children,
  testID,
}: AuthActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      <AccountFormError testID={`${testID}-error`} />
      <AccountSubmitButton testID={`${testID}-submit`} label={submitLabel} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, marginTop: spacing.sm },
});

import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function SignInScreen(): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="SignIn" />
    </Screen>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function CustomerFormScreen(
  _props: StaticScreenProps<{ customerId?: string }>,
): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="CustomerForm" />
    </Screen>
  );
}

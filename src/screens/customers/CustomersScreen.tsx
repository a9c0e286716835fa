import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function CustomersScreen(): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="Customers" />
    </Screen>
  );
}

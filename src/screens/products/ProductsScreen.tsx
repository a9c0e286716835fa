import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function ProductsScreen(): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="Products" />
    </Screen>
  );
}

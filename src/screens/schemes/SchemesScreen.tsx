import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function SchemesScreen(): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="Schemes" />
    </Screen>
  );
}

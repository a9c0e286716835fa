import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function DesignScreen(): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="Design" />
    </Screen>
  );
}

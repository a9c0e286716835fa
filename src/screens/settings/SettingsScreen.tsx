import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function SettingsScreen(): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="Settings" />
    </Screen>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function PresentationScreen(
  _props: StaticScreenProps<{ schemeId: string }>,
): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="Presentation" />
    </Screen>
  );
}

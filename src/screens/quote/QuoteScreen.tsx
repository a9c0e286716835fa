import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function QuoteScreen(
  _props: StaticScreenProps<{ orderId: string }>,
): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="Quote" />
    </Screen>
  );
}

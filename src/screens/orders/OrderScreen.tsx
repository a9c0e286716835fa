import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function OrderScreen(
  _props: StaticScreenProps<{ orderId: string }>,
): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="Order" />
    </Screen>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function ProductFormScreen(
  _props: StaticScreenProps<{ productId?: string }>,
): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="ProductForm" />
    </Screen>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function ProductDetailScreen(
  _props: StaticScreenProps<{ productId: string }>,
): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="ProductDetail" />
    </Screen>
  );
}

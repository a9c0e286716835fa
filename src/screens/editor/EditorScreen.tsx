import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/design-system';

export function EditorScreen(
  _props: StaticScreenProps<{
    schemeId: string;
    initialProduct?: import('../../domain/records').ProductSnapshot;
  }>,
): ReactElement {
  return (
    <Screen testID="placeholder">
      <Header title="Editor" />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

/** Replaces a screen whose record is deleted, not synced yet, or saved by a newer version of the app. */
export function UnavailableScreen(
  props: ComponentProps<typeof EmptyState>,
): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen testID={`${props.testID}-screen`}>
      <Header onBack={navigation.goBack} />
      <ScreenScrollView>
        <EmptyState {...props} />
      </ScreenScrollView>
    </Screen>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, type ColorName } from '../../theme/theme';

interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
  testID: string;
}

/** A screen's root. It avoids the keyboard and the top and side insets. */
export function Screen({
  children,
  background = 'background',
  testID,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      style={[
        styles.screen,
        {
          backgroundColor: colors[background],
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

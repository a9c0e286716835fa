import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme/theme';
import { ButtonRow } from './ButtonRow';

/** A screen's main actions, fixed above the home indicator or the keyboard. */
export function ScreenFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { margin } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          paddingHorizontal: margin,
          paddingBottom: Math.max(insets.bottom, spacing.lg),
        },
      ]}
    >
      <View style={styles.column}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.md },
  column: { width: '100%', maxWidth: sizes.formMaxWidth },
});

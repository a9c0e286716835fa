import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../../../hooks/useLayout';
import { spacing } from '../../../../theme/theme';

/** A row of chips or tiles. On a phone it scrolls under the sheet's margins. */
export function ScrollRow({ children }: PropsWithChildren): ReactElement {
  const { isTablet, margin } = useLayout();
  const inset = isTablet ? 0 : margin;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { marginHorizontal: -inset }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: spacing.sm },
});

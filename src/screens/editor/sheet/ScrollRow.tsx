import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme/theme';

interface ScrollRowProps extends PropsWithChildren {
  /** Tiles need no gap, because each has a margin for its selection ring. */
  hasTiles?: boolean;
}

/** A row of chips or tiles. On a phone it scrolls under the sheet's margins. */
export function ScrollRow({
  hasTiles,
  children,
}: ScrollRowProps): ReactElement {
  const { isTablet, margin } = useLayout();
  const inset = isTablet ? 0 : margin;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { marginHorizontal: -inset }]}
      contentContainerStyle={[
        !hasTiles && styles.chips,
        { paddingHorizontal: inset },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: 'center', gap: spacing.sm },
});

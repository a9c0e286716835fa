import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/theme';

/** Gives its children equal widths, or stacks them at a large text size. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <View style={[styles.container, !hasLargeText && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={!hasLargeText && styles.cell}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});

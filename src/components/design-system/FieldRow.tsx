import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/theme';

/** Gives its fields equal widths, or stacks them where their labels would wrap. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { hasLargeText, isNarrow } = useLayout();
  const isStacked = hasLargeText || isNarrow;
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={!isStacked && styles.cell}>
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

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { Button } from './Button';
import type { LabeledAction } from './labeledAction';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: LabeledAction;
  children: ReactNode;
}

export function Section({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Button
            {...action}
            variant="link"
            size="small"
            style={styles.action}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 28,
  },
  title: { flex: 1 },
  // The 44 pt touch target overlaps the gaps, so that every section header has one height.
  action: { marginVertical: -spacing.sm },
});

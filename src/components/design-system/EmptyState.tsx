import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { Button } from './Button';
import {
  EmptyIllustration,
  type EmptyIllustrationProps,
} from './EmptyIllustration';
import type { LabeledAction } from './labeledAction';
import { Text } from './Text';

interface EmptyStateProps extends EmptyIllustrationProps {
  title: string;
  message: string;
  /** The first action is primary. */
  actions?: readonly LabeledAction[];
  testID: string;
}

/** The empty, no-results, offline and error states of a list or a screen. */
export function EmptyState({
  title,
  message,
  actions = [],
  testID,
  icon,
  images,
}: EmptyStateProps): ReactElement {
  return (
    <View testID={testID} style={styles.container}>
      <EmptyIllustration icon={icon} images={images} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.testID}
            {...action}
            variant={index === 0 ? 'primary' : 'secondary'}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
});

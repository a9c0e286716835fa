import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/theme';
import { Avatar, Card, Text } from '../design-system';

interface CustomerCardProps {
  name: string;
  caption: string | null | undefined;
  onPress: () => void;
  /** Badges at the end of the card. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

export function CustomerCard({
  name,
  caption,
  onPress,
  children,
  style,
  testID,
}: CustomerCardProps): ReactElement {
  const { hasLargeText } = useLayout();
  const badges = <View style={styles.badges}>{children}</View>;
  return (
    <Card testID={testID} onPress={onPress} style={[styles.card, style]}>
      <Avatar name={name} />
      <View style={styles.text}>
        <Text variant="bodyMedium" numberOfLines={hasLargeText ? 2 : 1}>
          {name}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
        {hasLargeText && badges}
      </View>
      {!hasLargeText && badges}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, marginLeft: spacing.xs },
});

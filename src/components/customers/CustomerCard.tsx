import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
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
  return (
    <Card testID={testID} onPress={onPress} style={[styles.card, style]}>
      <Avatar name={name} />
      <View style={styles.text}>
        <Text variant="bodyMedium" numberOfLines={1}>
          {name}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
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
  text: { flex: 1, marginLeft: spacing.xs },
});

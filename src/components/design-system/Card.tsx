import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../theme/theme';
import { Touchable } from './Touchable';

interface CardProps
  extends Pick<ViewProps, 'children' | 'style' | 'testID' | 'aria-label'> {
  onPress?: () => void;
}

export function Card({
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  if (onPress) {
    return (
      <Touchable
        {...viewProps}
        onPress={onPress}
        style={[styles.card, style]}
      />
    );
  }
  return <View {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});

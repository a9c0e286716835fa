import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../theme/theme';
import { CloudBadge } from './CloudBadge';

interface PendingBadgeProps {
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Marks a record whose latest save the server has not accepted yet. */
export function PendingBadge({
  isPending = true,
  style,
}: PendingBadgeProps): ReactElement | null {
  return isPending ? (
    <CloudBadge testID="pending-badge" style={[styles.badge, style]} />
  ) : null;
}

const styles = StyleSheet.create({
  badge: { backgroundColor: colors.secondary },
});

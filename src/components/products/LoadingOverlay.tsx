import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/theme';

/** A spinner that stays legible over any picture. */
export function LoadingOverlay(): ReactElement {
  return (
    <View aria-hidden style={styles.overlay}>
      <ActivityIndicator color={colors.text} style={styles.spinner} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  spinner: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayLight,
  },
});

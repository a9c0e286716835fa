import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { colors, motion, radii, shadows, spacing } from '../../theme/theme';
import { Button } from './Button';
import type { ButtonVariant } from './buttonVariants';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';
import { useOverlayTransition } from './useOverlayTransition';

export interface DialogOptions<ActionId extends string> {
  title: string;
  message?: string;
  /** The first action is primary and the others are secondary, unless `variant` is set. */
  actions: readonly { id: ActionId; label: string; variant?: ButtonVariant }[];
}

interface DialogProps extends DialogOptions<string> {
  isVisible: boolean;
  onClose: (actionId: string | null) => void;
}

export function Dialog({
  title,
  message,
  actions,
  isVisible,
  onClose,
}: DialogProps): ReactElement | null {
  const { isMounted, progress } = useOverlayTransition(isVisible);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [
      { scale: interpolate(progress.value, [0, 1], [motion.pressScale, 1]) },
    ],
  }));
  if (!isMounted) {
    return null;
  }
  return (
    <ModalOverlay
      label={title}
      isVisible={isVisible}
      progress={progress}
      onClose={() => onClose(null)}
      style={styles.centered}
    >
      <Animated.View testID="dialog" style={[styles.dialog, fadeStyle]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          <View style={styles.actions}>
            {actions.map(({ id, label, variant }, index) => (
              <Button
                key={id}
                testID={`dialog-${id}`}
                label={label}
                size="small"
                variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
                onPress={() => onClose(id)}
              />
            ))}
          </View>
        </ScrollView>
      </Animated.View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});

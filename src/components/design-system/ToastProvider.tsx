import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../theme/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useOverlayTransition } from './useOverlayTransition';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastApi {
  showToast: (options: ToastOptions) => void;
  /** Moves success toasts to `bottom` points above the window's bottom edge; null restores the default. */
  setToastBottom: (bottom: number | null) => void;
}

const ToastContext = createContext<ToastApi | null>(null);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [bottom, setToastBottom] = useState<number | null>(null);
  const api = useMemo(
    (): ToastApi => ({ showToast: setToast, setToastBottom }),
    [],
  );
  return (
    <ToastContext value={api}>
      {children}
      {toast && <Toast toast={toast} bottom={toast.isError ? null : bottom} />}
    </ToastContext>
  );
}

export function useToast(): ToastApi {
  const api = useContext(ToastContext);
  if (!api) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return api;
}

interface ToastProps {
  toast: ToastOptions;
  /** Null positions the toast over the header, where the keyboard cannot cover it. */
  bottom: number | null;
}

function Toast({ toast, bottom }: ToastProps): ReactElement | null {
  const { message, isError, action } = toast;
  const [dismissedToast, setDismissedToast] = useState<ToastOptions | null>(
    null,
  );
  const { isMounted, progress } = useOverlayTransition(
    toast !== dismissedToast,
  );
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ translateY: (progress.value - 1) * spacing.md }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setDismissedToast(toast), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!isMounted) {
    return null;
  }
  return (
    <View
      style={[
        styles.container,
        action ? styles.interactive : styles.passive,
        bottom === null ? { top: insets.top + spacing.md } : { bottom },
      ]}
    >
      <Animated.View
        testID="toast"
        role="alert"
        style={[styles.toast, isError && styles.error, fadeStyle]}
      >
        <Icon icon={isError ? CircleAlert : CircleCheck} color="textInverse" />
        <Text variant="label" color="textInverse" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            testID="toast-action"
            label={action.label}
            variant="glass"
            size="small"
            isDisabled={toast === dismissedToast}
            style={styles.action}
            onPress={() => {
              setDismissedToast(toast);
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    flexShrink: 1,
    // Over a header, a narrower toast would leave the ends of the title showing.
    minWidth: 220,
    maxWidth: sizes.formMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    // The border separates the toast from the editor's dark background.
    borderWidth: 1,
    borderColor: colors.overlayGlass,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
  action: { marginLeft: spacing.sm, marginRight: -spacing.md },
});

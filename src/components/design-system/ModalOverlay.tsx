import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useBackButton } from '../../hooks/useBackButton';
import { colors } from '../../theme/theme';
import { useOverlayRegistration } from './OverlayHost';

interface ModalOverlayProps {
  label: string;
  isVisible: boolean;
  /** 0 is closed and 1 is open. */
  progress: SharedValue<number>;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The scrim under a sheet or a dialog. It uses a portal instead of a native modal, because iOS
 * cannot present a picker, the share sheet or a second modal while one is being dismissed.
 */
export function ModalOverlay({
  label,
  isVisible,
  progress,
  onClose,
  style,
  children,
}: ModalOverlayProps): ReactElement {
  const overlayId = useId();
  const { isCovered } = useOverlayRegistration(overlayId, isVisible);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  useBackButton(isVisible, onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        // The portal host renders its nodes without keys, so two overlays would share their state.
        key={overlayId}
        role="dialog"
        aria-modal={isVisible && !isCovered}
        aria-label={label}
        aria-hidden={!isVisible}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={[styles.overlay, !isVisible && styles.closing]}
      >
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable
            testID="overlay-scrim"
            accessible={false}
            tabIndex={-1}
            disabled={!isVisible}
            onPress={onClose}
            style={styles.fill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.fill,
            isVisible ? styles.content : styles.closing,
            style,
          ]}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  content: { pointerEvents: 'box-none' },
});

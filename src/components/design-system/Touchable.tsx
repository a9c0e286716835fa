import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../theme/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: motion.pressDurationMs,
} as const;

interface TouchableProps
  extends Omit<
    PressableProps,
    'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
  > {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: a button role and press feedback. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        PRESS_TRANSITION,
        style,
        isPressed && styles.pressed,
        isPressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
  scaled: { transform: [{ scale: motion.pressScale }] },
  disabled: { opacity: 0.4 },
});

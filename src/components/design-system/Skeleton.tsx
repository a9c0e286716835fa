import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radii } from '../../theme/theme';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A placeholder for loading content. `style` gives it the content's size. */
export function Skeleton({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      testID="skeleton"
      style={[styles.skeleton, !isMotionReduced && PULSE_ANIMATION, style]}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { borderRadius: radii.tile, backgroundColor: colors.secondary },
});

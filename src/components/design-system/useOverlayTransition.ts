import { useEffect, useState } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { motion } from '../../theme/theme';

interface OverlayTransition {
  /** Stays true until the closing animation ends. */
  isMounted: boolean;
  /** 0 is closed and 1 is open. */
  progress: SharedValue<number>;
}

export function useOverlayTransition(isVisible: boolean): OverlayTransition {
  const [isClosed, setIsClosed] = useState(!isVisible);
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isVisible) {
      setIsClosed(false);
      progress.value = withTiming(1, {
        duration: motion.openDurationMs,
        easing: Easing.out(Easing.cubic),
      });
      return undefined;
    }
    progress.value = withTiming(0, { duration: motion.closeDurationMs });
    const timer = setTimeout(() => setIsClosed(true), motion.closeDurationMs);
    return () => clearTimeout(timer);
  }, [isVisible, progress]);

  return { isMounted: isVisible || !isClosed, progress };
}

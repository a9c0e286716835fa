import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/**
 * Overrides the screen's dark status bar while it is mounted. React Native's `StatusBar` has no
 * effect on iOS, where UIKit reads the style from the native stack's view controllers.
 */
export function ScreenStatusBar({
  appearance,
}: {
  appearance: 'light' | 'hidden';
}): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      statusBarStyle: 'light',
      statusBarHidden: appearance === 'hidden',
    });
    return () =>
      navigation.setOptions({ statusBarStyle: 'dark', statusBarHidden: false });
  }, [navigation, appearance]);
  return null;
}

import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button while the screen is focused. The handler enabled last runs. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBackPress = useEffectEvent((): boolean => {
    if (navigation && !navigation.isFocused()) {
      return false;
    }
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}

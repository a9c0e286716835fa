import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { OverlayHost, useHasOpenOverlay } from './OverlayHost';

interface SheetHostProps {
  /** The route's own `gestureEnabled` option. Only its first value is used. */
  initialGestureEnabled?: boolean;
  children: ReactNode;
}

/** Renders a screen's sheets above it. */
export function SheetHost({
  initialGestureEnabled = true,
  children,
}: SheetHostProps): ReactElement {
  const [hasSwipeBack] = useState(initialGestureEnabled);
  return (
    <OverlayHost>
      {children}
      {hasSwipeBack && <SwipeBackGuard />}
    </OverlayHost>
  );
}

/** While a sheet is open, the iOS swipe-back gesture would close the screen and discard the sheet's text. */
function SwipeBackGuard(): null {
  const navigation = useNavigation();
  const hasOpenSheet = useHasOpenOverlay();
  useEffect(() => {
    if (!hasOpenSheet) {
      return undefined;
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, hasOpenSheet]);
  return null;
}

import { PortalProvider } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

interface SheetHostProps {
  /** The route's own `gestureEnabled` option. Only its first value is used. */
  initialGestureEnabled?: boolean;
  children: ReactNode;
}

/**
 * Renders a screen's sheets above it. While one is open, it disables the iOS swipe-back gesture,
 * which would close the screen and discard the text in the sheet.
 */
export function SheetHost({
  initialGestureEnabled = true,
  children,
}: SheetHostProps): ReactElement {
  const navigation = useNavigation();
  const [hasSwipeBack] = useState(initialGestureEnabled);
  const [sheetCount, setSheetCount] = useState(0);
  const hasOpenSheet = sheetCount > 0;

  useEffect(() => {
    if (!hasSwipeBack || !hasOpenSheet) {
      return undefined;
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, hasSwipeBack, hasOpenSheet]);

  return (
    <SheetCountContext value={setSheetCount}>
      <PortalProvider>
        {/* A sheet's `aria-modal` hides the screen from VoiceOver, but not from TalkBack. */}
        <View
          collapsable={false}
          importantForAccessibility={
            hasOpenSheet ? 'no-hide-descendants' : 'auto'
          }
          style={styles.screen}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

/** Counts the caller as an open sheet of the nearest `SheetHost`, if there is one. */
export function useSheetRegistration(isOpen: boolean): void {
  const setSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    if (!isOpen || !setSheetCount) {
      return undefined;
    }
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [isOpen, setSheetCount]);
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

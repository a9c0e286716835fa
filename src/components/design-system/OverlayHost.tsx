import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface OverlayStack {
  /** In order of opening, so the last overlay is on top. */
  openIds: readonly string[];
  setOpenIds: Dispatch<SetStateAction<readonly string[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Renders the overlays of its children above them, and hides the children from a screen reader meanwhile. */
export function OverlayHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [openIds, setOpenIds] = useState<readonly string[]>([]);
  const stack = useMemo(() => ({ openIds, setOpenIds }), [openIds]);
  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        {/* An overlay's `aria-modal` hides its siblings from VoiceOver, but not from TalkBack. */}
        <View
          collapsable={false}
          importantForAccessibility={
            openIds.length > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

function useOverlayStack(): OverlayStack {
  const stack = useContext(OverlayStackContext);
  if (!stack) {
    throw new Error('useOverlayStack requires an OverlayHost ancestor');
  }
  return stack;
}

export function useHasOpenOverlay(): boolean {
  return useOverlayStack().openIds.length > 0;
}

/** Lists an overlay in the nearest `OverlayHost` while it is open. `isCovered` means that a later one is open. */
export function useOverlayRegistration(
  overlayId: string,
  isOpen: boolean,
): { isCovered: boolean } {
  const { openIds, setOpenIds } = useOverlayStack();
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenIds(ids => [...ids, overlayId]);
    return () => setOpenIds(ids => ids.filter(id => id !== overlayId));
  }, [isOpen, overlayId, setOpenIds]);
  return { isCovered: openIds.slice(0, -1).includes(overlayId) };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

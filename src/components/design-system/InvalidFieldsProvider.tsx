import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { View } from 'react-native';

export type ViewInstance = ComponentRef<typeof View>;

interface InvalidFields {
  /** The frame of each field that shows an error. */
  frames: Set<ViewInstance>;
  /** Each increment makes the form's `FieldScrollView` scroll to the topmost frame. */
  revealCount: number;
  revealFirstField: () => void;
}

const InvalidFieldsContext = createContext<InvalidFields | null>(null);

export function InvalidFieldsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [frames] = useState(() => new Set<ViewInstance>());
  const [revealCount, setRevealCount] = useState(0);
  const value = useMemo(
    () => ({
      frames,
      revealCount,
      revealFirstField: () => setRevealCount(revealCount + 1),
    }),
    [frames, revealCount],
  );
  return <InvalidFieldsContext value={value}>{children}</InvalidFieldsContext>;
}

/** Returns null outside a form. */
export function useInvalidFields(): InvalidFields | null {
  return useContext(InvalidFieldsContext);
}

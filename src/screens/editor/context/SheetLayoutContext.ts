import { createContext, useContext } from 'react';

export interface SheetSize {
  height: number;
  isCollapsed: boolean;
}

/** The space that the editor gives to the open sheet. */
export interface SheetLayout {
  /** Set when the sheet is a panel at the right, on a phone in landscape. */
  sideWidth: number | null;
  maxHeight: number;
  isKeyboardOpen: boolean;
  /** The editor fits the photo into the space that the sheet leaves. */
  onSizeChange(size: SheetSize): void;
}

export const SheetLayoutContext = createContext<SheetLayout | null>(null);

export function useSheetLayout(): SheetLayout {
  const sheetLayout = useContext(SheetLayoutContext);
  if (!sheetLayout) {
    throw new Error('useSheetLayout requires a SheetLayoutContext provider');
  }
  return sheetLayout;
}

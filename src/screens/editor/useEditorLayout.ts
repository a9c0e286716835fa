import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp, type Rectangle } from '../../domain/geometry';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/theme';
import type { SheetLayout } from './context/SheetLayoutContext';

export const TOP_BAR_HEIGHT = 64;
export const TOOL_RAIL_WIDTH = 88;
export const LAYERS_PANEL_WIDTH = 236;

const SIDE_SHEET_WIDTH = 360;
const MAX_SHEET_HEIGHT_SHARE = 0.52;
const MAX_TABLET_SHEET_HEIGHT_SHARE = 0.38;
/** With the keyboard open, the photo keeps this height unless the sheet would fall below its own minimum. */
const MIN_PHOTO_HEIGHT = 160;
const MIN_SHEET_HEIGHT = 160;
/** The editor is shorter than the window by more than this only when the keyboard is open. */
const MIN_KEYBOARD_HEIGHT = 120;

interface EditorLayoutInput {
  isSheetOpen: boolean;
  isLayersPanelOpen: boolean;
}

export interface EditorLayout {
  /** The part of the editor that no bar, sheet or docked panel covers. */
  visibleArea: Rectangle;
  toolBarPlacement: 'rail' | 'bottom' | 'hidden';
  sheetLayout: SheetLayout;
  /** What the open sheet covers at the right and at the bottom. */
  sheetInsets: { right: number; bottom: number };
  isSheetCollapsed: boolean;
  setEditorHeight: (height: number) => void;
  setBottomBarHeight: (height: number) => void;
}

/** A tablet in landscape keeps the layers panel beside the photo. Elsewhere it floats over the photo. */
export function useIsLayersPanelDocked(): boolean {
  const { isTablet, isLandscape } = useLayout();
  return isTablet && isLandscape;
}

/** Divides the screen between the photo, the bars and the sheet. */
export function useEditorLayout({
  isSheetOpen,
  isLayersPanelOpen,
}: EditorLayoutInput): EditorLayout {
  const { width, height, isTablet, isLandscape, margin } = useLayout();
  const insets = useSafeAreaInsets();
  const hasDockedPanel = useIsLayersPanelDocked() && isLayersPanelOpen;
  const [editorHeight, setEditorHeight] = useState(height);
  const [sheetSize, setSheetSize] = useState({ height: 0, isCollapsed: false });
  const [bottomBarHeight, setBottomBarHeight] = useState(0);

  const top = insets.top + TOP_BAR_HEIGHT;
  const sideWidth =
    isLandscape && !isTablet
      ? Math.min(SIDE_SHEET_WIDTH, width / 2) + insets.right
      : null;
  const isKeyboardOpen = height - editorHeight > MIN_KEYBOARD_HEIGHT;
  const maxHeight = clamp(
    editorHeight - top - MIN_PHOTO_HEIGHT,
    MIN_SHEET_HEIGHT,
    Math.round(
      height *
        (isTablet ? MAX_TABLET_SHEET_HEIGHT_SHARE : MAX_SHEET_HEIGHT_SHARE),
    ),
  );
  const sheetLayout = useMemo(
    () => ({
      sideWidth,
      maxHeight,
      isKeyboardOpen,
      onSizeChange: setSheetSize,
    }),
    [sideWidth, maxHeight, isKeyboardOpen],
  );

  const sheetInsets = {
    right: isSheetOpen ? sideWidth ?? 0 : 0,
    bottom: isSheetOpen && sideWidth === null ? sheetSize.height : 0,
  };
  const shownPlacement = isLandscape ? 'rail' : 'bottom';
  const toolBarPlacement =
    isSheetOpen && !(isTablet && isLandscape) ? 'hidden' : shownPlacement;

  const left =
    insets.left +
    (toolBarPlacement === 'rail' ? margin + TOOL_RAIL_WIDTH + spacing.md : 0);
  const panelWidth = hasDockedPanel ? LAYERS_PANEL_WIDTH + spacing.md : 0;
  const right =
    toolBarPlacement === 'rail'
      ? insets.right + margin + panelWidth
      : sheetInsets.right;
  const barHeight =
    toolBarPlacement === 'bottom'
      ? bottomBarHeight
      : insets.bottom + spacing.sm;
  const bottom = Math.max(barHeight, sheetInsets.bottom + spacing.xs);
  const visibleArea = useMemo(
    () => ({
      x: left,
      y: top,
      width: Math.max(1, width - left - right),
      height: Math.max(1, editorHeight - top - bottom),
    }),
    [left, top, right, bottom, width, editorHeight],
  );

  return {
    visibleArea,
    toolBarPlacement,
    sheetLayout,
    sheetInsets,
    isSheetCollapsed: sheetSize.isCollapsed,
    setEditorHeight,
    setBottomBarHeight,
  };
}

import { useEffect, useState } from 'react';
import type { EditorState } from '../state/editorReducer';
import { useIsLayersPanelDocked } from '../useEditorLayout';

export interface ViewOptions {
  isLayersPanelOpen: boolean;
  toggleLayersPanel: () => void;
  isShowingBefore: boolean;
  toggleBefore: () => void;
}

/** The editor's state that is neither saved nor undone. */
export function useViewOptions({
  scheme: { layers },
  mode,
}: EditorState): ViewOptions {
  const isDocked = useIsLayersPanelDocked();
  const [isDockedPanelOpen, setIsDockedPanelOpen] = useState(true);
  const [isFloatingPanelOpen, setIsFloatingPanelOpen] = useState(false);
  const [isShowingBefore, setIsShowingBefore] = useState(false);
  const setIsPanelOpen = isDocked
    ? setIsDockedPanelOpen
    : setIsFloatingPanelOpen;

  // An edit would be invisible under the bare photo.
  useEffect(() => setIsShowingBefore(false), [layers, mode]);
  // Selecting a layer or tapping the photo sets a mode.
  useEffect(() => setIsFloatingPanelOpen(false), [mode]);

  return {
    isLayersPanelOpen:
      layers.length > 0 && (isDocked ? isDockedPanelOpen : isFloatingPanelOpen),
    toggleLayersPanel: () => setIsPanelOpen(isOpen => !isOpen),
    isShowingBefore,
    toggleBefore: () => setIsShowingBefore(!isShowingBefore),
  };
}

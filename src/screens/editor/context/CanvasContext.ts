import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Rectangle, Size } from '../../../domain/geometry';
import type { Layer, PhotoPoint } from '../../../domain/records';
import type { EditorFrame } from '../../../rendering/scene/editorFrame';

/** The state that gestures and the canvas share on the UI thread. */
export interface CanvasValues {
  /** In pixels. */
  photoSize: Size;
  /** The photo on the screen, in points. */
  photoBounds: SharedValue<Rectangle>;
  /** The part of the screen that no bar or sheet covers. */
  visibleArea: SharedValue<Rectangle>;
  /** The user has zoomed or panned since the view was last fitted. */
  isViewAdjusted: SharedValue<boolean>;
  frame: SharedValue<EditorFrame | null>;
  /** Drawn in place of the selected layer, from a gesture's start until its result is in `frame`. */
  previewedLayer: SharedValue<Layer | null>;
  isGestureActive: SharedValue<boolean>;
  magnifiedPoint: SharedValue<PhotoPoint | null>;
}

export const CanvasContext = createContext<CanvasValues | null>(null);

export function useCanvasValues(): CanvasValues {
  const canvasValues = useContext(CanvasContext);
  if (!canvasValues) {
    throw new Error('useCanvasValues requires a CanvasContext provider');
  }
  return canvasValues;
}

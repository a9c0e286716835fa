import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { makeMutable } from 'react-native-reanimated';
import type { Size } from '../../../domain/geometry';
import type { Layer, PhotoPoint } from '../../../domain/records';
import type { EditorFrame } from '../../../rendering/scene/editorFrame';
import { CanvasContext, type CanvasValues } from './CanvasContext';

function createCanvasValues(photoSize: Size): CanvasValues {
  return {
    photoSize,
    photoBounds: makeMutable({ x: 0, y: 0, width: 1, height: 1 }),
    visibleArea: makeMutable({ x: 0, y: 0, width: 1, height: 1 }),
    isViewAdjusted: makeMutable(false),
    frame: makeMutable<EditorFrame | null>(null),
    previewedLayer: makeMutable<Layer | null>(null),
    isGestureActive: makeMutable(false),
    magnifiedPoint: makeMutable<PhotoPoint | null>(null),
  };
}

export function CanvasProvider({
  photoSize,
  children,
}: PropsWithChildren<{ photoSize: Size }>): ReactElement {
  const [canvasValues] = useState(() => createCanvasValues(photoSize));
  return <CanvasContext value={canvasValues}>{children}</CanvasContext>;
}

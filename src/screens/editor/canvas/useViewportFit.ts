import { useEffect } from 'react';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Rectangle } from '../../../domain/geometry';
import type { Layer } from '../../../domain/records';
import { useLayout } from '../../../hooks/useLayout';
import { motion } from '../../../theme/theme';
import { useCanvasValues } from '../context/CanvasContext';
import { useEditor } from '../context/EditorContext';
import { fitDesign, fitHandles } from './viewport';

const FIT_DURATION_MS = motion.closeDurationMs;

function useFittedBounds(
  visibleArea: Rectangle,
  selectedLayer: Layer | undefined,
): Rectangle {
  const { isLandscape } = useLayout();
  const { scheme, photoSize } = useEditor();
  if (selectedLayer) {
    const handlePoints = [...selectedLayer.corners, ...selectedLayer.points];
    return fitHandles({
      photoSize,
      visibleArea,
      handlePoints,
      fillsWidth: !isLandscape,
    });
  }
  // A whole room photo would leave most of a portrait screen empty.
  const designPoints = isLandscape
    ? []
    : scheme.layers.flatMap(layer => layer.points);
  return fitDesign(photoSize, visibleArea, designPoints);
}

/**
 * Fits the photo and the selected layer's handles into `area`. After the user zooms or pans, it
 * leaves the view alone until the area or the selection changes.
 */
export function useViewportFit(
  area: Rectangle,
  selectedLayer: Layer | undefined,
): void {
  const { photoBounds, visibleArea, isViewAdjusted, isGestureActive, frame } =
    useCanvasValues();
  const { x, y, width, height } = useFittedBounds(area, selectedLayer);
  const selectedLayerId = selectedLayer?.id;

  useEffect(() => {
    visibleArea.set(area);
    isViewAdjusted.set(false);
  }, [area, selectedLayerId, visibleArea, isViewAdjusted]);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const bounds = { x, y, width, height };
      if (!isViewAdjusted.get() && !isGestureActive.get()) {
        photoBounds.set(
          frame.get()
            ? withTiming(bounds, { duration: FIT_DURATION_MS })
            : bounds,
        );
      }
    });
  }, [
    x,
    y,
    width,
    height,
    area,
    selectedLayerId,
    photoBounds,
    isViewAdjusted,
    isGestureActive,
    frame,
  ]);
}

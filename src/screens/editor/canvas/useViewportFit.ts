import { useEffect } from 'react';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Rectangle } from '../../../domain/geometry';
import type { Layer } from '../../../domain/records';
import { motion } from '../../../theme/theme';
import { useCanvasValues } from '../context/CanvasContext';
import { fitPhoto } from './viewport';

const FIT_ANIMATION = { duration: motion.closeDurationMs };

/**
 * Fits the photo and the selected layer's handles into `area`. After the user zooms or pans, it
 * leaves the view alone until the area or the selection changes.
 */
export function useViewportFit(
  area: Rectangle,
  layer: Layer | undefined,
  fillsWidth: boolean,
): void {
  const {
    photoSize,
    photoBounds,
    visibleArea,
    isViewAdjusted,
    isGestureActive,
    frame,
  } = useCanvasValues();
  const { x, y, width, height } = area;

  useEffect(() => {
    visibleArea.set({ x, y, width, height });
    isViewAdjusted.set(false);
  }, [x, y, width, height, layer?.id, visibleArea, isViewAdjusted]);

  useEffect(() => {
    const fittedBounds = fitPhoto({
      photoSize,
      visibleArea: { x, y, width, height },
      handlePoints: layer ? [...layer.corners, ...layer.points] : [],
      fillsWidth,
    });
    scheduleOnUI(() => {
      'worklet';
      if (!isViewAdjusted.get() && !isGestureActive.get()) {
        photoBounds.set(
          frame.get()
            ? withTiming({ ...fittedBounds }, FIT_ANIMATION)
            : fittedBounds,
        );
      }
    });
  }, [
    x,
    y,
    width,
    height,
    layer,
    fillsWidth,
    photoSize,
    photoBounds,
    isViewAdjusted,
    isGestureActive,
    frame,
  ]);
}

import { useEffect, useEffectEvent, useRef } from 'react';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Rectangle } from '../../../domain/geometry';
import { getCutouts } from '../../../domain/layers';
import type { Layer } from '../../../domain/records';
import { useLayout } from '../../../hooks/useLayout';
import { motion } from '../../../theme/theme';
import { useCanvasValues } from '../context/CanvasContext';
import { useEditor } from '../context/EditorContext';
import { areHandlesVisible, fitDesign, fitHandles } from './viewportFit';

const FIT_DURATION_MS = motion.closeDurationMs;

/**
 * Fits the photo into `area` when the area or the selection changes. An edit refits it only if a
 * handle has left the area, and the user has not zoomed or panned.
 */
export function useViewportFit(
  area: Rectangle,
  selectedLayer: Layer | undefined,
  zoomsToLayer: boolean,
): void {
  const { isLandscape } = useLayout();
  const { scheme, photoSize } = useEditor();
  const { photoBounds, visibleArea, isViewAdjusted, frame } = useCanvasValues();
  const fittedBoundsRef = useRef(area);
  const handlePoints = selectedLayer
    ? [
        ...selectedLayer.corners,
        ...selectedLayer.points,
        ...getCutouts(selectedLayer).flat(),
      ]
    : [];

  const fitView = useEffectEvent(() => {
    // A whole room photo would leave most of a portrait screen empty.
    const designPoints = isLandscape
      ? []
      : scheme.layers.flatMap(layer => layer.points);
    const portraitZoom = zoomsToLayer ? 'layer' : 'photoWidth';
    const bounds = selectedLayer
      ? fitHandles({
          photoSize,
          visibleArea: area,
          handlePoints,
          zoom: isLandscape ? 'wholePhoto' : portraitZoom,
        })
      : fitDesign(photoSize, area, designPoints);
    fittedBoundsRef.current = bounds;
    scheduleOnUI(() => {
      'worklet';
      if (!isViewAdjusted.get()) {
        photoBounds.set(
          frame.get()
            ? withTiming({ ...bounds }, { duration: FIT_DURATION_MS })
            : bounds,
        );
      }
    });
  });

  const revealHandles = useEffectEvent(() => {
    if (!areHandlesVisible(handlePoints, fittedBoundsRef.current, area)) {
      fitView();
    }
  });

  useEffect(() => {
    visibleArea.set(area);
    isViewAdjusted.set(false);
    fitView();
  }, [area, selectedLayer?.id, zoomsToLayer, visibleArea, isViewAdjusted]);

  useEffect(() => revealHandles(), [selectedLayer]);
}

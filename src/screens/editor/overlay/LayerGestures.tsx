import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { containsPoint, subtractPoints } from '../../../domain/geometry';
import { translateLayer } from '../../../domain/layers';
import type { Layer, PhotoPoint } from '../../../domain/records';
import { useLayerEditor } from '../context/LayerEditorContext';
import {
  GestureSurface,
  type DragHandlers,
  type PinchHandlers,
} from './GestureSurface';

interface LayerGesturesProps<L extends Layer> {
  /**
   * A worklet for a drag that starts on the layer, which returns null to refuse a position. By default
   * the drag moves the layer across the photo.
   */
  dragLayer?: (
    startLayer: L,
    startPoint: PhotoPoint,
    point: PhotoPoint,
  ) => L | null;
  /** A worklet for a pinch that is centred on the layer. By default the pinch zooms the view. */
  pinchLayer?: (startLayer: L, scale: number, rotationRadians: number) => L;
}

/** Gestures on the body of the selected layer. */
export function LayerGestures<L extends Layer>({
  dragLayer,
  pinchLayer,
}: LayerGesturesProps<L>): ReactElement {
  const { layer, liveLayer, previewLayer, commitPreview } = useLayerEditor<L>();
  const startLayer = useSharedValue(layer);
  const startPoint = useSharedValue({ x: 0, y: 0 });
  const isMovable = !layer.isLocked && !layer.isHidden;

  function shouldStart(point: PhotoPoint): boolean {
    'worklet';
    return isMovable && containsPoint(liveLayer.get().points, point);
  }

  const drag: DragHandlers = {
    shouldStart,
    onStart: point => {
      'worklet';
      startLayer.set(liveLayer.get());
      startPoint.set(point);
    },
    onUpdate: point => {
      'worklet';
      const movedLayer = dragLayer
        ? dragLayer(startLayer.get(), startPoint.get(), point)
        : translateLayer(
            startLayer.get(),
            subtractPoints(point, startPoint.get()),
          );
      if (movedLayer) {
        previewLayer(movedLayer);
      }
    },
    onEnd: isCancelled => {
      'worklet';
      if (isCancelled) {
        previewLayer(startLayer.get());
      }
      commitPreview();
    },
  };

  const pinch: PinchHandlers | undefined = pinchLayer && {
    shouldStart,
    onStart: () => {
      'worklet';
      startLayer.set(liveLayer.get());
    },
    onUpdate: (scale, rotationRadians) => {
      'worklet';
      previewLayer(pinchLayer(startLayer.get(), scale, rotationRadians));
    },
    onEnd: commitPreview,
  };

  return <GestureSurface drag={drag} pinch={pinch} />;
}

import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findLayerAtPoint } from '../../../domain/layers';
import type { PhotoPoint } from '../../../domain/records';
import {
  fromScreenPoint,
  isPhotoCropped,
  panPhoto,
  zoomPhoto,
} from '../canvas/viewport';
import { useCanvasValues } from '../context/CanvasContext';
import { useEditor } from '../context/EditorContext';

const MIN_DRAG_DISTANCE_PT = 6;

/** Worklets that take a one-finger drag over from panning the view. */
export interface DragHandlers {
  shouldStart?(point: PhotoPoint): boolean;
  onStart(point: PhotoPoint): void;
  onUpdate(point: PhotoPoint): void;
  /** `isCancelled` is set when a second finger turned the drag into a zoom. */
  onEnd(isCancelled: boolean): void;
}

/** Worklets that take a pinch over from zooming the view. */
export interface PinchHandlers {
  shouldStart(focalPoint: PhotoPoint): boolean;
  onStart(): void;
  onUpdate(scale: number, rotationRadians: number): void;
  onEnd(): void;
}

interface GestureSurfaceProps {
  drag?: DragHandlers;
  pinch?: PinchHandlers;
  /** Runs on the JS thread. By default a tap selects the layer under it. */
  onTap?: (point: PhotoPoint) => void;
}

/** Receives the touches on the photo. What `drag` and `pinch` do not take zooms and pans the view. */
export function GestureSurface({
  drag,
  pinch,
  onTap,
}: GestureSurfaceProps): ReactElement {
  const { scheme, selectLayer } = useEditor();
  const { photoBounds, visibleArea, isViewAdjusted } = useCanvasValues();
  const touchStartPoint = useSharedValue({ x: 0, y: 0 });
  const isDragTaken = useSharedValue(false);
  const isPinchTaken = useSharedValue(false);
  const rotationRadians = useSharedValue(0);

  function handleTap(point: PhotoPoint): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else if (onTap) {
      onTap(point);
    } else {
      selectLayer(findLayerAtPoint(scheme.layers, point)?.id ?? null);
    }
  }

  function endDrag(isCancelled: boolean): void {
    'worklet';
    if (isDragTaken.get()) {
      isDragTaken.set(false);
      drag?.onEnd(isCancelled);
    }
  }

  const panGesture = usePanGesture({
    testID: 'editor-photo-pan',
    minDistance: MIN_DRAG_DISTANCE_PT,
    averageTouches: true,
    onBegin: event => {
      'worklet';
      touchStartPoint.set(fromScreenPoint(event, photoBounds.get()));
    },
    onActivate: event => {
      'worklet';
      const point = touchStartPoint.get();
      const isOnTarget =
        event.numberOfPointers === 1 && (drag?.shouldStart?.(point) ?? true);
      if (drag && isOnTarget) {
        isDragTaken.set(true);
        drag.onStart(point);
      }
    },
    onUpdate: event => {
      'worklet';
      const canPan =
        isViewAdjusted.get() ||
        isPhotoCropped(photoBounds.get(), visibleArea.get());
      if (isDragTaken.get()) {
        drag?.onUpdate(fromScreenPoint(event, photoBounds.get()));
      } else if (!isPinchTaken.get() && canPan) {
        const offset = { x: event.changeX, y: event.changeY };
        isViewAdjusted.set(true);
        photoBounds.set(panPhoto(photoBounds.get(), offset, visibleArea.get()));
      }
    },
    onTouchesDown: event => {
      'worklet';
      if (event.numberOfTouches > 1) {
        endDrag(true);
      }
    },
    onDeactivate: () => {
      'worklet';
      endDrag(false);
    },
  });

  const pinchGesture = usePinchGesture({
    testID: 'editor-photo-pinch',
    onActivate: ({ focalX, focalY }) => {
      'worklet';
      rotationRadians.set(0);
      if (
        pinch?.shouldStart(
          fromScreenPoint({ x: focalX, y: focalY }, photoBounds.get()),
        )
      ) {
        isPinchTaken.set(true);
        pinch.onStart();
      }
    },
    onUpdate: ({ scale, scaleChange, focalX, focalY }) => {
      'worklet';
      if (isPinchTaken.get()) {
        pinch?.onUpdate(scale, rotationRadians.get());
      } else {
        isViewAdjusted.set(true);
        photoBounds.set(
          zoomPhoto(
            photoBounds.get(),
            scaleChange,
            { x: focalX, y: focalY },
            visibleArea.get(),
          ),
        );
      }
    },
    onDeactivate: () => {
      'worklet';
      if (isPinchTaken.get()) {
        isPinchTaken.set(false);
        pinch?.onEnd();
      }
    },
  });

  const rotationGesture = useRotationGesture({
    testID: 'editor-photo-rotation',
    onUpdate: event => {
      'worklet';
      rotationRadians.set(event.rotation);
    },
  });

  const tapGesture = useTapGesture({
    testID: 'editor-photo-tap',
    onActivate: event => {
      'worklet';
      scheduleOnRN(handleTap, fromScreenPoint(event, photoBounds.get()));
    },
  });

  const transformGesture = useSimultaneousGestures(
    panGesture,
    pinchGesture,
    rotationGesture,
  );
  const gesture = useCompetingGestures(transformGesture, tapGesture);
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="editor-gesture-surface"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

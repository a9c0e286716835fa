import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../../domain/geometry';
import { NO_ZOOM, panZoom, scaleZoom } from './zoom';

const STEP_SCALE = 2.5;

interface ZoomableViewProps {
  size: Size;
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms its children by a pinch, a double tap or `isZoomed`, and pans them while zoomed. */
export function ZoomableView({
  size,
  isZoomed,
  onZoomedChange,
  children,
}: ZoomableViewProps): ReactElement {
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    if (!isZoomed) {
      zoom.set(NO_ZOOM);
    } else if (zoom.get().scale === 1) {
      zoom.set({ ...NO_ZOOM, scale: STEP_SCALE });
    }
  }, [isZoomed, zoom]);

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(
        scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size),
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomedChange, zoom.get().scale > 1);
    },
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, size));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 16,
    onActivate: ({ x, y }) => {
      'worklet';
      zoom.set(
        isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, STEP_SCALE, { x, y }, size),
      );
      scheduleOnRN(onZoomedChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(
    pinchGesture,
    panGesture,
    doubleTapGesture,
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={[styles.frame, size]}>
        <Animated.View style={zoomStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});

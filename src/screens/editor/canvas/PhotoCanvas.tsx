import { Canvas, Group } from '@shopify/react-native-skia';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useCanvasValues } from '../context/CanvasContext';

/** A canvas over the whole editor, whose Skia children draw in photo pixels. */
export function PhotoCanvas({ children }: PropsWithChildren): ReactElement {
  const { photoBounds, photoSize } = useCanvasValues();
  const transform = useDerivedValue(() => {
    const { x, y, width } = photoBounds.get();
    return [
      { translateX: x },
      { translateY: y },
      { scale: width / photoSize.width },
    ];
  });
  return (
    <View style={styles.container}>
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Group transform={transform}>{children}</Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  canvas: { flex: 1 },
});

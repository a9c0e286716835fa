import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { createHomography, toPixelQuad } from '../../domain/geometry';
import type { FurnitureLayer } from '../../domain/records';
import type { LayerContext, PreparedLayer } from '../scene';

export async function prepareFurnitureLayer(
  _layer: FurnitureLayer,
  context: LayerContext,
): Promise<PreparedLayer<FurnitureLayer>> {
  // A worklet copies what it captures, so it captures single values and never `context`.
  const { photoSize } = context;
  return {
    draw: (canvas: SkCanvas, liveLayer: FurnitureLayer) => {
      'worklet';
      const paint = Skia.Paint();
      paint.setColor(Skia.Color('tan'));
      canvas.save();
      canvas.concat(
        createHomography(toPixelQuad(liveLayer.corners, photoSize)),
      );
      canvas.drawRect({ x: 0, y: 0, width: 1, height: 1 }, paint);
      canvas.restore();
      paint.dispose();
    },
  };
}

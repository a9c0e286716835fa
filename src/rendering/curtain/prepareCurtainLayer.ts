import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { createHomography, toPixelQuad } from '../../domain/geometry';
import type { CurtainLayer } from '../../domain/records';
import type { LayerContext, PreparedLayer } from '../scene';

export async function prepareCurtainLayer(
  _layer: CurtainLayer,
  context: LayerContext,
): Promise<PreparedLayer<CurtainLayer>> {
  // A worklet copies what it captures, so it captures single values and never `context`.
  const { photoSize } = context;
  return {
    draw: (canvas: SkCanvas, liveLayer: CurtainLayer) => {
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

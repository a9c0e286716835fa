import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { SurfaceLayer } from '../../domain/records';
import { renderOffscreen } from '../scene';
import type { MaterialContext } from './material/loadMaterial';
import { fillOutline } from './outline';
import { createRegionShader } from './pattern/createRegionShader';
import { prepareRegions } from './prepareRegions';

/** Draws the layer's pattern in a square, without a photo or room light. The caller disposes the result. */
export async function renderPatternSample(
  layer: SurfaceLayer,
  sizePx: number,
  context: MaterialContext,
): Promise<SkImage> {
  const regions = await prepareRegions(layer, context);
  const canvasSize = { width: sizePx, height: sizePx };
  return renderOffscreen(canvasSize, canvas => {
    for (const region of regions) {
      const shader = createRegionShader(region, layer, {
        canvasSize,
        outputScale: 1,
        lightSide: -1,
      });
      const paint = Skia.Paint();
      paint.setShader(shader);
      fillOutline(canvas, layer, canvasSize, paint);
      paint.dispose();
      shader.dispose();
    }
  });
}

import {
  MipmapMode,
  processUniforms,
  Skia,
  type SkCanvas,
} from '@shopify/react-native-skia';
import type { SurfaceLayer } from '../../domain/records';
import { SURFACE_ORIENTATIONS } from '../../domain/surface/createSurfaceLayers';
import { getMeanColor } from '../linearColor';
import { drawPanelShadow } from '../panel/drawPanelShadow';
import {
  getRuntimeEffect,
  type LayerContext,
  type PreparedLayer,
} from '../scene';
import { createImageShader } from '../shaderPass';
import { analyzeSurface } from './lighting/analyzeSurface';
import { RELIGHT_SHADER } from './lighting/relightShader';
import { getRelightUniforms } from './lighting/relightUniforms';
import { fillOutline } from './outline';
import { createRegionShader } from './pattern/createRegionShader';
import { prepareRegions } from './prepareRegions';

/** Walls, panels and hard finishes: a flat pattern in metres, perspective, room light, then the mask. */
export async function prepareSurfaceLayer(
  layer: SurfaceLayer,
  context: LayerContext,
): Promise<PreparedLayer<SurfaceLayer>> {
  // A worklet copies what it captures, so it captures single values and never `context`.
  const { photo, photoSize, outputScale } = context;
  const foregroundMask = layer.maskKey
    ? await context.loadMedia(layer.maskKey)
    : null;
  const regions = await prepareRegions(layer, context);
  const analysis = await analyzeSurface(layer, foregroundMask, context);
  const uniforms = getRelightUniforms({
    analysis,
    orientation: SURFACE_ORIENTATIONS[layer.kind],
    newAlbedo: getMeanColor(regions.map(({ material }) => material.meanAlbedo)),
    photoWidthPx: photoSize.width,
  });
  const { shadingMap } = analysis;
  const { lightSide } = analysis.statistics;
  const relightEffect = getRuntimeEffect(RELIGHT_SHADER);
  const view = { canvasSize: photoSize, outputScale, lightSide };

  return {
    appliesMask: true,
    draw: (canvas: SkCanvas, liveLayer: SurfaceLayer) => {
      'worklet';
      const photoShader = createImageShader(
        photo,
        photoSize,
        MipmapMode.Linear,
      );
      const shadingShader = createImageShader(
        shadingMap,
        photoSize,
        MipmapMode.None,
      );
      const maskShader = foregroundMask
        ? createImageShader(foregroundMask, photoSize, MipmapMode.Linear)
        : Skia.Shader.MakeColor(Skia.Color('transparent'));
      const roomShaders = [photoShader, shadingShader, maskShader];
      const relightUniforms = processUniforms(relightEffect, {
        ...uniforms,
        blend: liveLayer.params.blendPercent / 100,
        brightness: liveLayer.params.brightness,
      });

      if (liveLayer.kind === 'panel') {
        drawPanelShadow(canvas, liveLayer, maskShader, view);
      }
      for (const region of regions) {
        const pattern = createRegionShader(region, liveLayer, view);
        const shader = relightEffect.makeShaderWithChildren(relightUniforms, [
          pattern,
          ...roomShaders,
        ]);
        const paint = Skia.Paint();
        paint.setShader(shader);
        fillOutline(canvas, liveLayer, photoSize, paint);
        [paint, shader, pattern].forEach(resource => resource.dispose());
      }
      roomShaders.forEach(shader => shader.dispose());
    },
  };
}

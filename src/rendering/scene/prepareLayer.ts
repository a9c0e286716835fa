import { BlendMode, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Layer } from '../../domain/records';
import { prepareCurtainLayer } from '../curtain/prepareCurtainLayer';
import { prepareFurnitureLayer } from '../furniture/prepareFurnitureLayer';
import { prepareSurfaceLayer } from '../surface/prepareSurfaceLayer';
import { drawScaledImage } from './drawing';
import type { LayerContext, PreparedLayer } from './types';

async function prepareUnmaskedLayer(
  layer: Layer,
  context: LayerContext,
): Promise<PreparedLayer | null> {
  switch (layer.kind) {
    case 'curtain':
      return prepareCurtainLayer(layer, context);
    case 'furniture':
      return prepareFurnitureLayer(layer, context);
    case 'wall':
    case 'panel':
    case 'floor':
    case 'tile':
    case 'ceiling':
    case 'featureWall':
      return prepareSurfaceLayer(layer, context);
    default:
      return null;
  }
}

/** Prepares a layer with its foreground mask. Resolves null when there is nothing to draw. */
export async function prepareLayer(
  layer: Layer,
  context: LayerContext,
): Promise<PreparedLayer | null> {
  const preparedLayer = await prepareUnmaskedLayer(layer, context);
  const mask = layer.maskKey ? await context.loadMedia(layer.maskKey) : null;
  if (!preparedLayer || preparedLayer.appliesMask || !mask) {
    return preparedLayer;
  }

  const { photoSize } = context;
  const drawUnmasked = preparedLayer.draw;
  return {
    draw: (canvas: SkCanvas, liveLayer: Layer) => {
      'worklet';
      const erasePaint = Skia.Paint();
      erasePaint.setBlendMode(BlendMode.DstOut);
      canvas.saveLayer();
      drawUnmasked(canvas, liveLayer);
      drawScaledImage(canvas, mask, photoSize, erasePaint);
      canvas.restore();
      erasePaint.dispose();
    },
  };
}

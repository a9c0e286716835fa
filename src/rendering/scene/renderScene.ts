import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { scaleToLongEdge } from '../../domain/geometry';
import { getVisibleLayers } from '../../domain/layers';
import type { Layer, MediaKey } from '../../domain/records';
import { drawScaledImage } from './drawing';
import { CacheLease } from './imageCache';
import { createLayerContext, type SceneRequest } from './layerContext';
import { prepareLayer } from './prepareLayer';
import { renderOffscreen, type PixelBuffer } from './renderOffscreen';
import type { LayerContext, PreparedLayer } from './types';

/** The long edge of an imported photo, beyond which a larger output shows no more detail. */
export const MAX_OUTPUT_EDGE_PX = 2400;

export interface SceneLayer {
  layer: Layer;
  draw: PreparedLayer['draw'];
}

export interface PreparedScene {
  context: LayerContext;
  /** The visible layers, from back to front. */
  layers: SceneLayer[];
  /** The images that the layers are drawn without, because they are not downloaded. */
  missingMediaKeys: MediaKey[];
}

export interface RenderedScene {
  /** The caller disposes it. */
  image: SkImage;
  missingMediaKeys: MediaKey[];
}

/** Loads everything that the scene draws into `lease`. */
export async function prepareScene(
  request: SceneRequest,
  lease: CacheLease,
): Promise<PreparedScene> {
  const missingMediaKeys = new Set<MediaKey>();
  const context = await createLayerContext(request, lease, missingMediaKeys);
  const layers: SceneLayer[] = [];
  for (const layer of getVisibleLayers(request.scene.layers)) {
    const preparedLayer = await prepareLayer(layer, context);
    if (preparedLayer) {
      layers.push({ layer, draw: preparedLayer.draw });
    }
  }
  return { context, layers, missingMediaKeys: [...missingMediaKeys] };
}

/** Renders at the output size what `draw` draws in photo pixels. The caller disposes the result. */
export function renderInPhotoPixels(
  { photoSize, outputScale }: LayerContext,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const size = scaleToLongEdge(
    photoSize,
    Math.max(photoSize.width, photoSize.height) * outputScale,
  );
  return renderOffscreen(size, canvas => {
    canvas.scale(size.width / photoSize.width, size.height / photoSize.height);
    draw(canvas);
  });
}

/** Draws `layers` into one image, over `background` when there is one. The caller disposes the result. */
export function flattenLayers(
  context: LayerContext,
  background: SkImage | null,
  layers: readonly SceneLayer[],
): SkImage {
  return renderInPhotoPixels(context, canvas => {
    if (background) {
      drawScaledImage(canvas, background, context.photoSize);
    }
    layers.forEach(({ layer, draw }) => draw(canvas, layer));
  });
}

/** Draws a scene offscreen. Rejects with `MissingMediaError` when its photo is not downloaded. */
export async function renderScene(
  request: SceneRequest,
): Promise<RenderedScene> {
  const lease = new CacheLease();
  try {
    const { context, layers, missingMediaKeys } = await prepareScene(
      request,
      lease,
    );
    return {
      image: flattenLayers(context, context.photo, layers),
      missingMediaKeys,
    };
  } finally {
    lease.release();
  }
}

/** Resolves `LayerContext.smallPhotoPixels` for the scene's photo. */
export async function readSmallPhotoPixels(
  request: SceneRequest,
): Promise<PixelBuffer> {
  const lease = new CacheLease();
  try {
    const context = await createLayerContext(request, lease, new Set());
    return context.smallPhotoPixels;
  } finally {
    lease.release();
  }
}

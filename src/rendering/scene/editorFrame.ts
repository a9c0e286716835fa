import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../domain/geometry';
import type { Layer } from '../../domain/records';
import { drawScaledImage } from './drawing';
import {
  flattenLayers,
  renderInPhotoPixels,
  type PreparedScene,
  type SceneLayer,
} from './renderScene';

/** The selected layer, between flattened images of everything behind it and in front of it. */
interface ActiveLayer {
  id: string;
  draw: SceneLayer['draw'];
  background: SkImage;
  foreground: SkImage | null;
}

/** Everything that the UI thread needs to draw the editor. */
export interface EditorFrame {
  photo: SkImage;
  photoSize: Size;
  /** The whole scheme, so that zooming and panning run no layer's shader. */
  composite: SkImage;
  activeLayer: ActiveLayer | null;
}

function drawActiveLayer(
  canvas: SkCanvas,
  activeLayer: ActiveLayer,
  layer: Layer,
  photoSize: Size,
): void {
  'worklet';
  drawScaledImage(canvas, activeLayer.background, photoSize);
  activeLayer.draw(canvas, layer);
  if (activeLayer.foreground) {
    drawScaledImage(canvas, activeLayer.foreground, photoSize);
  }
}

/** Draws in photo pixels. Only `previewedLayer`, when it is the active layer, runs its shader. */
export function drawEditorFrame(
  canvas: SkCanvas,
  frame: EditorFrame,
  previewedLayer: Layer | null,
): void {
  'worklet';
  if (previewedLayer && previewedLayer.id === frame.activeLayer?.id) {
    drawActiveLayer(canvas, frame.activeLayer, previewedLayer, frame.photoSize);
  } else {
    drawScaledImage(canvas, frame.composite, frame.photoSize);
  }
}

/** The frame's images belong to the lease that `scene` was prepared with. */
export async function createEditorFrame(
  { context, layers, missingMediaKeys }: PreparedScene,
  activeLayerId: string | null,
): Promise<EditorFrame> {
  const { photo, photoSize, outputScale, focalLengthPx } = context;

  function deriveFromLayers(
    name: string,
    sourceLayers: SceneLayer[],
    create: () => SkImage,
  ): Promise<SkImage> {
    const layerData = sourceLayers.map(({ layer }) => layer);
    return context.deriveImage(
      [name, outputScale, focalLengthPx, missingMediaKeys, layerData],
      create,
    );
  }

  async function flattenOverPhoto(
    sourceLayers: SceneLayer[],
  ): Promise<SkImage> {
    return sourceLayers.length === 0
      ? photo
      : deriveFromLayers('overPhoto', sourceLayers, () =>
          flattenLayers(context, photo, sourceLayers),
        );
  }

  async function flattenWithoutPhoto(
    sourceLayers: SceneLayer[],
  ): Promise<SkImage | null> {
    return sourceLayers.length === 0
      ? null
      : deriveFromLayers('withoutPhoto', sourceLayers, () =>
          flattenLayers(context, null, sourceLayers),
        );
  }

  const activeIndex = layers.findIndex(
    ({ layer }) => layer.id === activeLayerId,
  );
  if (activeIndex < 0) {
    return {
      photo,
      photoSize,
      composite: await flattenOverPhoto(layers),
      activeLayer: null,
    };
  }

  const { layer, draw } = layers[activeIndex];
  const activeLayer = {
    id: layer.id,
    draw,
    background: await flattenOverPhoto(layers.slice(0, activeIndex)),
    foreground: await flattenWithoutPhoto(layers.slice(activeIndex + 1)),
  };
  const composite = await deriveFromLayers('overPhoto', layers, () =>
    renderInPhotoPixels(context, canvas =>
      drawActiveLayer(canvas, activeLayer, layer, photoSize),
    ),
  );
  return { photo, photoSize, composite, activeLayer };
}

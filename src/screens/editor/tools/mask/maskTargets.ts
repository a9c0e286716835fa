import {
  fitFurnitureToCutout,
  getFurniturePictureKey,
} from '../../../../domain/furniture/furnitureLayer';
import type { Size } from '../../../../domain/geometry';
import type {
  FurnitureLayer,
  Layer,
  MaskStroke,
  MediaKey,
  SchemeData,
} from '../../../../domain/records';
import { computeCutout } from '../../../../rendering/furniture/computeCutout';
import {
  computeForegroundMask,
  supportsAutomaticMask,
  type MaskInput,
} from '../../../../rendering/mask/computeForegroundMask';

/** What the user decides about a mask. */
export interface MaskSettings {
  strokes: MaskStroke[];
  isAutomatic: boolean;
}

export interface MaskResult {
  mediaKey: MediaKey | null;
  /** The shape of a cut-out's piece. */
  aspectRatio?: number;
}

/** One of the two masks of a layer: where the layer keeps it, and how it is computed. */
export interface MaskTarget<L extends Layer = Layer> {
  id: 'foreground' | 'cutout';
  getSettings(layer: L): MaskSettings;
  setSettings(layer: L, settings: MaskSettings): L;
  /** The image that the mask covers. Null when the layer needs no such mask. */
  getSourceKey(layer: L, scheme: SchemeData): MediaKey | null;
  /** JSON values of everything that the result depends on, besides its source and settings. */
  getDependencies(layer: L): unknown[];
  compute(
    input: MaskInput<L>,
  ): Promise<{ bytes: Uint8Array | null; aspectRatio?: number }>;
  getResultKey(layer: L): MediaKey | null;
  setResult(layer: L, result: MaskResult, photoSize: Size): L;
}

/** The parts of the room photo that stay in front of a layer. */
export const FOREGROUND_TARGET: MaskTarget = {
  id: 'foreground',
  getSettings: layer => ({
    strokes: layer.maskStrokes,
    isAutomatic: layer.isMaskAutomatic,
  }),
  setSettings: (layer, { strokes, isAutomatic }) => ({
    ...layer,
    maskStrokes: strokes,
    isMaskAutomatic: isAutomatic,
  }),
  getSourceKey: (layer, { photoKey }) =>
    layer.isMaskAutomatic || layer.maskStrokes.length > 0 ? photoKey : null,
  getDependencies: layer =>
    layer.isMaskAutomatic && supportsAutomaticMask(layer)
      ? [layer.points, layer.params.cutouts]
      : [],
  compute: async input => ({ bytes: await computeForegroundMask(input) }),
  getResultKey: layer => layer.maskKey ?? null,
  setResult: (layer, { mediaKey }) =>
    mediaKey || layer.maskKey ? { ...layer, maskKey: mediaKey } : layer,
};

/** The part of a product's photo that is the piece of furniture. */
export const CUTOUT_TARGET: MaskTarget<FurnitureLayer> = {
  id: 'cutout',
  getSettings: ({ params }) => ({
    strokes: params.cutoutStrokes,
    isAutomatic: params.isCutoutAutomatic,
  }),
  setSettings: (layer, { strokes, isAutomatic }) => ({
    ...layer,
    params: {
      ...layer.params,
      cutoutStrokes: strokes,
      isCutoutAutomatic: isAutomatic,
    },
  }),
  getSourceKey: getFurniturePictureKey,
  getDependencies: () => [],
  compute: computeCutout,
  getResultKey: layer => layer.params.cutoutKey ?? null,
  setResult: (layer, { mediaKey, aspectRatio }, photoSize) => {
    const fittedLayer = aspectRatio
      ? fitFurnitureToCutout(layer, aspectRatio, photoSize)
      : layer;
    return mediaKey || layer.params.cutoutKey
      ? { ...fittedLayer, params: { ...layer.params, cutoutKey: mediaKey } }
      : fittedLayer;
  },
};

export function listMaskTargets(layer: Layer): MaskTarget[] {
  return layer.kind === 'furniture'
    ? [CUTOUT_TARGET, FOREGROUND_TARGET]
    : [FOREGROUND_TARGET];
}

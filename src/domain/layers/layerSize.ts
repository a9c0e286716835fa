import isDeepEqual from 'fast-deep-equal';
import {
  clamp,
  estimateAspectRatio,
  estimateFocalLength,
  type Size,
} from '../geometry';
import type { DecimalString, Layer, SchemeData } from '../records';
import { SIZE_RULE } from '../validation';
import { estimateLevelLengthM } from './roomScale';

const MIN_SIZE_M = Number(SIZE_RULE.minimum);
const MAX_SIZE_M = Number(SIZE_RULE.maximum);

export function getPhotoSize(scheme: SchemeData): Size {
  return { width: scheme.photoWidthPx, height: scheme.photoHeightPx };
}

/** Returns the one focal length, in photo pixels, that the layers of a photo share. */
export function estimateSharedFocalLength(
  layers: readonly Layer[],
  photoSize: Size,
): number {
  const planes = layers.filter(layer => layer.kind !== 'furniture');
  return estimateFocalLength(
    planes.map(layer => layer.corners),
    photoSize,
  );
}

export function toSizeString(lengthM: number): DecimalString {
  return clamp(lengthM, MIN_SIZE_M, MAX_SIZE_M).toFixed(2);
}

/** Estimates the sizes of `layer` that are not measured. It replaces any layer of `scheme` with its id. */
export function estimateLayerSize<L extends Layer>(
  layer: L,
  scheme: SchemeData,
): L {
  if (
    layer.kind === 'furniture' ||
    (layer.isWidthMeasured && layer.isHeightMeasured)
  ) {
    return layer;
  }
  const photoSize = getPhotoSize(scheme);
  const layers = [...scheme.layers.filter(({ id }) => id !== layer.id), layer];
  const focalLengthPx = estimateSharedFocalLength(layers, photoSize);
  const aspectRatio = estimateAspectRatio(
    layer.corners,
    photoSize,
    focalLengthPx,
  );
  if (layer.isWidthMeasured) {
    return {
      ...layer,
      heightM: toSizeString(Number(layer.widthM) / aspectRatio),
    };
  }

  const levelLengthM = layer.isHeightMeasured
    ? null
    : estimateLevelLengthM(layer, layers, photoSize, focalLengthPx);
  const heightM = levelLengthM ? toSizeString(levelLengthM) : layer.heightM;
  return {
    ...layer,
    heightM,
    widthM: toSizeString(Number(heightM) * aspectRatio),
  };
}

export type Dimension = 'width' | 'height';

/** A null `lengthM` makes the size an estimate again. */
export function setMeasuredSize<L extends Layer>(
  layer: L,
  dimension: Dimension,
  lengthM: DecimalString | null,
): L {
  const isMeasured = lengthM !== null;
  return dimension === 'width'
    ? { ...layer, widthM: lengthM ?? layer.widthM, isWidthMeasured: isMeasured }
    : {
        ...layer,
        heightM: lengthM ?? layer.heightM,
        isHeightMeasured: isMeasured,
      };
}

/**
 * Gives the measured sizes of `source` to the layer of `scheme` that has the same id, as the layers
 * of a derived scheme do. Returns null when there is no such layer, or it has those sizes already.
 */
export function copyMeasuredSizes(
  source: Layer,
  scheme: SchemeData,
): SchemeData | null {
  const target = scheme.layers.find(layer => layer.id === source.id);
  if (!target) {
    return null;
  }
  const withWidth = source.isWidthMeasured
    ? setMeasuredSize(target, 'width', source.widthM)
    : target;
  const measured = source.isHeightMeasured
    ? setMeasuredSize(withWidth, 'height', source.heightM)
    : withWidth;
  if (isDeepEqual(measured, target)) {
    return null;
  }
  const resized = estimateLayerSize(measured, scheme);
  return {
    ...scheme,
    layers: scheme.layers.map(layer => (layer === target ? resized : layer)),
  };
}

/** Estimates the sizes that are not measured, in every layer. */
export function estimateSchemeSizes(scheme: SchemeData): SchemeData {
  return {
    ...scheme,
    layers: scheme.layers.map(layer => estimateLayerSize(layer, scheme)),
  };
}

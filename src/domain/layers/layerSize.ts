import {
  clamp,
  estimateAspectRatio,
  estimateFocalLength,
  type Size,
} from '../geometry';
import type { DecimalString, Layer, SchemeData } from '../records';

const MIN_SIZE_M = 0.1;
const MAX_SIZE_M = 20;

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

function toSizeString(lengthM: number): DecimalString {
  return clamp(lengthM, MIN_SIZE_M, MAX_SIZE_M).toFixed(2);
}

/** Derives the size that is not measured from the other size and the corners. */
export function estimateLayerSize<L extends Layer>(
  layer: L,
  photoSize: Size,
  focalLengthPx: number,
): L {
  if (
    layer.kind === 'furniture' ||
    (layer.isWidthMeasured && layer.isHeightMeasured)
  ) {
    return layer;
  }
  const aspectRatio = estimateAspectRatio(
    layer.corners,
    photoSize,
    focalLengthPx,
  );
  return layer.isWidthMeasured
    ? { ...layer, heightM: toSizeString(Number(layer.widthM) / aspectRatio) }
    : { ...layer, widthM: toSizeString(Number(layer.heightM) * aspectRatio) };
}

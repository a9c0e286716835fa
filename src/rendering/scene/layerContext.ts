import type { SkImage } from '@shopify/react-native-skia';
import { scaleToLongEdge } from '../../domain/geometry';
import { estimateSharedFocalLength } from '../../domain/layers';
import type { MediaKey } from '../../domain/records';
import { getImageSize } from './drawing';
import type { CacheLease } from './imageCache';
import { MissingMediaError } from './MissingMediaError';
import { readImagePixels, resizeImage } from './renderOffscreen';
import type { ImageFiles, LayerContext, Scene } from './types';

const SMALL_PHOTO_LONG_EDGE_PX = 480;

export interface SceneRequest {
  scene: Scene;
  /** The long edge of the output. Defaults to the photo's. */
  longEdgePx?: number;
  files: ImageFiles;
}

/** Loads the photo into `lease`. Adds each key that `loadMedia` cannot load to `missingMediaKeys`. */
export async function createLayerContext(
  { scene, longEdgePx, files }: SceneRequest,
  lease: CacheLease,
  missingMediaKeys: Set<MediaKey>,
): Promise<LayerContext> {
  async function loadMedia(key: MediaKey): Promise<SkImage | null> {
    if (!files.hasMedia(key)) {
      missingMediaKeys.add(key);
      return null;
    }
    return lease.loadImage([key], () => files.readMedia(key));
  }

  function loadAsset(asset: BundledAsset): Promise<SkImage> {
    return lease.loadImage([asset], () => files.readAsset(asset));
  }

  const photoId = 'photoKey' in scene ? scene.photoKey : scene.photoAsset;
  const photo = await ('photoKey' in scene
    ? loadMedia(scene.photoKey)
    : loadAsset(scene.photoAsset));
  if (!photo) {
    throw new MissingMediaError([...missingMediaKeys]);
  }

  const photoSize = getImageSize(photo);
  const photoLongEdgePx = Math.max(photoSize.width, photoSize.height);
  const smallSize = scaleToLongEdge(
    photoSize,
    Math.min(SMALL_PHOTO_LONG_EDGE_PX, photoLongEdgePx),
  );
  const smallPhoto = await lease.deriveImage([photoId, 'smallPhoto'], () =>
    resizeImage(photo, smallSize),
  );
  return {
    photo,
    photoSize,
    smallPhoto,
    smallPhotoPixels: await lease.deriveValue([photoId, 'smallPhoto'], () =>
      readImagePixels(smallPhoto),
    ),
    outputScale: (longEdgePx ?? photoLongEdgePx) / photoLongEdgePx,
    focalLengthPx: estimateSharedFocalLength(scene.layers, photoSize),
    loadMedia,
    loadAsset,
    deriveImage: (key, create) => lease.deriveImage([photoId, key], create),
    deriveValue: (key, compute) => lease.deriveValue([photoId, key], compute),
  };
}

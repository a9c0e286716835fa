import type { SkImage } from '@shopify/react-native-skia';
import { scaleToLongEdge } from '../../domain/geometry';
import { estimateSharedFocalLength } from '../../domain/layers';
import type { MediaKey } from '../../domain/records';
import { getImageSize } from './drawing';
import type { CacheLease } from './imageCache';
import { readImagePixels, resizeImage } from './renderOffscreen';
import type { ImageFiles, LayerContext, Scene } from './types';

const SMALL_PHOTO_LONG_EDGE_PX = 480;

export interface SceneRequest {
  scene: Scene;
  /** The long edge of the output. Defaults to the photo's. */
  longEdgePx?: number;
  files: ImageFiles;
}

/** The scene's photo is not on the device, or is not a readable image. */
export class MissingPhotoError extends Error {}

/** Loads the photo into `lease`. Adds each key that `loadMedia` cannot load to `missingMediaKeys`. */
export async function createLayerContext(
  { scene, longEdgePx, files }: SceneRequest,
  lease: CacheLease,
  missingMediaKeys: Set<MediaKey>,
): Promise<LayerContext> {
  async function loadMedia(key: MediaKey): Promise<SkImage | null> {
    const image = files.hasMedia(key)
      ? await lease.loadImage([key], () => files.readMediaBytes(key))
      : null;
    if (!image) {
      missingMediaKeys.add(key);
    }
    return image;
  }

  async function loadAsset(asset: BundledAsset): Promise<SkImage> {
    const image = await lease.loadImage([asset], () =>
      files.readAssetBytes(asset),
    );
    if (!image) {
      throw new Error(`asset ${asset} is not a readable image`);
    }
    return image;
  }

  const photoId = 'photoKey' in scene ? scene.photoKey : scene.photoAsset;
  const photo = await ('photoKey' in scene
    ? loadMedia(scene.photoKey)
    : loadAsset(scene.photoAsset));
  if (!photo) {
    throw new MissingPhotoError(
      `photoKey ${photoId} has no readable local file`,
    );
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

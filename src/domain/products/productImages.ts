import type { MediaKey } from '../records';
import { NO_TEXTURE, type ProductTexture } from './texture';

export const MAX_IMAGE_COUNT = 9;

/** A form holds both kinds of texture, so that changing the category and back loses neither. */
export interface ProductImages {
  imageKeys: MediaKey[];
  tile: ProductTexture;
  cutout: ProductTexture;
}

export function addImages(
  images: ProductImages,
  keys: readonly MediaKey[],
): ProductImages {
  const imageKeys = [...new Set([...images.imageKeys, ...keys])];
  return { ...images, imageKeys: imageKeys.slice(0, MAX_IMAGE_COUNT) };
}

export function moveImage(
  images: ProductImages,
  key: MediaKey,
  targetIndex: number,
): ProductImages {
  const imageKeys = images.imageKeys.filter(imageKey => imageKey !== key);
  imageKeys.splice(targetIndex, 0, key);
  return { ...images, imageKeys };
}

/** The cut-out is removed with its image, and the tile with the last image. */
export function removeImage(
  images: ProductImages,
  key: MediaKey,
): ProductImages {
  const imageKeys = images.imageKeys.filter(imageKey => imageKey !== key);
  const isEmpty = imageKeys.length === 0;
  return {
    imageKeys,
    tile: isEmpty ? NO_TEXTURE : images.tile,
    cutout:
      isEmpty || images.cutout.textureKey === key ? NO_TEXTURE : images.cutout,
  };
}

/** Also lists the tile as an image: in place of the previous tile, or else before its photo. */
export function setTile(
  images: ProductImages,
  tile: ProductTexture & { textureKey: MediaKey },
  photoKey: MediaKey,
): ProductImages {
  const imageKeys = [...images.imageKeys];
  const previousIndex = imageKeys.findIndex(
    key => key === images.tile.textureKey && key !== photoKey,
  );
  if (previousIndex >= 0) {
    imageKeys[previousIndex] = tile.textureKey;
  } else if (imageKeys.length < MAX_IMAGE_COUNT) {
    imageKeys.splice(imageKeys.indexOf(photoKey), 0, tile.textureKey);
  }
  return { ...images, imageKeys: [...new Set(imageKeys)], tile };
}

export function setCutout(images: ProductImages, key: MediaKey): ProductImages {
  return { ...images, cutout: { ...NO_TEXTURE, textureKey: key } };
}

/** Returns the first image that is not the tile itself, if there is one. */
export function findTilePhoto({
  imageKeys,
  tile,
}: ProductImages): MediaKey | undefined {
  return imageKeys.find(key => key !== tile.textureKey) ?? imageKeys[0];
}

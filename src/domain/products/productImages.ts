import type { MediaKey } from '../records';
import { moveItem } from '../sorting';
import { NO_TEXTURE, type ProductTexture } from './texture';

export const MAX_IMAGE_COUNT = 9;

/** A form holds both kinds of texture, so that changing the category and back loses neither. */
export interface ProductImages {
  imageKeys: MediaKey[];
  tile: ProductTexture;
  /** The images that show the tile's material. For a stored product, these are all of its images. */
  tileImageKeys: MediaKey[];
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
  return { ...images, imageKeys: moveItem(images.imageKeys, key, targetIndex) };
}

/** The cut-out is removed with its image, and the tile with the last image that shows its material. */
export function removeImage(
  images: ProductImages,
  key: MediaKey,
): ProductImages {
  const imageKeys = images.imageKeys.filter(imageKey => imageKey !== key);
  const isEmpty = imageKeys.length === 0;
  const hasTileImage = imageKeys.some(imageKey =>
    images.tileImageKeys.includes(imageKey),
  );
  return {
    ...images,
    imageKeys,
    tile: hasTileImage ? images.tile : NO_TEXTURE,
    cutout:
      isEmpty || images.cutout.textureKey === key ? NO_TEXTURE : images.cutout,
  };
}

/** Also lists the tile as an image: instead of the previous tile, or else before its photo. */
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
  return {
    ...images,
    imageKeys: [...new Set(imageKeys)],
    tile,
    tileImageKeys: [tile.textureKey, photoKey],
  };
}

export function setCutout(images: ProductImages, key: MediaKey): ProductImages {
  return { ...images, cutout: { ...NO_TEXTURE, textureKey: key } };
}

/** Returns the photo that the tile was made from, or else the first image. */
export function findTilePhoto({
  imageKeys,
  tile,
  tileImageKeys,
}: ProductImages): MediaKey | undefined {
  return (
    imageKeys.find(
      key => key !== tile.textureKey && tileImageKeys.includes(key),
    ) ?? imageKeys[0]
  );
}

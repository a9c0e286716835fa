import type { SkImage } from '@shopify/react-native-skia';
import {
  CATEGORY_RULES,
  isCutoutCategory,
} from '../../domain/products/categories';
import {
  DEFAULT_SWATCH_CORNERS,
  roundTextureSize,
} from '../../domain/products/texture';
import type {
  DecimalString,
  MediaKey,
  ProductData,
} from '../../domain/records';
import { CacheLease } from '../../rendering/scene/imageCache';
import { createTile, type Tile } from '../../rendering/texture/createTile';
import type { MediaStore } from '../media/MediaStore';

export interface StoredTexture {
  textureKey: MediaKey;
  textureWidthM: DecimalString;
  textureHeightM: DecimalString;
}

export function loadProductPhoto(
  lease: CacheLease,
  mediaStore: MediaStore,
  key: MediaKey,
): Promise<SkImage> {
  return lease.loadImage(['productPhoto', key], () =>
    mediaStore.readBytes(key),
  );
}

export async function storeTile(
  mediaStore: MediaStore,
  { jpegBytes, relativeSize }: Tile,
  sampleWidthM: DecimalString,
): Promise<StoredTexture> {
  return {
    textureKey: await mediaStore.importBytes(jpegBytes, 'jpg'),
    textureWidthM: roundTextureSize(relativeSize.width * Number(sampleWidthM)),
    textureHeightM: roundTextureSize(
      relativeSize.height * Number(sampleWidthM),
    ),
  };
}

/**
 * Derives what a design needs and the user did not set: a tile from the cover, or a cut-out and
 * its height. Returns `data` unchanged when that image is not on this device.
 */
export async function completeTexture(
  mediaStore: MediaStore,
  data: ProductData,
): Promise<ProductData> {
  const isCutout = isCutoutCategory(data.category);
  const isComplete = data.textureKey && (!isCutout || data.textureHeightM);
  const photoKey = data.textureKey ?? data.imageKeys.at(0);
  if (isComplete || !photoKey || !mediaStore.hasImage(photoKey)) {
    return data;
  }

  const widthM =
    data.textureWidthM ?? CATEGORY_RULES[data.category].defaultPhotoWidthM;
  const lease = new CacheLease();
  try {
    const photo = await loadProductPhoto(lease, mediaStore, photoKey);
    if (isCutout) {
      const heightM = (Number(widthM) * photo.height()) / photo.width();
      return {
        ...data,
        textureKey: photoKey,
        textureWidthM: widthM,
        textureHeightM: roundTextureSize(heightM),
      };
    }
    const tile = await createTile(photo, {
      corners: DEFAULT_SWATCH_CORNERS,
      isSeamless: true,
    });
    return { ...data, ...(await storeTile(mediaStore, tile, widthM)) };
  } finally {
    lease.release();
  }
}

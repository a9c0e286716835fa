import type { SkImage } from '@shopify/react-native-skia';
import { CATEGORY_RULES } from '../../domain/products/categories';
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
    mediaStore.readImage(key),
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

/** Gives a product without a texture a tile from its cover, if that image is on this device. */
export async function completeTexture(
  mediaStore: MediaStore,
  data: ProductData,
): Promise<ProductData> {
  const coverKey = data.imageKeys.at(0);
  if (data.textureKey || !coverKey || !mediaStore.hasImage(coverKey)) {
    return data;
  }
  const lease = new CacheLease();
  try {
    const photo = await loadProductPhoto(lease, mediaStore, coverKey);
    const tile = await createTile(photo, {
      corners: DEFAULT_SWATCH_CORNERS,
      isSeamless: true,
    });
    const widthM = CATEGORY_RULES[data.category].defaultPhotoWidthM;
    return { ...data, ...(await storeTile(mediaStore, tile, widthM)) };
  } finally {
    lease.release();
  }
}

import type { Size } from '../geometry';
import {
  attachSnapshots,
  createBaseLayer,
  findSnapshot,
  toSizeString,
} from '../layers';
import type {
  FurnitureLayer,
  MediaKey,
  ProductSnapshot,
  SchemeData,
} from '../records';
import { getFurnitureBox, resizeFurniture } from './furnitureBox';
import { calculateStartingCorners } from './placement';

export const FURNITURE_CATEGORIES = ['furniture', 'accessory'] as const;

const DEFAULT_WIDTH_M = 1;
const ASPECT_RATIO_TOLERANCE = 0.005;
/** A share of the space between the base of a piece and the top of the photo. */
const MAX_HEIGHT_SHARE = 0.65;

function getProductSize({
  textureWidthM,
  textureHeightM,
}: ProductSnapshot): Size {
  const width = Number(textureWidthM ?? DEFAULT_WIDTH_M);
  return { width, height: Number(textureHeightM ?? width) };
}

/** Places `product` in the scheme's room at its real size. */
export function createFurnitureLayer(
  product: ProductSnapshot,
  scheme: SchemeData,
): FurnitureLayer {
  const sizeM = getProductSize(product);
  const layer: FurnitureLayer = {
    ...createBaseLayer({
      name: product.name,
      corners: calculateStartingCorners(
        scheme,
        sizeM,
        product.category === 'accessory',
      ),
      widthM: toSizeString(sizeM.width),
      heightM: toSizeString(sizeM.height),
    }),
    kind: 'furniture',
    params: {
      productId: product.productId,
      isFlipped: false,
      brightness: 1,
      cutoutStrokes: [],
      isCutoutAutomatic: true,
    },
  };
  return attachSnapshots(layer, [product]);
}

/** Puts `product` where the layer's piece stands, at the same scale. */
export function replaceFurnitureProduct(
  layer: FurnitureLayer,
  product: ProductSnapshot,
  photoSize: Size,
): FurnitureLayer {
  const sizeM = getProductSize(product);
  const pixelsPerMetre =
    getFurnitureBox(layer, photoSize).width / Number(layer.widthM);
  const replacedLayer: FurnitureLayer = {
    ...layer,
    name: product.name,
    widthM: toSizeString(sizeM.width),
    heightM: toSizeString(sizeM.height),
    params: {
      ...layer.params,
      productId: product.productId,
      cutoutKey: null,
      cutoutStrokes: [],
      isCutoutAutomatic: true,
    },
  };
  const sizePx = {
    width: sizeM.width * pixelsPerMetre,
    height: sizeM.height * pixelsPerMetre,
  };
  return resizeFurniture(
    attachSnapshots(replacedLayer, [product]),
    sizePx,
    photoSize,
  );
}

/** Returns the product's picture, before any background is removed. */
export function getFurniturePictureKey(layer: FurnitureLayer): MediaKey | null {
  const snapshot = findSnapshot(layer, layer.params.productId);
  return snapshot?.textureKey ?? snapshot?.imageKey ?? null;
}

/** A library picture is framed to its stated size and has a shadow. No imported photo is a WebP file. */
export function hasLibraryPicture(layer: FurnitureLayer): boolean {
  return getFurniturePictureKey(layer)?.endsWith('.webp') ?? false;
}

/** Gives the box the `aspectRatio` of its cut-out. It keeps its width, unless it would outgrow the photo. */
export function fitFurnitureToCutout(
  layer: FurnitureLayer,
  aspectRatio: number,
  photoSize: Size,
): FurnitureLayer {
  const box = getFurnitureBox(layer, photoSize);
  if (
    Math.abs(box.width / box.height / aspectRatio - 1) < ASPECT_RATIO_TOLERANCE
  ) {
    return layer;
  }
  const heightAboveBasePx = box.center.y + box.height / 2;
  const height = Math.min(
    box.width / aspectRatio,
    Math.max(box.height, MAX_HEIGHT_SHARE * heightAboveBasePx),
  );
  return resizeFurniture(
    layer,
    { width: height * aspectRatio, height },
    photoSize,
  );
}

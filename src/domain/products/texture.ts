import { clamp, createRectangleQuad } from '../geometry';
import type { DecimalString, MediaKey } from '../records';
import type { DecimalRule } from '../validation';

// The limits of `TextureSizeMetres` in `server/pelmet/records/product.py`.
const MIN_TEXTURE_SIZE_M = 0.01;
const MAX_TEXTURE_SIZE_M = 20;

/** The real width of a photographed sample or piece of furniture. */
export const PHOTO_WIDTH_RULE: DecimalRule = {
  minimum: '0.05',
  maximum: '6',
  isMetres: true,
  isRequired: true,
};

/** Leaves out the photo's border, where the table under a sample usually shows. */
export const DEFAULT_SWATCH_CORNERS = createRectangleQuad({
  x: 0.1,
  y: 0.1,
  width: 0.8,
  height: 0.8,
});

/** The fields of a product that a design draws. */
export interface ProductTexture {
  textureKey: MediaKey | null;
  textureWidthM: DecimalString | null;
  textureHeightM: DecimalString | null;
}

export const NO_TEXTURE: ProductTexture = {
  textureKey: null,
  textureWidthM: null,
  textureHeightM: null,
};

/** Rounds to a millimetre, within the range that a record accepts. */
export function roundTextureSize(sizeM: number): DecimalString {
  const clampedSizeM = clamp(sizeM, MIN_TEXTURE_SIZE_M, MAX_TEXTURE_SIZE_M);
  return String(Math.round(clampedSizeM * 1000) / 1000);
}

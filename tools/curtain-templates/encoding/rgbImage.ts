import sharp from 'sharp';

export const MAX_BYTE = 255;
const RGB_CHANNEL_COUNT = 3;
/** Of 0 to 6. Higher efforts take several times longer and save little. */
const WEBP_EFFORT = 3;

export type Rgb = [red: number, green: number, blue: number];

interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface RgbImage extends ImageSize {
  bytes: Uint8ClampedArray;
}

/** `getTexel` takes a row-major index. Its results are rounded and clamped to bytes. */
export function createRgbImage(
  { widthPx, heightPx }: ImageSize,
  getTexel: (index: number) => Rgb,
): RgbImage {
  const bytes = new Uint8ClampedArray(widthPx * heightPx * RGB_CHANNEL_COUNT);
  for (let index = 0; index < widthPx * heightPx; index++) {
    const texel = getTexel(index);
    for (let channel = 0; channel < RGB_CHANNEL_COUNT; channel++) {
      bytes[index * RGB_CHANNEL_COUNT + channel] = texel[channel];
    }
  }
  return { widthPx, heightPx, bytes };
}

/** Lossless, opaque and without a colour profile, because the maps hold data. */
export function encodeWebp({
  widthPx,
  heightPx,
  bytes,
}: RgbImage): Promise<Buffer> {
  return sharp(bytes, {
    raw: { width: widthPx, height: heightPx, channels: RGB_CHANNEL_COUNT },
  })
    .webp({ lossless: true, effort: WEBP_EFFORT })
    .toBuffer();
}

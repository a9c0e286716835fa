import type { SkImage } from '@shopify/react-native-skia';
import type { Quad, Size } from '../../domain/geometry';
import { encodeJpegAndDispose } from '../scene/encodeJpeg';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { createSeamlessTile } from './createSeamlessTile';
import { straightenSwatch } from './straightenSwatch';

export interface TileOptions {
  corners: Quad;
  /** False keeps the straightened sample as it was shot. */
  isSeamless: boolean;
}

export interface Tile {
  jpegBytes: Uint8Array;
  /** In multiples of the real width between the corners. */
  relativeSize: Size;
}

/** Converts the sample in `photo` into a repeating tile. `photo` is read before the first yield. */
export async function createTile(
  photo: SkImage,
  { corners, isSeamless }: TileOptions,
): Promise<Tile> {
  const swatch = straightenSwatch(photo, corners);
  const swatchWidthPx = swatch.width();
  await yieldToEventLoop();
  const tile = isSeamless ? await createSeamlessTile(swatch) : swatch;
  await yieldToEventLoop();
  return {
    relativeSize: {
      width: tile.width() / swatchWidthPx,
      height: tile.height() / swatchWidthPx,
    },
    jpegBytes: encodeJpegAndDispose(tile),
  };
}

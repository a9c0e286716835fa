import sharp from 'sharp';

/** Returns a PNG file of one CSS colour. */
export function encodePlainImage(background: string): Promise<Uint8Array> {
  return sharp({ create: { width: 16, height: 16, channels: 3, background } })
    .png()
    .toBuffer();
}

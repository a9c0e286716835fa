import { ImageFormat, Skia } from '@shopify/react-native-skia';
import type { FileSystem } from '../../platform/PlatformServices';
import { getImageSize, renderOffscreen } from '../scene';
import { CacheLease } from '../scene/imageCache';

/** Encodes the image at `path` over white. A JPEG encoder alone turns transparent pixels black. */
export async function flattenToJpeg(
  files: FileSystem,
  path: string,
  quality: number,
): Promise<Uint8Array> {
  const lease = new CacheLease();
  try {
    const image = await lease.loadImage([path], () => files.readImage(path));
    const opaqueImage = await lease.deriveImage(['flattened', path], () =>
      renderOffscreen(getImageSize(image), canvas => {
        canvas.drawColor(Skia.Color('white'));
        canvas.drawImage(image, 0, 0);
      }),
    );
    return opaqueImage.encodeToBytes(ImageFormat.JPEG, quality);
  } finally {
    lease.release();
  }
}

import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

const JPEG_QUALITY = 90;

export function encodeJpegAndDispose(image: SkImage): Uint8Array {
  try {
    return image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  } finally {
    image.dispose();
  }
}

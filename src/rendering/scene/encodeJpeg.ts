import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

const JPEG_QUALITY = 90;

export function encodeJpegAndDispose(image: SkImage): Uint8Array {
  try {
    return image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  } finally {
    image.dispose();
  }
}

export function encodeJpegUriAndDispose(image: SkImage): string {
  try {
    const base64 = image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
    return `data:image/jpeg;base64,${base64}`;
  } finally {
    image.dispose();
  }
}

import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../domain/geometry';
import { readImagePixels, resizeImage, type PixelBuffer } from '../scene';

export function readResizedPixels(image: SkImage, size: Size): PixelBuffer {
  const resizedImage = resizeImage(image, size);
  try {
    return readImagePixels(resizedImage);
  } finally {
    resizedImage.dispose();
  }
}

import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type { PixelBuffer } from './scene';

/** The caller disposes the result. */
export function createImageFromPixels({
  data,
  width,
  height,
}: PixelBuffer): SkImage {
  const skiaData = Skia.Data.fromBytes(data);
  const image = Skia.Image.MakeImage(
    {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    },
    skiaData,
    4 * width,
  );
  skiaData.dispose();
  if (!image) {
    throw new Error(`Could not create an image of ${width} × ${height} pixels`);
  }
  return image;
}

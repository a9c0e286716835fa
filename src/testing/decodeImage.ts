import { Skia, type SkImage } from '@shopify/react-native-skia';

export function decodeImage(bytes: Uint8Array): SkImage {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))!;
}

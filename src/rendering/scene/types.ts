import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../domain/geometry';
import type { Layer, MediaKey } from '../../domain/records';
import type { EncodedImage } from '../../platform/PlatformServices';
import type { CacheKey } from './imageCache';
import type { PixelBuffer } from './renderOffscreen';

/** What to draw: a scheme's data, or layers on a bundled photo. */
export type Scene = { layers: readonly Layer[] } & (
  | { photoKey: MediaKey }
  | { photoAsset: BundledAsset }
);

/** The renderer's access to encoded images. */
export interface ImageFiles {
  /** Whether the media file is on the device. */
  hasMedia(key: MediaKey): boolean;
  readMedia(key: MediaKey): Promise<EncodedImage>;
  readAsset(asset: BundledAsset): Promise<EncodedImage>;
}

/** What preparing a layer can use. The scene owns every image from it: never dispose one. */
export interface LayerContext {
  photo: SkImage;
  /** In pixels. A layer draws in these coordinates. */
  photoSize: Size;
  /** The photo at 480 pixels on its long edge, or unscaled when it is smaller. */
  smallPhoto: SkImage;
  smallPhotoPixels: PixelBuffer;
  /** Output pixels per photo pixel. */
  outputScale: number;
  /** In photo pixels, estimated from the corners of all layers. */
  focalLengthPx: number;
  /** Resolves null until the file is downloaded. The scene is prepared again when it arrives. */
  loadMedia(key: MediaKey): Promise<SkImage | null>;
  loadAsset(asset: BundledAsset): Promise<SkImage>;
  /** Caches an image per photo and `key`. Call `loadMedia` outside `create`. */
  deriveImage(
    key: CacheKey,
    create: () => SkImage | Promise<SkImage>,
  ): Promise<SkImage>;
  /** Caches plain data, such as an analysis, per photo and `key`. */
  deriveValue<Value>(
    key: CacheKey,
    compute: () => Value | Promise<Value>,
  ): Promise<Value>;
}

export interface PreparedLayer<L extends Layer = Layer> {
  /**
   * A worklet that draws in photo pixels and disposes the Skia objects that it creates. The canvas
   * may be transparent, so the result must not depend on what is beneath it.
   *
   * During a gesture `liveLayer` differs from the prepared layer. Read continuous values (corners,
   * sliders, joins) from it, and structure (style, products, counts) from the prepared layer.
   */
  draw(canvas: SkCanvas, liveLayer: L): void;
  /** Set when `draw` applies `maskKey` itself. Otherwise the scene does. */
  appliesMask?: boolean;
}

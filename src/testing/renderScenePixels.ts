import {
  readImagePixels,
  type PixelBuffer,
  type Scene,
} from '../rendering/scene';
import { renderScene } from '../rendering/scene/renderScene';
import type { ImageFiles } from '../rendering/scene/types';
import { InMemoryFileSystem } from './platform/InMemoryFileSystem';

/** Serves `bytesByMediaKey` as the device's media, and bundled assets from disk. */
export function createInMemoryImageFiles(
  bytesByMediaKey: Record<string, Uint8Array>,
): ImageFiles {
  return {
    hasMedia: key => key in bytesByMediaKey,
    readMedia: async key => bytesByMediaKey[key],
    readAsset: asset => new InMemoryFileSystem().readAssetBytes(asset),
  };
}

/** Renders `scene` at its photo's size. */
export async function renderScenePixels(
  scene: Scene,
  bytesByMediaKey: Record<string, Uint8Array>,
): Promise<PixelBuffer> {
  const { image } = await renderScene({
    scene,
    files: createInMemoryImageFiles(bytesByMediaKey),
  });
  const pixels = readImagePixels(image);
  image.dispose();
  return pixels;
}

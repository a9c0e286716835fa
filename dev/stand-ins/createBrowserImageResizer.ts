import { PlatformError } from '../../src/platform/PlatformError';
import type { ImageResizer } from '../../src/platform/PlatformServices';
import { assertDiskSpace } from './assertDiskSpace';
import type { BrowserFileSystem } from './BrowserFileSystem';

export function createBrowserImageResizer(
  files: BrowserFileSystem,
): ImageResizer {
  return {
    async resizeImage({ path, maxEdgePx, format, quality }) {
      assertDiskSpace();
      // createImageBitmap applies the EXIF orientation and the color profile.
      const bitmap = await createImageBitmap(files.getBlob(path)).catch(
        error => {
          throw new PlatformError(
            'unreadableImage',
            `Cannot decode the image at path ${path}`,
            error,
          );
        },
      );
      const scale = Math.min(
        1,
        maxEdgePx / Math.max(bitmap.width, bitmap.height),
      );
      const widthPx = Math.max(1, Math.round(bitmap.width * scale));
      const heightPx = Math.max(1, Math.round(bitmap.height * scale));

      const canvas = new OffscreenCanvas(widthPx, heightPx);
      const context = canvas.getContext('2d', { willReadFrequently: true })!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, widthPx, heightPx);
      bitmap.close();

      const blob = await canvas.convertToBlob({
        type: `image/${format}`,
        quality: quality / 100,
      });
      return {
        path: files.addTemporaryFile(blob, `resized.${format}`),
        widthPx,
        heightPx,
      };
    },
  };
}

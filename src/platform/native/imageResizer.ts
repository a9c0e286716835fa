import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { PlatformError } from '../PlatformError';
import type { ImageResizer } from '../PlatformServices';
import { assertFreeDiskSpace } from './diskSpace';
import { convertPathToUri } from './fileUri';

export const imageResizer: ImageResizer = {
  async resizeImage({ path, maxEdgePx, format, quality }) {
    // On iOS a failed write raises an exception outside the library's handler and ends the app.
    await assertFreeDiskSpace();
    const rotationDegrees = 0;
    const outputDirectory = null;
    const keepsMetadata = false;
    try {
      const image = await NativeImageResizer.createResizedImage(
        convertPathToUri(path),
        maxEdgePx,
        maxEdgePx,
        format === 'png' ? 'PNG' : 'JPEG',
        quality,
        rotationDegrees,
        outputDirectory,
        keepsMetadata,
        { mode: 'contain', onlyScaleDown: true },
      );
      return { path: image.path, widthPx: image.width, heightPx: image.height };
    } catch (error) {
      throw new PlatformError(
        'unreadableImage',
        `Cannot decode the image at path ${path}`,
        error,
      );
    }
  },
};

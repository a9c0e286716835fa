import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { PlatformError } from '../../platform/PlatformError';
import type { FileSystem, ImageResizer } from '../../platform/PlatformServices';

export function createSharpImageResizer(files: FileSystem): ImageResizer {
  return {
    async resizeImage({ path, maxEdgePx, format, quality }) {
      const sourceBytes = await files.readBytes(path);
      const { data, info } = await sharp(Buffer.from(sourceBytes))
        .autoOrient()
        .resize(maxEdgePx, maxEdgePx, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .toFormat(format, format === 'jpeg' ? { quality } : {})
        .toBuffer({ resolveWithObject: true })
        .catch(error => {
          throw new PlatformError(
            'unreadableImage',
            `Cannot decode the image at path ${path}`,
            error,
          );
        });
      const outputPath = `${files.cacheDirectory}/${randomUUID()}.${format}`;
      await files.writeBytes(outputPath, data);
      return { path: outputPath, widthPx: info.width, heightPx: info.height };
    },
  };
}

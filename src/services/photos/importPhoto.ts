import type { MediaKey } from '../../domain/records';
import type { PlatformServices } from '../../platform/PlatformServices';
import { flattenToJpeg } from '../../rendering/photo/flattenToJpeg';
import type { MediaStore } from '../media/MediaStore';

const MAX_PHOTO_EDGE_PX = 2400;
// An incompressible RGBA image of this size stays below the server's limit of 20 MB.
const MAX_TRANSPARENT_EDGE_PX = 2048;
const JPEG_QUALITY = 85;
const OPAQUE_FORMAT_PATTERN = /\.(jpe?g|hei[cf])$/i;

export interface ImportedPhoto {
  key: MediaKey;
  widthPx: number;
  heightPx: number;
}

interface PhotoImportRequest {
  platform: Pick<PlatformServices, 'files' | 'imageResizer'>;
  mediaStore: MediaStore;
  /** A temporary file from the camera or the picker. The import removes it. */
  path: string;
  keepsTransparency: boolean;
}

/** Stores an upright, size-limited copy of a photo, without metadata, as account media. */
export async function importPhoto({
  platform: { files, imageResizer },
  mediaStore,
  path,
  keepsTransparency,
}: PhotoImportRequest): Promise<ImportedPhoto> {
  const isOpaque = OPAQUE_FORMAT_PATTERN.test(path);
  const { path: resizedPath, ...size } = await imageResizer
    .resizeImage({
      path,
      maxEdgePx:
        keepsTransparency && !isOpaque
          ? MAX_TRANSPARENT_EDGE_PX
          : MAX_PHOTO_EDGE_PX,
      format: isOpaque ? 'jpeg' : 'png',
      quality: JPEG_QUALITY,
    })
    .finally(() => files.remove(path));

  if (isOpaque || keepsTransparency) {
    return {
      key: await mediaStore.importFile(resizedPath, isOpaque ? 'jpg' : 'png'),
      ...size,
    };
  }
  const bytes = await flattenToJpeg(files, resizedPath, JPEG_QUALITY).finally(
    () => files.remove(resizedPath),
  );
  return { key: await mediaStore.importBytes(bytes, 'jpg'), ...size };
}

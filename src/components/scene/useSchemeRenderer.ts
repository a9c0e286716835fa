import type { SkImage } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { MediaKey } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';
import { usePlatform } from '../../hooks/usePlatform';
import { isPlatformError } from '../../platform/PlatformError';
import type { Scene } from '../../rendering/scene';
import { encodeJpegAndDispose } from '../../rendering/scene/encodeJpeg';
import { MissingMediaError } from '../../rendering/scene/MissingMediaError';
import { renderScene } from '../../rendering/scene/renderScene';
import { useImageFiles } from './useImageFiles';

const THUMBNAIL_LONG_EDGE_PX = 800;

interface SchemeRenderer {
  /**
   * Renders at `longEdgePx`, or at the photo's full resolution. The caller disposes the result.
   * Rejects with `MissingMediaError` until every image of the scheme is downloaded.
   */
  renderImage(scheme: Scene, longEdgePx?: number): Promise<SkImage>;
  /** Stores a thumbnail as account media. Resolves null on failure, so that it never blocks a save. */
  renderThumbnail(scheme: Scene, longEdgePx?: number): Promise<MediaKey | null>;
}

/** Renders schemes offscreen, with the renderer that the editor uses. */
export function useSchemeRenderer(): SchemeRenderer {
  const { crashReporter } = usePlatform();
  const { mediaStore } = useAccountServices();
  const files = useImageFiles();

  return useMemo(() => {
    async function renderImage(
      scene: Scene,
      longEdgePx?: number,
    ): Promise<SkImage> {
      const { image, missingMediaKeys } = await renderScene({
        scene,
        longEdgePx,
        files,
      });
      if (missingMediaKeys.length > 0) {
        image.dispose();
        throw new MissingMediaError(missingMediaKeys);
      }
      return image;
    }

    async function renderThumbnail(
      scene: Scene,
      longEdgePx = THUMBNAIL_LONG_EDGE_PX,
    ): Promise<MediaKey | null> {
      try {
        const image = await renderImage(scene, longEdgePx);
        return await mediaStore.importBytes(encodeJpegAndDispose(image), 'jpg');
      } catch (error) {
        const isExpected =
          error instanceof MissingMediaError ||
          isPlatformError(error, 'diskFull');
        if (!isExpected) {
          crashReporter.reportError(error);
        }
        return null;
      }
    }

    return { renderImage, renderThumbnail };
  }, [crashReporter, files, mediaStore]);
}

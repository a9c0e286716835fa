import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/design-system';
import { useSchemeRenderer } from '../../../components/scene/useSchemeRenderer';
import type { SchemeData } from '../../../domain/records';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { usePlatform } from '../../../hooks/usePlatform';
import { useSettings } from '../../../hooks/useSettings';
import {
  composeSharedPicture,
  type SharedPanel,
} from '../../../rendering/export/composeSharedPicture';
import { encodeJpegAndDispose } from '../../../rendering/scene/encodeJpeg';
import { MissingMediaError } from '../../../rendering/scene/MissingMediaError';
import { loadFonts } from '../../../rendering/text/loadFonts';

type PictureLayout = 'single' | 'beforeAfter';

interface PictureSharing {
  sharePicture: (layout: PictureLayout) => Promise<void>;
  isSharing: boolean;
}

/** Keeps only letters and digits, so that a scheme's name can never act as a path. */
function createFileName(schemeName: string): string {
  const words = schemeName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['scheme'];
  return `${words.join('-')}.jpg`;
}

/** Shares a scheme at its photo's full resolution, with the business name. */
export function useSharePicture(scheme: SchemeData): PictureSharing {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { businessName } = useSettings();
  const { renderImage } = useSchemeRenderer();
  const { mediaStore } = useAccountServices();
  const { showToast } = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function encodePicture(layout: PictureLayout): Promise<Uint8Array> {
    const fonts = await loadFonts(platform);
    const sources =
      layout === 'single'
        ? [{ layers: scheme.layers, label: undefined }]
        : [
            { layers: [], label: t('schemes.share.before') },
            { layers: scheme.layers, label: t('schemes.share.after') },
          ];
    const panels: SharedPanel[] = [];
    try {
      for (const { layers, label } of sources) {
        panels.push({ image: await renderImage({ ...scheme, layers }), label });
      }
      return encodeJpegAndDispose(
        composeSharedPicture({ panels, businessName, fonts }),
      );
    } finally {
      panels.forEach(({ image }) => image.dispose());
    }
  }

  async function sharePicture(layout: PictureLayout): Promise<void> {
    setIsSharing(true);
    try {
      const outputDirectory = await mediaStore.resetExportDirectory();
      const path = `${outputDirectory}/${createFileName(scheme.name)}`;
      await platform.files.writeBytes(path, await encodePicture(layout));
      await platform.share.shareFiles({
        title: scheme.name,
        paths: [path],
        mimeType: 'image/jpeg',
      });
    } catch (error) {
      const isMediaMissing = error instanceof MissingMediaError;
      showToast({
        message: t(
          isMediaMissing
            ? 'schemes.share.notDownloaded'
            : 'schemes.share.failed',
        ),
        isError: true,
      });
    } finally {
      setIsSharing(false);
    }
  }

  return { sharePicture, isSharing };
}

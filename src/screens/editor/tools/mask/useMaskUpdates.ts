import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../../components/design-system';
import { useMediaDownloads } from '../../../../components/scene/useMediaDownloads';
import { getFurniturePictureKey } from '../../../../domain/furniture/furnitureLayer';
import type { MediaKey, SchemeData } from '../../../../domain/records';
import { useAccountServices } from '../../../../hooks/useAccountServices';
import { usePlatform } from '../../../../hooks/usePlatform';
import { isPlatformError } from '../../../../platform/PlatformError';
import { CacheLease } from '../../../../rendering/scene/imageCache';
import { yieldToEventLoop } from '../../../../rendering/yieldToEventLoop';
import type { MediaStore } from '../../../../services/media/MediaStore';
import type { EditorSession } from '../../state/EditorSession';
import type { MaskResult } from './maskTargets';
import { MaskUpdater, type MaskRequest } from './MaskUpdater';

async function computeAndStoreMask(
  { target, layer, sourceKey, base, signal }: MaskRequest,
  mediaStore: MediaStore,
): Promise<MaskResult> {
  // The edit that needs this mask is drawn first.
  await yieldToEventLoop();
  const lease = new CacheLease();
  const loadImage = (key: MediaKey) =>
    lease.loadImage([key], () => mediaStore.readImage(key));
  try {
    const { bytes, aspectRatio } = await target.compute({
      layer,
      photo: await loadImage(sourceKey),
      base: base && {
        mask: await loadImage(base.mediaKey),
        strokeCount: base.strokeCount,
      },
      signal,
    });
    return {
      mediaKey: bytes && (await mediaStore.importBytes(bytes, 'png')),
      aspectRatio,
    };
  } finally {
    lease.release();
  }
}

function listSourceKeys({ photoKey, layers }: SchemeData): MediaKey[] {
  const pictureKeys = layers.flatMap(
    layer =>
      (layer.kind === 'furniture' && getFurniturePictureKey(layer)) || [],
  );
  return [photoKey, ...pictureKeys];
}

/** Computes the masks that the session's layers need. Returns whether one is being computed. */
export function useMaskUpdates(session: EditorSession): boolean {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { crashReporter } = usePlatform();
  const { mediaStore } = useAccountServices();
  const [updater] = useState(
    () =>
      new MaskUpdater(session, {
        hasMedia: key => mediaStore.hasImage(key),
        computeMask: request => computeAndStoreMask(request, mediaStore),
        reportFailure: error => {
          const isDiskFull = isPlatformError(error, 'diskFull');
          if (!isDiskFull) {
            crashReporter.reportError(error);
          }
          showToast({
            message: t(isDiskFull ? 'mask.diskFull' : 'mask.failed'),
            isError: true,
          });
        },
      }),
  );
  useEffect(() => updater.start(), [updater]);

  const { scheme } = useSyncExternalStore(
    session.subscribe,
    session.getState,
  ).editor;
  const missingKeys = useMemo(
    () => listSourceKeys(scheme).filter(key => !mediaStore.hasImage(key)),
    [scheme, mediaStore],
  );
  useMediaDownloads(missingKeys, updater.update);

  return useSyncExternalStore(updater.subscribe, updater.isPending);
}

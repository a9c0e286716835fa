import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect, useState } from 'react';

import type { MediaKey } from '../../../domain/records';
import { usePlatform } from '../../../hooks/usePlatform';
import type { QuoteAssets } from '../../../rendering/quote/quoteContent';
import { CacheLease } from '../../../rendering/scene/imageCache';
import type { ImageFiles } from '../../../rendering/scene/types';
import { loadFonts } from '../../../rendering/text/loadFonts';
import { useImageFiles } from '../../scene/useImageFiles';
import { useSceneTask, type SceneTaskState } from '../../scene/useSceneTask';

export interface QuoteAssetsState extends SceneTaskState {
  /** Null until the first load completes. */
  assets: QuoteAssets | null;
}

async function loadImages(
  keys: MediaKey[],
  files: ImageFiles,
  lease: CacheLease,
): Promise<QuoteAssets['images']> {
  const images = new Map<MediaKey, SkImage>();
  for (const key of keys) {
    const image = await lease.loadImage([key], () => files.readMedia(key));
    if (image) {
      images.set(key, image);
    }
  }
  return images;
}

/** Loads the fonts and images of a quote, and loads again when a missing image is downloaded. */
export function useQuoteAssets(
  mediaKeys: readonly MediaKey[],
): QuoteAssetsState {
  const platform = usePlatform();
  const files = useImageFiles();
  const [assets, setAssets] = useState<
    (QuoteAssets & { lease: CacheLease }) | null
  >(null);
  // Comparing by content lets the caller build `mediaKeys` during its render.
  const keysJson = JSON.stringify(mediaKeys);

  const loadAssets = useCallback(
    async (signal: AbortSignal) => {
      const keys: MediaKey[] = JSON.parse(keysJson);
      const storedKeys = keys.filter(files.hasMedia);
      const fonts = await loadFonts(platform);
      const lease = new CacheLease();
      const images = await loadImages(storedKeys, files, lease).catch(
        (error: unknown) => {
          lease.release();
          throw error;
        },
      );
      if (signal.aborted) {
        lease.release();
      } else {
        setAssets({ fonts, images, lease });
      }
      return keys.filter(key => !storedKeys.includes(key));
    },
    [keysJson, files, platform],
  );

  // Images stay alive until their replacements have rendered.
  useEffect(() => () => assets?.lease.release(), [assets]);

  return { ...useSceneTask(loadAssets), assets };
}

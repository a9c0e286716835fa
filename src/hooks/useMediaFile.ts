import { useCallback, useEffect, useSyncExternalStore } from 'react';
import type { MediaKey } from '../domain/records';
import type { ImageSize } from '../services/media/ImageDirectory';
import { useAccountServices } from './useAccountServices';

export type MediaSource = 'account' | 'library';

/** Downloads the image and creates its thumbnail as needed; `uri` is null until then. */
export function useMediaFile(
  mediaKey: MediaKey | null | undefined,
  size: ImageSize,
  source: MediaSource,
): { uri: string | null; isStored: boolean } {
  const { mediaStore, libraryMediaCache } = useAccountServices();
  const directory = source === 'library' ? libraryMediaCache : mediaStore;
  const key = mediaKey ?? '';

  const subscribe = useCallback(
    (listener: () => void) => directory.subscribeToKey(key, listener),
    [directory, key],
  );
  const isStored = useSyncExternalStore(subscribe, () =>
    directory.hasImage(key),
  );
  const uri = useSyncExternalStore(subscribe, () =>
    directory.getUri(key, size),
  );

  useEffect(() => {
    if (!key || uri) {
      return;
    }
    if (isStored) {
      directory.createThumbnail(key);
    } else {
      directory.requestDownload(key);
    }
  }, [directory, isStored, key, uri]);

  return { uri, isStored };
}

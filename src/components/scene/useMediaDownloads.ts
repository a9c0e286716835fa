import { useEffect } from 'react';
import type { MediaKey } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';

/** Requests the download of `missingKeys`, and calls `onArrival` when one of them is on the device. */
export function useMediaDownloads(
  missingKeys: readonly MediaKey[],
  onArrival: () => void,
): void {
  const { mediaStore } = useAccountServices();
  useEffect(() => {
    function checkForArrival(): void {
      if (missingKeys.some(key => mediaStore.hasImage(key))) {
        onArrival();
      }
    }

    const unsubscribeFunctions = missingKeys.map(key =>
      mediaStore.subscribeToKey(key, checkForArrival),
    );
    missingKeys.forEach(key => mediaStore.requestDownload(key));
    // A file can arrive while the scene that lacked it is still rendering.
    checkForArrival();
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [mediaStore, missingKeys, onArrival]);
}

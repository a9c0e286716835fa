import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLibrary } from '../../hooks/useLibrary';
import { downloadLibraryImages } from '../../services/library/downloadLibrary';

// Also the first delay, which lets the account's own records and images arrive first.
const ATTEMPT_INTERVAL_MS = 30_000;

/** Downloads the public library in the background, and retries until all of it is on the device. */
export function LibraryDownloader({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const services = useAccountServices();
  const { items, status, retryDownload } = useLibrary();
  const retryItems = useEffectEvent(retryDownload);

  useEffect(() => {
    if (status !== 'failed') {
      return undefined;
    }
    const timeoutId = setTimeout(() => retryItems(), ATTEMPT_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  useEffect(() => {
    if (status !== 'downloaded') {
      return undefined;
    }
    // Attempts that overlap share each download, and a failed one is repeated by the next.
    const intervalId = setInterval(() => {
      downloadLibraryImages(services).then(
        () => clearInterval(intervalId),
        () => {},
      );
    }, ATTEMPT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [items, services, status]);

  return children;
}

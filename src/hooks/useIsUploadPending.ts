import type { MediaKey } from '../domain/records';
import { useStoreSelector } from './useStoreSelector';

export function useIsUploadPending(
  mediaKey: MediaKey | null | undefined,
): boolean {
  return useStoreSelector(({ database }) =>
    database.getMetadata().uploadQueue.includes(mediaKey ?? ''),
  );
}

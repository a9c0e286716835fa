import { useMemo } from 'react';
import { useAccountServices } from '../../hooks/useAccountServices';
import { usePlatform } from '../../hooks/usePlatform';
import type { ImageFiles } from '../../rendering/scene/types';

/** Gives the renderer the account's media and the bundled assets. */
export function useImageFiles(): ImageFiles {
  const { files } = usePlatform();
  const { mediaStore } = useAccountServices();
  return useMemo(
    () => ({
      hasMedia: key => mediaStore.hasImage(key),
      readMedia: key => mediaStore.readImage(key),
      readAsset: asset => files.readAssetImage(asset),
    }),
    [files, mediaStore],
  );
}

import { useEffect } from 'react';

import { collectMediaKeys } from '../services/storage/mediaKeys';
import { useAccountServices } from './useAccountServices';

/** While mounted, protects the images in `value`'s `…Key` and `…Keys` fields from clean-up. */
export function useMediaHold(value: unknown): void {
  const { mediaStore } = useAccountServices();
  useEffect(
    () => mediaStore.holdKeys(collectMediaKeys(value)),
    [mediaStore, value],
  );
}

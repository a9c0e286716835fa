import { fromByteArray } from 'base64-js';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Size } from '../../../domain/geometry';
import type { MediaKey } from '../../../domain/records';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { getImageSize } from '../../../rendering/scene';
import { CacheLease } from '../../../rendering/scene/imageCache';
import { MissingMediaError } from '../../../rendering/scene/MissingMediaError';
import {
  createTile,
  type Tile,
  type TileOptions,
} from '../../../rendering/texture/createTile';
import { loadProductPhoto } from '../../../services/products/productTextures';
import { useSceneTask } from '../../scene/useSceneTask';

export interface PreviewTile extends Tile {
  uri: string;
}

interface TilePreview {
  photoSize: Size | null;
  /** The latest finished tile. It has the current options unless `isPending` or `hasFailed`. */
  tile: PreviewTile | null;
  isPending: boolean;
  hasFailed: boolean;
}

/** Creates the tile again whenever its options change. The photo is decoded once. */
export function useTilePreview(
  photoKey: MediaKey,
  { corners, isSeamless }: TileOptions,
): TilePreview {
  const { mediaStore } = useAccountServices();
  const leaseRef = useRef<CacheLease | null>(null);
  const [photoSize, setPhotoSize] = useState<Size | null>(null);
  const [tile, setTile] = useState<PreviewTile | null>(null);

  useEffect(
    () => () => {
      leaseRef.current?.release();
      leaseRef.current = null;
    },
    [],
  );

  const renderTile = useCallback(
    async (signal: AbortSignal): Promise<MediaKey[]> => {
      if (!mediaStore.hasImage(photoKey)) {
        throw new MissingMediaError([photoKey]);
      }
      leaseRef.current ??= new CacheLease();
      const photo = await loadProductPhoto(
        leaseRef.current,
        mediaStore,
        photoKey,
      );
      if (!signal.aborted) {
        setPhotoSize(getImageSize(photo));
        const nextTile = await createTile(photo, { corners, isSeamless });
        setTile({
          ...nextTile,
          uri: `data:image/jpeg;base64,${fromByteArray(nextTile.jpegBytes)}`,
        });
      }
      return [];
    },
    [corners, isSeamless, mediaStore, photoKey],
  );
  const { status, isPending } = useSceneTask(renderTile);

  return {
    photoSize,
    tile,
    isPending,
    hasFailed: !isPending && status !== 'ready',
  };
}

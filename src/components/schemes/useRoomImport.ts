import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createCurtainLayer } from '../../domain/curtain/createCurtainLayer';
import type { Quad } from '../../domain/geometry';
import type { CurtainLayer } from '../../domain/records';
import type { RoomPhoto } from '../../domain/schemes/derive';
import { useAccountServices } from '../../hooks/useAccountServices';
import { usePlatform } from '../../hooks/usePlatform';
import { useSettings } from '../../hooks/useSettings';
import { useSaveFeedback } from '../design-system';
import { usePhotoImport } from '../photos/usePhotoImport';
import type { SampleRoom } from './sampleRooms';

export interface ImportedRoom {
  photo: RoomPhoto;
  name?: string;
  /** A plain curtain that fits a sample room's window. */
  curtain?: CurtainLayer;
}

export interface RoomImport {
  takePhoto: () => Promise<void>;
  choosePhoto: () => Promise<void>;
  chooseSampleRoom: (room: SampleRoom) => Promise<void>;
  isImporting: boolean;
}

/** Imports a room from the camera, the photo library or the samples, and passes it to `onImport`. */
export function useRoomImport(
  onImport: (room: ImportedRoom) => unknown,
): RoomImport {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const { mediaStore } = useAccountServices();
  const { defaultFullness } = useSettings();
  const photoImport = usePhotoImport();
  const runSave = useSaveFeedback();
  const [isImportingSample, setIsImportingSample] = useState(false);

  function handlePhoto(photo: RoomPhoto | null): void {
    if (photo) {
      onImport({ photo });
    }
  }

  function createFittedCurtain({
    corners,
    widthM,
    heightM,
  }: SampleRoom['curtain']): CurtainLayer {
    return {
      ...createCurtainLayer({
        name: t('design.sampleWindow'),
        corners: corners as Quad,
        fullness: defaultFullness,
      }),
      widthM: Number(widthM).toFixed(2),
      heightM: Number(heightM).toFixed(2),
      isWidthMeasured: true,
      isHeightMeasured: true,
    };
  }

  async function chooseSampleRoom({
    id,
    photo,
    widthPx,
    heightPx,
    curtain,
  }: SampleRoom): Promise<void> {
    if (isImportingSample) {
      return;
    }
    setIsImportingSample(true);
    await runSave(async () => {
      const key = await mediaStore.importBytes(
        await files.readAssetBytes(photo),
        'jpg',
      );
      await onImport({
        photo: { key, widthPx, heightPx },
        name: t(`design.sampleRooms.${id}`),
        curtain: createFittedCurtain(curtain),
      });
    });
    setIsImportingSample(false);
  }

  return {
    takePhoto: () => photoImport.takePhoto().then(handlePhoto),
    choosePhoto: () => photoImport.choosePhoto().then(handlePhoto),
    chooseSampleRoom,
    isImporting: photoImport.isImporting,
  };
}

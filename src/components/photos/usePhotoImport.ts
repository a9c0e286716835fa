import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAccountServices } from '../../hooks/useAccountServices';
import { usePlatform } from '../../hooks/usePlatform';
import { PlatformError } from '../../platform/PlatformError';
import {
  importPhoto,
  type ImportedPhoto,
} from '../../services/photos/importPhoto';
import { waitForCameraResult } from './cameraRequest';
import { usePhotoErrorDialog } from './usePhotoErrorDialog';

interface ChoosePhotoOptions {
  /** Stores an image that can have transparency as PNG instead of flattening it over white. */
  keepsTransparency?: boolean;
}

interface PhotoImport {
  takePhoto: () => Promise<ImportedPhoto | null>;
  choosePhoto: (options?: ChoosePhotoOptions) => Promise<ImportedPhoto | null>;
  choosePhotos: (
    options: ChoosePhotoOptions & { limit: number },
  ) => Promise<ImportedPhoto[]>;
  isImporting: boolean;
}

/** Imports photos as account media. It explains each failure itself and never rejects. */
export function usePhotoImport(): PhotoImport {
  const navigation = useNavigation();
  const platform = usePlatform();
  const { mediaStore } = useAccountServices();
  const showPhotoError = usePhotoErrorDialog();
  const [isImporting, setIsImporting] = useState(false);

  async function importPhotos(
    paths: string[],
    keepsTransparency = false,
  ): Promise<ImportedPhoto[]> {
    const photos: ImportedPhoto[] = [];
    const errors: unknown[] = [];
    setIsImporting(true);
    // One at a time, so that only one full-size photo is in memory.
    for (const path of paths) {
      try {
        photos.push(
          await importPhoto({ platform, mediaStore, path, keepsTransparency }),
        );
      } catch (error) {
        errors.push(error);
      }
    }
    setIsImporting(false);
    if (errors.length > 0) {
      await showPhotoError(errors[0], {
        failedCount: errors.length,
        totalCount: paths.length,
      });
    }
    return photos;
  }

  async function pickPhotoPaths(limit: number): Promise<string[]> {
    const status = await platform.permissions.requestPermission('photoLibrary');
    if (status !== 'granted') {
      throw new PlatformError(
        'permissionDenied',
        `The photoLibrary permission is ${status}`,
      );
    }
    return platform.photoPicker.pickPhotos({ limit });
  }

  const choosePhotos: PhotoImport['choosePhotos'] = async ({
    limit,
    keepsTransparency,
  }) => {
    try {
      return await importPhotos(await pickPhotoPaths(limit), keepsTransparency);
    } catch (error) {
      await showPhotoError(error, { failedCount: 1, totalCount: 1 });
      return [];
    }
  };

  async function choosePhoto(
    options?: ChoosePhotoOptions,
  ): Promise<ImportedPhoto | null> {
    const [photo] = await choosePhotos({ ...options, limit: 1 });
    return photo ?? null;
  }

  async function takePhoto(): Promise<ImportedPhoto | null> {
    navigation.navigate('Camera');
    const path = await waitForCameraResult();
    const [photo] = await importPhotos(path ? [path] : []);
    return photo ?? null;
  }

  return { takePhoto, choosePhoto, choosePhotos, isImporting };
}

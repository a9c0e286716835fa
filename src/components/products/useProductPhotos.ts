import type { MediaKey } from '../../domain/records';
import { usePhotoImport } from '../photos/usePhotoImport';

interface ProductPhotos {
  takePhoto: () => Promise<void>;
  choosePhotos: () => Promise<void>;
  isImporting: boolean;
}

/** Passes the keys of at least one and at most `limit` imported photos to `onImport`. */
export function useProductPhotos(
  limit: number,
  onImport: (imageKeys: MediaKey[]) => void,
): ProductPhotos {
  const photoImport = usePhotoImport();

  async function takePhoto(): Promise<void> {
    const photo = await photoImport.takePhoto();
    if (photo) {
      onImport([photo.key]);
    }
  }

  async function choosePhotos(): Promise<void> {
    // The category can still change to furniture, whose cut-out needs its transparency.
    const photos = await photoImport.choosePhotos({
      limit,
      keepsTransparency: true,
    });
    if (photos.length > 0) {
      onImport(photos.map(photo => photo.key));
    }
  }

  return { takePhoto, choosePhotos, isImporting: photoImport.isImporting };
}

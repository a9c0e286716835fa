import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { PlatformError } from '../PlatformError';
import type { PhotoPicker } from '../PlatformServices';
import { convertUriToPath } from './fileUri';

export const photoPicker: PhotoPicker = {
  async pickPhotos({ limit }) {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      // iOS converts HEIC to JPEG itself. On Android the library would decode it at full size to
      // convert it, so the resizer, which subsamples, receives the original.
      assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
    });
    if (errorCode) {
      throw new PlatformError(
        errorCode === 'permission' ? 'permissionDenied' : 'unreadableImage',
        `The photo picker failed with errorCode ${errorCode}`,
      );
    }
    // The picker of Android before version 13 ignores selectionLimit.
    return assets
      .slice(0, limit)
      .flatMap(({ uri }) => (uri ? [convertUriToPath(uri)] : []));
  },
};

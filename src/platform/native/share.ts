import NativeShare from 'react-native-share';
import type { Share } from '../PlatformServices';
import { convertPathToUri } from './fileUri';

export const share: Share = {
  async shareFiles({ title, paths, mimeType }) {
    const urls = paths.map(convertPathToUri);
    await NativeShare.open({
      title,
      subject: title,
      type: mimeType,
      failOnCancel: false,
      // On Android `urls` offers only the apps that accept several files.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    });
  },
};

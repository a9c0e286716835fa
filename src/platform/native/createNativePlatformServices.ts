import { Platform } from 'react-native';
import { version } from '../../../package.json';
import type { PlatformServices } from '../PlatformServices';
import { AndroidDatePickerDialog } from './AndroidDatePickerDialog';
import { createCrashReporter } from './createCrashReporter';
import { createNetworkStatus } from './createNetworkStatus';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { fileTransfer } from './fileTransfer';
import { getLocale } from './getLocale';
import { imageResizer } from './imageResizer';
import { IosDatePickerDialog } from './IosDatePickerDialog';
import { keyValueStorage } from './keyValueStorage';
import { links } from './links';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { Viewfinder } from './Viewfinder';

export function createNativePlatformServices(
  sentryDsn: string | undefined,
): PlatformServices {
  return {
    crashReporter: createCrashReporter(sentryDsn),
    appVersion: version,
    camera: { Viewfinder },
    datePicker: {
      Dialog:
        Platform.OS === 'ios' ? IosDatePickerDialog : AndroidDatePickerDialog,
    },
    documentPicker,
    fallbackFonts: { loadFonts: async () => [] },
    files,
    fileTransfer,
    imageResizer,
    keyValueStorage,
    links,
    locale: getLocale(),
    network: createNetworkStatus(),
    permissions,
    photoPicker,
    printer,
    secureStorage,
    share,
  };
}
